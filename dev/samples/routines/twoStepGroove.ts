import { CENTER, LEFT } from '../choreography/stances';
import { alternateSides, createStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const TWO_STEP = createStep([
  [CENTER.rock, 'pull', 'pull'],
  [LEFT.close, 'guard', 'punchLow'],
]);

const TWO_STEP_WITH_REACH = createStep([
  [LEFT.lean, 'low', 'chest', { gaze: 'left' }],
  [LEFT.close, 'chest', 'out', { gaze: 'right' }],
]);

const BART_SIMPSON = createStep([
  [CENTER.rock, 'punchOut', 'chest', { chest: [6, 14, 6], gaze: 'left' }],
  [LEFT.close, 'flex', 'flex'],
]);

const RAISE_THE_ROOF = createStep([
  [CENTER.rock, 'wave', 'wave'],
  [LEFT.sway, 'bulbOut', 'bulbOut'],
  [CENTER.rock, 'wave', 'wave'],
  [LEFT.wideKnee, 'low', 'across'],
]);

export const TWO_STEP_GROOVE: RoutineDefinition = {
  listing: {
    slug: 'two-step-groove',
    title: 'Two-Step Groove',
    style: 'hiphop',
    difficulty: 'beginner',
    isFree: false,
    metValue: 4.5,
  },
  beatMs: 650,
  groove: { bounceDepth: 0.04, holdFraction: 0.1 },
  chapters: [
    {
      title: 'Two-step',
      steps: [repeatStep(alternateSides(TWO_STEP), 2), repeatStep(alternateSides(TWO_STEP_WITH_REACH), 2)],
    },
    {
      title: 'Bart Simpson',
      steps: [repeatStep(alternateSides(BART_SIMPSON), 2), alternateSides(RAISE_THE_ROOF)],
    },
  ],
  coverBeat: 16,
  instructor: INSTRUCTORS.marcus,
  stage: { backdrop: 'arch', floor: 'maple', wallColor: '#8f86d8', lightColor: '#dcd6ff' },
  song: {
    tonicNote: 58,
    scale: 'minor',
    progression: [1, 4, 6, 5],
    swing: 0.25,
    drums: [
      ['kick', 'x... ...o x.x. ....'],
      ['snare', '.... x...'],
      ['hiHat', 'x.o. x.o. x.o. x.oo'],
    ],
    bass: ['bass', '1--- ...1 1-5- ..1-'],
    harmony: ['electricPiano', 'x--- --o- ..x- ----'],
    melodies: [
      ['piano', '5--- ..7- 5-3- .... 4--- ..6- 8--- .... 8--- ..6- 5-3- .... 5--4 2--- ---- ....'],
      ['flute', '8--- 7-5- ---- ..34 6--- 4--- ---- .... 8--- 6-5- ---- ..35 7--- 5--- ---- ....'],
    ],
  },
};
