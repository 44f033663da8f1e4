import { CENTER, LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const BOW_AND_ARROW = createStep([
  [LEFT.sway, 'pointHigh', 'cross', { gaze: 'upLeft' }],
  [RIGHT.lean, 'pointOut', 'chest', { gaze: 'upLeft' }],
  [LEFT.wideKnee, 'out', 'up', { gaze: 'left' }],
  [CENTER.squat, 'punchLow', 'punchLow'],
]);

const STEERING_WHEEL = createStep([
  [LEFT.lean, 'waist', 'flex'],
  [RIGHT.lean, 'flex', 'waist'],
  [CENTER.kneesIn, 'scarecrow', 'scarecrow'],
  [LEFT.close, 'temple', 'pointLow', { gaze: 'tiltLeft' }],
]);

const CLOCK_HANDS = createStep([
  [CENTER.straddle, 'up', 'down'],
  [RIGHT.sway, 'high', 'low', { gaze: 'upLeft' }],
  [CENTER.plie, 'out', 'out'],
  [LEFT.close, 'punchLow', 'high', { gaze: 'downLeft' }],
]);

const SHOOTING_STAR = createStep([
  [CENTER.kneesIn, 'cross', 'cross'],
  [CENTER.straddle, 'high', 'high'],
  [LEFT.wideKnee, 'pointLow', 'temple'],
  [LEFT.sway, 'hip', 'pointHigh', { gaze: 'right' }],
]);

export const STARLIGHT_DRIVE: RoutineDefinition = {
  listing: {
    slug: 'starlight-drive',
    title: 'Starlight Drive',
    style: 'kpop',
    difficulty: 'intermediate',
    isFree: false,
    metValue: 6,
  },
  beatMs: 475,
  groove: { bounceDepth: 0.008, holdFraction: 0.28 },
  chapters: [
    { title: 'Bow and arrow', steps: [alternateSides(BOW_AND_ARROW), alternateSides(STEERING_WHEEL)] },
    { title: 'Clock hands', steps: [alternateSides(CLOCK_HANDS), alternateSides(SHOOTING_STAR)] },
  ],
  coverBeat: 27,
  instructor: INSTRUCTORS.joon,
  stage: { backdrop: 'hexagon', floor: 'concrete', wallColor: '#6f8fe0', lightColor: '#e0f4ff' },
  song: {
    tonicNote: 59,
    scale: 'minor',
    progression: [1, 6, 3, 7],
    swing: 0,
    drums: [
      ['kick', 'x...'],
      ['snare', '.... x...'],
      ['hiHat', 'ooxo'],
    ],
    bass: ['bass', '1.8.'],
    harmony: ['synth', 'x-58 5358'],
    melodies: [
      ['synth', '8--- 5-8- 9-8- 5--- 8--- 6-8- 6-5- 3--- 7--- 5-7- 8-7- 5--- 7--4 --7- 9--- ----'],
      ['bell', '5-5- 8-5- 3--5 ---- 6-6- 8-6- 3--6 ---- 5-5- 7-5- 3--5 ---- 4-7- 9-7- 8--- ----'],
    ],
  },
};
