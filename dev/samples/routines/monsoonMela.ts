import { CENTER, LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const LIGHT_BULBS = createStep([
  [LEFT.knee, 'bulbOut', 'bulbOut', { gaze: 'tiltRight' }],
  [CENTER.dip, 'bulbIn', 'bulbIn'],
]);

const LIGHT_BULB_AND_PAT = createStep([
  [LEFT.tap, 'patUp', 'bulbOut', { chest: [0, 0, -8], gaze: 'downLeft' }],
  [LEFT.heel, 'patDown', 'bulbIn'],
  [LEFT.tap, 'patUp', 'bulbOut', { chest: [0, 0, -8], gaze: 'downLeft' }],
  [CENTER.dip, 'clap', 'clap'],
]);

const THUMKA = createStep([
  [LEFT.hipLift, 'hip', 'comb', { gaze: 'downLeft' }],
  [LEFT.hipDrop, 'low', 'comb'],
  [LEFT.hipLift, 'hip', 'comb', { gaze: 'downLeft' }],
  [LEFT.hipDrop, 'low', 'comb'],
  [LEFT.hipLift, 'crown', 'offer', { gaze: 'right' }],
  [LEFT.hipDrop, 'out', 'clap', { gaze: 'left' }],
  [LEFT.hipLift, 'crown', 'offer', { gaze: 'right' }],
  [CENTER.dip, 'hip', 'hip'],
]);

const FALLING_RAIN = createStep([
  [LEFT.lunge, 'up', 'crown', { gaze: 'upLeft' }],
  [LEFT.tap, 'wave', 'chest', { gaze: 'left' }],
  [LEFT.crossBehind, 'low', 'across', { gaze: 'downLeft' }],
  [CENTER.stand, 'offer', 'offer'],
]);

const LOTUS = createStep([
  [CENTER.plie, 'clap', 'clap'],
  [CENTER.straddle, 'crown', 'crown'],
  [LEFT.sway, 'bulbOut', 'out', { gaze: 'right' }],
  [RIGHT.sway, 'out', 'bulbOut', { gaze: 'left' }],
  [CENTER.plie, 'patDown', 'patDown'],
  [LEFT.wideKnee, 'crown', 'crown'],
  [RIGHT.close, 'clap', 'clap', { beatCount: 2, gaze: 'tiltLeft' }],
]);

export const MONSOON_MELA: RoutineDefinition = {
  listing: {
    slug: 'monsoon-mela',
    title: 'Monsoon Mela',
    style: 'bollywood',
    difficulty: 'beginner',
    isFree: true,
    metValue: 5,
  },
  beatMs: 575,
  groove: { bounceDepth: 0.022, holdFraction: 0.1 },
  chapters: [
    {
      title: 'Light bulbs',
      steps: [repeatStep(alternateSides(LIGHT_BULBS), 2), alternateSides(LIGHT_BULB_AND_PAT)],
    },
    { title: 'Thumka', steps: [alternateSides(THUMKA)] },
    { title: 'Rain and lotus', steps: [alternateSides(FALLING_RAIN), LOTUS] },
  ],
  coverBeat: 0,
  instructor: INSTRUCTORS.priya,
  stage: { backdrop: 'dome', floor: 'maple', wallColor: '#eeb069', lightColor: '#fff0d2' },
  song: {
    tonicNote: 62,
    scale: 'mixolydian',
    progression: [1, 1, 4, 1],
    swing: 0.18,
    drums: [
      ['dholBass', 'x..o x... x..o x.o.'],
      ['dholTreble', '..x. ..xo ..x. .oxo'],
      ['clap', '.... x...'],
      ['shaker', 'x.oo'],
    ],
    bass: ['bass', '1--1 --5- 1--1 --5-'],
    harmony: ['guitar', 'x-x. ..x. o.x. ..x.'],
    melodies: [
      ['flute', '5-5- 6-5- 3-4- 5--- 5-6- 7-6- 5-43 5--- 4-4- 6-8- 7-6- 4--- 3-4- 3-2- 1--- ----'],
      ['tumbi', '8-87 8-5- 6-5- 3-5- 8-87 8-9- 8--- 5-.. 6-65 6-8- 6-5- 4-6- 5-43 2-3- 1--- ....'],
    ],
  },
};
