import { JOINT } from '@glowstep/core/pose/joints';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { createRunScorer } from '@glowstep/core/scoring/runScorer';
import type { Skeleton } from '@glowstep/core/scoring/skeleton';
import { copyGuide, type Dance } from './copyGuide';
import { placeSkeleton } from './placeSkeleton';

/** A joint's displacement in torso lengths, far enough that timing noise never turns it into a match. */
interface Miss {
  jointIndex: number;
  x: number;
  y: number;
}

export const LIMB_MISSES: Miss[] = [
  { jointIndex: JOINT.leftWrist, x: 0, y: 0.8 },
  { jointIndex: JOINT.leftElbow, x: 0, y: 0.5 },
  { jointIndex: JOINT.rightAnkle, x: -0.8, y: 0 },
  { jointIndex: JOINT.rightKnee, x: -0.5, y: 0 },
  { jointIndex: JOINT.rightWrist, x: 0, y: 0.8 },
  { jointIndex: JOINT.rightElbow, x: 0, y: 0.5 },
  { jointIndex: JOINT.leftAnkle, x: 0.8, y: 0 },
  { jointIndex: JOINT.leftKnee, x: 0.5, y: 0 },
];
const FACE_MISSES = [JOINT.leftEar, JOINT.leftEye, JOINT.rightEye, JOINT.nose].map((jointIndex) => ({
  jointIndex,
  x: 0.4,
  y: 0,
}));
const WHOLE_RUN_MISSES = [...LIMB_MISSES, ...FACE_MISSES];
/** An ear affects nothing but the score, so missing with it for part of the run sets the score finely. */
const PARTIAL_MISS = { jointIndex: JOINT.rightEar, x: 0.4, y: 0 };
const BISECTION_STEP_COUNT = 9;

export function applyMisses(skeleton: Skeleton, misses: Miss[]): Skeleton {
  return skeleton.map((joint, index) => {
    const miss = misses.find(({ jointIndex }) => jointIndex === index);
    return joint && miss ? { x: joint.x + miss.x, y: joint.y + miss.y } : joint;
  });
}

/** `missCount` is the mean number of joints that miss, and need not be whole. */
function addMisses(dance: Dance, missCount: number, track: PoseTrack): Dance {
  const wholeRunMisses = WHOLE_RUN_MISSES.slice(0, Math.floor(missCount));
  const partialMissEndMs = (missCount % 1) * track.frames[track.frames.length - 1].tMs;
  return (tMs) =>
    applyMisses(dance(tMs), tMs < partialMissEndMs ? [...wholeRunMisses, PARTIAL_MISS] : wholeRunMisses);
}

function scoreDance(dance: Dance, guide: PoseTrack, isMirrored: boolean): number {
  const frameSize = { width: 1, height: 1 };
  const scorer = createRunScorer({ guide, tempo: 1, isMirrored, beatGrid: { beatMs: 500, firstCountMs: 0 } });
  for (const { tMs } of guide.frames)
    scorer.addPose(tMs, placeSkeleton(dance(tMs), 'inFrame', frameSize), frameSize);
  return scorer.finish().score ?? 0;
}

/** A copy of the guide to which the app's own scorer gives `score`. */
export function createDanceWithScore(score: number, track: PoseTrack, isMirrored: boolean): Dance {
  const exactDance = copyGuide(track, isMirrored);
  if (score === 100) return exactDance;

  function findMaxMissCount(minScore: number): number {
    let [low, high] = [0, WHOLE_RUN_MISSES.length + 1];
    for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
      const middle = (low + high) / 2;
      if (scoreDance(addMisses(exactDance, middle, track), track, isMirrored) >= minScore) low = middle;
      else high = middle;
    }
    return (low + high) / 2;
  }

  // The middle of the interval that rounds to `score` leaves the most room for timing noise.
  return addMisses(exactDance, (findMaxMissCount(score) + findMaxMissCount(score + 1)) / 2, track);
}
