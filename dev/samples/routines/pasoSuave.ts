import { LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

// Salsa and cumbia step on counts 1, 2, 3 and 5, 6, 7, and pause on 4 and 8.
const SALSA_BASIC = createStep([
  [LEFT.forwardBreak, 'offer', 'chest'],
  [LEFT.forwardRecover, 'waist', 'offer'],
  [LEFT.inPlace, 'chest', 'out', { beatCount: 2 }],
  [RIGHT.backBreak, 'chest', 'high', { gaze: 'right' }],
  [RIGHT.backRecover, 'offer', 'wave'],
  [RIGHT.inPlace, 'out', 'hip', { beatCount: 2 }],
]);

const SIDE_BREAK = createStep([
  [LEFT.sideBreak, 'wave', 'hip', { gaze: 'left' }],
  [LEFT.sideRecover, 'out', 'offer'],
  [LEFT.inPlace, 'hip', 'chest', { beatCount: 2 }],
]);

const CUMBIA_BACK_STEP = createStep([
  [LEFT.openBreak, 'out', 'chest', { gaze: 'left' }],
  [LEFT.openRecover, 'low', 'waist'],
  [LEFT.inPlace, 'waist', 'low', { beatCount: 2 }],
]);

const CUMBIA_CANDLE = createStep([
  [LEFT.openBreak, 'low', 'up', { gaze: 'downLeft' }],
  [LEFT.openRecover, 'hip', 'crown'],
  [LEFT.inPlace, 'wave', 'out', { beatCount: 2 }],
]);

const SIDE_BREAK_FLOURISH = createStep([
  [LEFT.sideBreak, 'high', 'low', { gaze: 'upLeft' }],
  [LEFT.sideRecover, 'comb', 'hip'],
  [LEFT.inPlace, 'hip', 'wave', { beatCount: 2 }],
]);

export const PASO_SUAVE: RoutineDefinition = {
  listing: {
    slug: 'paso-suave',
    title: 'Paso Suave',
    style: 'latin',
    difficulty: 'beginner',
    isFree: false,
    metValue: 4.5,
  },
  beatMs: 400,
  groove: { bounceDepth: 0.004, holdFraction: 0 },
  chapters: [
    { title: 'Salsa basic', steps: [repeatStep(SALSA_BASIC, 2), alternateSides(SIDE_BREAK)] },
    {
      title: 'Cumbia',
      steps: [
        alternateSides(CUMBIA_BACK_STEP),
        alternateSides(CUMBIA_CANDLE),
        alternateSides(SIDE_BREAK_FLOURISH),
      ],
    },
  ],
  coverBeat: 40,
  instructor: INSTRUCTORS.lucia,
  stage: { backdrop: 'arch', floor: 'terracotta', wallColor: '#dc92a6', lightColor: '#ffe6e2' },
  song: {
    tonicNote: 60,
    scale: 'harmonicMinor',
    progression: [1, 4, 5, 1, 4, 5],
    swing: 0,
    drums: [
      ['clave', '.... x... x... .... x... ..x. .... x...'],
      ['cowbell', 'x... o...'],
      ['kick', 'x... o... o... ....'],
      ['highConga', '.... x... .... ....'],
      ['lowConga', '.... .... .... x.x.'],
      ['shaker', 'x.o.'],
    ],
    bass: ['bass', '1--- --5- ---- 8---'],
    harmony: ['piano', '8--- x-5- --x- --5-'],
    melodies: [
      [
        'brass',
        '5--- ..5- 3-5- .... 6--- ..6- 4-6- .... 5--- 4-3- 2--- .... 3--- ..5- 8--- .... 8--- 6-4- --6- .... 5--- ..7- 5--- ....',
      ],
      [
        'flute',
        '1-3- 5-3- 5--- 8--- 8-6- 4-6- 4--- .... 2-4- 5-4- 5--- 7--- 8-5- 3-5- 3--- .... 4-6- 8-6- 4--- 6--- 5-4- 3-2- 5--- ----',
      ],
    ],
  },
};
