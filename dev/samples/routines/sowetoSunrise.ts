import { CENTER, LEFT } from '../choreography/stances';
import { alternateSides, createStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const GWARA_GWARA_ROLL = createStep([
  [LEFT.toeOut, 'flex', 'down', { chest: [6, 8, 9], gaze: 'left' }],
  [LEFT.toeIn, 'waist', 'low', { chest: [18, -6, -9], gaze: 'downLeft' }],
]);

const GWARA_GWARA_LIFT = createStep([
  [LEFT.knee, 'punchUp', 'hip', { chest: [0, 6, 7] }],
  [CENTER.dip, 'chest', 'chest'],
]);

const GWARA_GWARA = [...repeatStep(GWARA_GWARA_ROLL, 3), ...GWARA_GWARA_LIFT];

const POUNCING_CAT = createStep([
  [LEFT.flick, 'guard', 'wave'],
  [LEFT.heel, 'patDown', 'across'],
  [LEFT.knee, 'wave', 'wave'],
  [CENTER.dip, 'patDown', 'patDown', { chest: [18, 0, 0] }],
]);

const SUNRISE_SWEEP = createStep([
  [LEFT.lunge, 'low', 'across', { chest: [18, 12, -8] }],
  [LEFT.tap, 'out', 'crown', { gaze: 'left' }],
  [LEFT.crossBehind, 'high', 'high'],
  [CENTER.dip, 'offer', 'offer'],
]);

export const SOWETO_SUNRISE: RoutineDefinition = {
  listing: {
    slug: 'soweto-sunrise',
    title: 'Soweto Sunrise',
    style: 'afro',
    difficulty: 'beginner',
    isFree: false,
    metValue: 5.5,
  },
  beatMs: 525,
  groove: { bounceDepth: 0.03, holdFraction: 0 },
  chapters: [
    { title: 'Gwara gwara', steps: [alternateSides(GWARA_GWARA)] },
    { title: 'Pouncing cat', steps: [alternateSides(POUNCING_CAT), alternateSides(SUNRISE_SWEEP)] },
  ],
  coverBeat: 6,
  instructor: INSTRUCTORS.thandi,
  stage: { backdrop: 'hexagon', floor: 'maple', wallColor: '#e8bd4a', lightColor: '#fff7d9' },
  song: {
    tonicNote: 58,
    scale: 'major',
    progression: [4, 3, 2, 5],
    swing: 0.1,
    drums: [
      ['kick', 'x...'],
      ['shaker', 'xoxx'],
      ['rim', '.... ..x. ...x ..o.'],
      ['clap', '.... o...'],
    ],
    bass: ['logDrum', '1--8 --8- ..5- 8-88'],
    harmony: ['electricPiano', 'x--- --x- ---- o---'],
    melodies: [
      ['piano', '6--8 --6- ..5- 3--- 5--7 --5- ---- .... 4--6 --4- ..3- 2--- 2--5 --7- ---- ....'],
      ['flute', '8--- --6- 8-9- 8--- 7--- --5- 3--- .... 6--- --4- 6-8- 6--- 5--- --7- 5--- ....'],
    ],
  },
};
