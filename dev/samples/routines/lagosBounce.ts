import { CENTER, LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const SHAKU_SHAKU = createStep([
  [LEFT.crossFront, 'punchAcross', 'punchAcross', { chest: [18, 8, -6] }],
  [LEFT.toeOut, 'pull', 'pull'],
  [LEFT.crossFront, 'punchAcross', 'punchAcross', { chest: [18, 8, -6] }],
  [LEFT.toeOut, 'pull', 'pull'],
  [LEFT.knee, 'punchOut', 'ear', { gaze: 'left' }],
  [LEFT.lunge, 'punchLow', 'ear', { chest: [14, 10, -8] }],
  [LEFT.knee, 'punchOut', 'ear', { gaze: 'left' }],
  [CENTER.dip, 'low', 'low'],
]);

const AZONTO = createStep([
  [LEFT.toeIn, 'punchAcross', 'guard'],
  [LEFT.toeOut, 'punchLow', 'chest'],
  [LEFT.toeIn, 'punchAcross', 'guard'],
  [LEFT.toeOut, 'punchUp', 'waist', { chest: [0, 6, 8], gaze: 'upLeft' }],
  [LEFT.toeIn, 'waist', 'punchLow'],
  [LEFT.toeOut, 'punchLow', 'waist'],
  [LEFT.flick, 'pointOut', 'flex', { gaze: 'left' }],
  [CENTER.dip, 'guard', 'guard'],
]);

const ZANKU = createStep([
  [CENTER.dip, 'punchAcross', 'punchAcross', { beatCount: 0.5, chest: [20, 0, 0] }],
  [RIGHT.toeIn, 'waist', 'waist', { beatCount: 0.5 }],
  [CENTER.dip, 'punchAcross', 'punchAcross', { chest: [20, 0, 0] }],
  [LEFT.knee, 'pull', 'guard', { chest: [16, 10, -6] }],
  [CENTER.dip, 'low', 'low', { chest: [20, 0, 0] }],
  [RIGHT.knee, 'guard', 'pull', { chest: [16, -10, 6] }],
  [CENTER.dip, 'cross', 'cross', { chest: [20, 0, 0] }],
  [LEFT.kick, 'punchOut', 'punchUp', { gaze: 'left' }],
  [LEFT.hipPop, 'offer', 'offer'],
]);

export const LAGOS_BOUNCE: RoutineDefinition = {
  listing: {
    slug: 'lagos-bounce',
    title: 'Lagos Bounce',
    style: 'afro',
    difficulty: 'intermediate',
    isFree: false,
    metValue: 6.5,
  },
  beatMs: 550,
  groove: { bounceDepth: 0.04, holdFraction: 0.05 },
  chapters: [
    { title: 'Shaku shaku', steps: [alternateSides(SHAKU_SHAKU)] },
    { title: 'Azonto', steps: [alternateSides(AZONTO)] },
    { title: 'Zanku', steps: [alternateSides(ZANKU)] },
  ],
  coverBeat: 22,
  instructor: INSTRUCTORS.amara,
  stage: { backdrop: 'circle', floor: 'maple', wallColor: '#74bfa0', lightColor: '#e4f8df' },
  song: {
    tonicNote: 57,
    scale: 'minor',
    progression: [1, 6, 3, 7],
    swing: 0.08,
    drums: [
      ['kick', 'x...'],
      ['rim', '...x ..x. ..x. x...'],
      ['shaker', 'xoxo'],
      ['highConga', '.... ...o .... ..xo'],
      ['lowConga', '..o. .... ...x ....'],
    ],
    bass: ['bass', '1--1 --1- .... 5-1-'],
    harmony: ['electricPiano', 'x--x ---- ..o- x---'],
    melodies: [
      ['marimba', '8-.5 -.8- 7-5- 3-.. 6-.8 -.6- 5-3- .... 5-.7 -.5- 4-3- 5-.. 4-.2 -.4- 7--- ....'],
      ['guitar', '5-55 -3-1 ..3- 5-.. 6-66 -5-3 ..1- 3-.. 7-77 -5-3 ..5- 7-.. 7-.4 -.2- 4--- ....'],
    ],
  },
};
