import { isGuideMoving, type LimbMotion } from '../scoring/limbMotion';
import { LIMB_JOINTS, LIMBS } from '../scoring/limbs';
import type { JointMatches } from '../scoring/matchScore';
import { updateFlag, type DebouncedFlag } from './filters';

/** Time constants, in real time. */
const JOINT_DEBOUNCE_MS = 150;
const FOLLOWING_DEBOUNCE_MS = 500;
/** The share of the larger dancer's recent movement that both have in common while she follows. */
const MIN_SHARED_MOTION = 0.2;

export interface Glow {
  joints: DebouncedFlag[];
  following: DebouncedFlag;
}

export function updateGlow(
  glow: Glow | null,
  matches: JointMatches,
  recentMotion: LimbMotion,
  elapsedMs: number,
): Glow {
  return {
    joints: matches.map((isMatched, index) =>
      updateFlag(glow?.joints[index], isMatched === true, elapsedMs, JOINT_DEBOUNCE_MS),
    ),
    following: updateFlag(
      glow?.following,
      isFollowing(matches, recentMotion),
      elapsedMs,
      FOLLOWING_DEBOUNCE_MS,
    ),
  };
}

/** She moves as the guide does or, where it holds a pose, has at least half her hands and feet in place. */
function isFollowing(matches: JointMatches, motion: LimbMotion): boolean {
  if (isGuideMoving(motion)) {
    return motion.covariance >= MIN_SHARED_MOTION * Math.max(motion.learnerVariance, motion.guideVariance);
  }
  return LIMBS.filter((limb) => matches[LIMB_JOINTS[limb].end]).length >= LIMBS.length / 2;
}
