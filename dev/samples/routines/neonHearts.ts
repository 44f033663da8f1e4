import { CENTER, LEFT, RIGHT } from '../choreography/stances';
import { alternateSides, createStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const SKY_POINT = createStep([
  [LEFT.tap, 'pointHigh', 'hip', { gaze: 'upLeft' }],
  [LEFT.lunge, 'pointAcross', 'hip', { chest: [8, -12, 6] }],
  [LEFT.tap, 'pointHigh', 'low', { gaze: 'upLeft' }],
  [CENTER.dip, 'chest', 'chest'],
]);

const POINT_AND_POSE = createStep([
  [LEFT.lunge, 'chest', 'pointOut', { gaze: 'right' }],
  [LEFT.knee, 'low', 'flex'],
  [CENTER.dip, 'flex', 'scarecrow'],
  [LEFT.hipPop, 'temple', 'hip', { gaze: 'tiltLeft' }],
]);

const BIG_HEART = createStep([
  [LEFT.tap, 'low', 'low'],
  [LEFT.lunge, 'heart', 'out', { gaze: 'right' }],
  [LEFT.tap, 'heart', 'heart', { chest: [0, 0, -11] }],
  [CENTER.dip, 'onHeart', 'hip'],
]);

const PICTURE_FRAME = createStep([
  [LEFT.heel, 'flex', 'chest', { gaze: 'tiltLeft' }],
  [CENTER.stand, 'chest', 'flex', { gaze: 'tiltRight' }],
  [RIGHT.flick, 'high', 'low'],
  [CENTER.dip, 'hip', 'hip'],
]);

const HEARTBEAT = createStep([
  [CENTER.squat, 'cross', 'cross'],
  [LEFT.sway, 'onHeart', 'punchUp'],
  [CENTER.squat, 'cross', 'cross'],
  [RIGHT.sway, 'pointOut', 'onHeart', { gaze: 'left' }],
]);

const OVERHEAD_WAVE = createStep([[LEFT.sway, 'high', 'crown', { chest: [0, 0, -5] }]]);

const KICK_AND_POINT = createStep([
  [LEFT.kick, 'pointLow', 'pointHigh'],
  [CENTER.dip, 'guard', 'guard'],
]);

const ENDING_POSE = createStep([
  [LEFT.lunge, 'hip', 'out', { gaze: 'right' }],
  [LEFT.knee, 'out', 'wave'],
  [LEFT.hipPop, 'heart', 'heart', { beatCount: 2, gaze: 'tiltRight' }],
]);

export const NEON_HEARTS: RoutineDefinition = {
  listing: {
    slug: 'neon-hearts',
    title: 'Neon Hearts',
    style: 'kpop',
    difficulty: 'beginner',
    isFree: true,
    metValue: 5,
  },
  beatMs: 500,
  groove: { bounceDepth: 0.012, holdFraction: 0.2 },
  chapters: [
    { title: 'Point and pose', steps: [alternateSides(SKY_POINT), alternateSides(POINT_AND_POSE)] },
    { title: 'Heart frame', steps: [alternateSides(BIG_HEART), alternateSides(PICTURE_FRAME)] },
    {
      title: 'The chorus',
      steps: [
        HEARTBEAT,
        repeatStep(alternateSides(OVERHEAD_WAVE), 2),
        alternateSides(KICK_AND_POINT),
        ENDING_POSE,
      ],
    },
  ],
  coverBeat: 0,
  instructor: INSTRUCTORS.mina,
  stage: { backdrop: 'arch', floor: 'maple', wallColor: '#74b4dc', lightColor: '#dcf3ff' },
  song: {
    tonicNote: 60,
    scale: 'major',
    progression: [1, 5, 6, 4],
    swing: 0,
    drums: [
      ['kick', 'x...'],
      ['clap', '.... x...'],
      ['hiHat', '..x. ..x. ..x. ..xo'],
    ],
    bass: ['bass', '1-.. 1-1. 1-.. 1-8.'],
    harmony: ['synth', 'x--x --x- ..x- x-..'],
    melodies: [
      ['bell', '5-5- 3-5- 8--- 5-.. 7-7- 5-7- 9--- 7-.. 8-8- 6-8- 6-5- 3-.. 4-6- 8-6- 5--- ----'],
      ['synth', '8--7 --5- ..3- 5-.. 9--8 --7- 5--- .... 8--7 --6- ..3- 6-.. 6--5 --4- 5--- ....'],
      ['bell', '8-8- 8-5- 8-9- 8--- 7-7- 7-5- 7-9- 7--- 6-6- 6-3- 6-7- 8--- 8-6- 4-6- 8--- ----'],
    ],
  },
};
