import { CENTER, LEFT } from '../choreography/stances';
import { alternateSides, createStep, repeatStep } from '../choreography/steps';
import { INSTRUCTORS } from '../painting/instructors';
import type { RoutineDefinition } from './definition';

const DHAMAAL = createStep(
  [
    [LEFT.knee, 'pointHigh', 'pointHigh', { gaze: 'tiltRight' }],
    [CENTER.stand, 'pointUp', 'pointUp'],
  ],
  0.5,
);

const PUNJAB = createStep([
  [LEFT.kickAcross, 'pointHigh', 'chest', { gaze: 'upLeft' }],
  [LEFT.lunge, 'clap', 'clap'],
  [LEFT.kick, 'out', 'pointUp'],
  [CENTER.dip, 'patDown', 'patDown'],
]);

const JHUMMAR = createStep([
  [LEFT.lean, 'low', 'across', { gaze: 'downLeft' }],
  [LEFT.wideKnee, 'high', 'crown'],
  [CENTER.plie, 'flex', 'flex'],
  [LEFT.close, 'ear', 'out', { gaze: 'right' }],
]);

const PATAKA = createStep([
  [CENTER.plie, 'across', 'across', { beatCount: 0.5 }],
  [CENTER.squat, 'low', 'low', { beatCount: 0.5 }],
  [CENTER.plie, 'clap', 'clap'],
  [LEFT.wideKnee, 'patDown', 'up', { gaze: 'downLeft' }],
  [LEFT.sway, 'pointHigh', 'hip', { gaze: 'upLeft' }],
]);

export const DHOL_FIRE: RoutineDefinition = {
  listing: {
    slug: 'dhol-fire',
    title: 'Dhol Fire',
    style: 'bollywood',
    difficulty: 'advanced',
    isFree: false,
    metValue: 8,
  },
  beatMs: 625,
  groove: { bounceDepth: 0.035, holdFraction: 0.15 },
  chapters: [
    { title: 'Bhangra dhamaal', steps: [repeatStep(alternateSides(DHAMAAL), 4), alternateSides(PUNJAB)] },
    { title: 'Jhummar', steps: [alternateSides(JHUMMAR), alternateSides(PATAKA)] },
  ],
  coverBeat: 1,
  instructor: INSTRUCTORS.arjun,
  stage: { backdrop: 'dome', floor: 'terracotta', wallColor: '#d9679b', lightColor: '#ffeccf' },
  song: {
    tonicNote: 61,
    scale: 'mixolydian',
    progression: [1, 1, 4, 1],
    swing: 0.33,
    drums: [
      ['dholBass', 'x..o x... x..o x.o.'],
      ['dholTreble', 'xoxo'],
      ['clap', '.... x...'],
      ['hiHat', '..x.'],
    ],
    bass: ['bass', '1--1 1-.. 1--1 5-..'],
    harmony: ['brass', 'x-.. .... ..o. ....'],
    melodies: [
      ['tumbi', '8858 8-58 9858 8-5- 8858 8-58 7656 5-.. 8868 8-68 9868 8-6- 5565 3-23 1-1- 1-..'],
      ['flute', '5-56 8--- 8-76 5--- 5-56 8-9- 8--- ---- 6-68 6-4- 6-68 6-4- 5-32 3-2- 1--- ----'],
    ],
  },
};
