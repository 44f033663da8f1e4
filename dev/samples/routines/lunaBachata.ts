import { LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

// Bachata takes three steps and marks count 4 with a tap and a lifted hip.
const SIDE_BASIC = createStep([
  [RIGHT.travelOpen, 'offer', 'chest'],
  [RIGHT.inPlace, 'chest', 'offer'],
  [LEFT.travelOut, 'offer', 'chest'],
  [LEFT.travelTap, 'hip', 'out', { gaze: 'right' }],
]);

const SIDE_BASIC_WITH_SWEEP = createStep([
  [RIGHT.travelOpen, 'out', 'hip', { gaze: 'left' }],
  [RIGHT.inPlace, 'high', 'low'],
  [LEFT.travelOut, 'crown', 'out'],
  [LEFT.travelTap, 'onHeart', 'high', { gaze: 'right' }],
]);

const HAIR_COMB = createStep([
  [LEFT.sway, 'high', 'hip', { gaze: 'upLeft' }],
  [RIGHT.sway, 'comb', 'hip', { gaze: 'tiltRight' }],
  [LEFT.sway, 'onHeart', 'low'],
  [LEFT.close, 'hip', 'out', { gaze: 'right' }],
]);

const CROSS_AND_TAP = createStep([
  [LEFT.hipPop, 'offer', 'offer'],
  [RIGHT.crossBehind, 'chest', 'out', { gaze: 'right' }],
  [LEFT.hipPop, 'wave', 'low'],
  [RIGHT.hipLift, 'crown', 'hip', { gaze: 'right' }],
]);

export const LUNA_BACHATA: RoutineDefinition = {
  listing: {
    slug: 'luna-bachata',
    title: 'Luna Bachata',
    style: 'latin',
    difficulty: 'intermediate',
    isFree: false,
    metValue: 5,
  },
  beatMs: 462.5,
  groove: { bounceDepth: 0.008, holdFraction: 0 },
  chapters: [
    { title: 'Side basic', steps: [alternateSides(SIDE_BASIC), alternateSides(SIDE_BASIC_WITH_SWEEP)] },
    { title: 'Hair comb', steps: [alternateSides(HAIR_COMB), alternateSides(CROSS_AND_TAP)] },
  ],
  coverBeat: 27,
  instructor: INSTRUCTORS.camila,
  stage: { backdrop: 'circle', floor: 'terracotta', wallColor: '#58aebd', lightColor: '#eafaf8' },
  song: {
    tonicNote: 57,
    scale: 'harmonicMinor',
    progression: [1, 6, 4, 5],
    swing: 0,
    drums: [
      ['highConga', 'x.o. x.o. x.o. ....'],
      ['lowConga', '.... .... .... x.o.'],
      ['shaker', 'x.x. x.xo'],
      ['kick', 'x... o... o... o...'],
    ],
    bass: ['bass', '1--- --1- 5--- 5---'],
    harmony: ['guitar', '1-3- 5-3- 8-5- x---'],
    melodies: [
      ['guitar', '8-5- 3-58 9-8- 5--- 8-6- 3-68 9-8- 6--- 6-4- 1-46 8-6- 4--- 5-7- 9-7- 5432 5---'],
      ['guitar', '5558 --5- 3-5- 8--- 6668 --6- 3-6- 8--- 4446 --4- 8-6- 4--- 7-5- 7-9- 7--- 5---'],
    ],
  },
};
