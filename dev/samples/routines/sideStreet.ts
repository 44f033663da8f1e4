import { CENTER, LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep, mirrorStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const RUNNING_MAN = createStep(
  [
    [LEFT.runStride, 'pull', 'pull'],
    [RIGHT.runKnee, 'waist', 'guard'],
  ],
  0.5,
);

const JUMP_AND_PUNCH = createStep([
  [CENTER.squat, 'scarecrow', 'scarecrow'],
  [LEFT.lean, 'pull', 'punchUp'],
  [RIGHT.lean, 'punchOut', 'chest', { gaze: 'left' }],
  [LEFT.runKnee, 'flex', 'punchLow'],
]);

const KICK_CROSS_STEP = createStep([
  [LEFT.kickAcross, 'punchOut', 'chest', { beatCount: 0.5 }],
  [LEFT.crossFront, 'low', 'waist', { beatCount: 0.5 }],
  [RIGHT.tap, 'chest', 'low', { chest: [10, -10, 9], gaze: 'right' }],
  [RIGHT.lunge, 'punchUp', 'pull'],
  [CENTER.dip, 'cross', 'cross'],
]);

const CRISS_CROSS = createStep([
  [CENTER.squat, 'low', 'low'],
  [LEFT.crossJump, 'punchAcross', 'punchAcross'],
  [CENTER.squat, 'out', 'out'],
  [LEFT.flick, 'low', 'punchUp', { gaze: 'downLeft' }],
]);

const ROBOT_ARMS = createStep([
  [CENTER.kneesIn, 'flex', 'scarecrow', { gaze: 'left' }],
  [CENTER.plie, 'scarecrow', 'flex', { gaze: 'right' }],
  [LEFT.lean, 'flex', 'chest'],
  [RIGHT.wideKnee, 'guard', 'punchOut', { gaze: 'right' }],
]);

const B_BOY_STANCE = createStep([
  [CENTER.squat, 'punchLow', 'punchLow'],
  [LEFT.kick, 'punchOut', 'punchUp'],
  [LEFT.heel, 'cross', 'cross', { beatCount: 2, chest: [-4, 14, 8] }],
]);

export const SIDE_STREET: RoutineDefinition = {
  listing: {
    slug: 'side-street',
    title: 'Side Street',
    style: 'hiphop',
    difficulty: 'advanced',
    isFree: false,
    metValue: 7.5,
  },
  beatMs: 600,
  groove: { bounceDepth: 0.03, holdFraction: 0.2 },
  chapters: [
    {
      title: 'Running man',
      steps: [repeatStep([...repeatStep(alternateSides(RUNNING_MAN), 2), ...JUMP_AND_PUNCH], 2)],
    },
    { title: 'Kick cross step', steps: [repeatStep(alternateSides(KICK_CROSS_STEP), 2)] },
    { title: 'Criss-cross', steps: [alternateSides(CRISS_CROSS), alternateSides(ROBOT_ARMS)] },
    {
      title: 'The cypher',
      steps: [
        mirrorStep(CRISS_CROSS),
        repeatStep(alternateSides(RUNNING_MAN), 2),
        KICK_CROSS_STEP,
        B_BOY_STANCE,
      ],
    },
  ],
  coverBeat: 7,
  instructor: INSTRUCTORS.robin,
  stage: { backdrop: 'screen', floor: 'concrete', wallColor: '#e58a72', lightColor: '#ffeadd' },
  song: {
    tonicNote: 64,
    scale: 'minor',
    progression: [1, 1, 4, 5],
    swing: 0.12,
    drums: [
      ['kick', 'x.o. .... x.x. ...o'],
      ['snare', '.... x..o .... x...'],
      ['hiHat', 'x.x. x.xo'],
    ],
    bass: ['bass', '1-1. ..7. 8-5- ..31'],
    harmony: ['guitar', 'x... x..o ..x. x...'],
    melodies: [
      ['brass', '1-.3 -.4- 5-.. .... 5.5. 4-3- 1-.. .... 4-.6 -.4- 3-.. .... 5.5. 7-5- 2--- ....'],
      ['synth', '5.53 5-.. 1.13 1-.. 5.53 5-7- 5--- .... 4.43 4-.. 6.64 6-.. 5-4- 3-2- 5--- ....'],
    ],
  },
};
