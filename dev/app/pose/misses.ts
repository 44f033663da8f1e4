import { JOINT, JOINT_COUNT } from '@glowstep/core/pose/joints';
import { MATCH_TOLERANCE } from '@glowstep/core/scoring/matchScore';
import type { Skeleton } from '@glowstep/core/scoring/skeleton';

/** A joint's displacement in torso lengths, further than the scorer forgives. */
interface Miss {
  jointIndex: number;
  x: number;
  y: number;
}

/** In the order in which they are added as the score falls. The scorer fits left and right together. */
export const LIMB_MISSES: Miss[] = [
  { jointIndex: JOINT.leftWrist, x: 0, y: 0.95 },
  { jointIndex: JOINT.rightWrist, x: 0, y: 0.95 },
  { jointIndex: JOINT.leftAnkle, x: 0, y: -0.9 },
  { jointIndex: JOINT.rightAnkle, x: 0, y: -0.9 },
  { jointIndex: JOINT.leftKnee, x: 0.5, y: -0.5 },
  { jointIndex: JOINT.rightKnee, x: -0.5, y: -0.5 },
  { jointIndex: JOINT.leftElbow, x: 0, y: 0.8 },
  { jointIndex: JOINT.rightElbow, x: 0, y: 0.8 },
];
/** Her legs miss only when the head cannot make up the remainder, so that a passing run keeps its feet down. */
const LIMB_MISS_COUNTS = [8, 6, 2, 0];
export const LEFT_ARM_MISSES: Miss[] = [
  { jointIndex: JOINT.leftWrist, x: 0, y: 0.6 },
  { jointIndex: JOINT.leftElbow, x: 0, y: 0.35 },
];
const HEAD_JOINTS = [JOINT.nose, JOINT.leftEye, JOINT.rightEye, JOINT.leftEar, JOINT.rightEar];
/** Twice the tolerance, so that smoothing does not move the time at which the head starts to match. */
const HEAD_MISS_DISTANCE = 2 * MATCH_TOLERANCE;

export function applyMisses(skeleton: Skeleton, misses: Miss[]): Skeleton {
  return skeleton.map((joint, index) => {
    const miss = misses.find(({ jointIndex }) => jointIndex === index);
    return joint && miss ? { x: joint.x + miss.x, y: joint.y + miss.y } : joint;
  });
}

/**
 * The misses at `runFraction` (0–1) of a run that averages `score`. Pairs of limb joints miss throughout,
 * and the head makes up the remainder by missing for the first part of the run.
 */
export function getMissesForScore(score: number, runFraction: number): Miss[] {
  const meanMissCount = (1 - score / 100) * JOINT_COUNT;
  const limbMissCount = LIMB_MISS_COUNTS.find((count) => count <= meanMissCount);
  const limbMisses = LIMB_MISSES.slice(0, limbMissCount);
  const headFraction = (meanMissCount - limbMisses.length) / HEAD_JOINTS.length;
  if (runFraction >= headFraction) return limbMisses;
  // It circles once around its place, because the scorer partly forgives a constant offset.
  const angle = (2 * Math.PI * runFraction) / headFraction;
  const offset = { x: HEAD_MISS_DISTANCE * Math.cos(angle), y: HEAD_MISS_DISTANCE * Math.sin(angle) };
  return [...limbMisses, ...HEAD_JOINTS.map((jointIndex) => ({ jointIndex, ...offset }))];
}
