import { getDistance } from './point';
import { getTorso, MIN_VISIBLE_JOINTS, normalizeSkeleton, type Skeleton } from './skeleton';

/** In torso lengths. */
export const MATCH_TOLERANCE = 0.15;
export const MAX_UNCOUNTED_SHARE = 0.4;

/** Per joint: whether it matched, or null when either side does not show it. */
export type JointMatches = (boolean | null)[];

/** Compares one frame. Returns null when the frame does not count. */
export function matchJoints(learner: Skeleton, guide: Skeleton): JointMatches | null {
  const learnerTorso = getTorso(learner);
  const guideTorso = getTorso(guide);
  if (!learnerTorso || !guideTorso) return null;
  const targets = normalizeSkeleton(guide, guideTorso.hipCenter, guideTorso.length);
  const matches = normalizeSkeleton(learner, learnerTorso.hipCenter, learnerTorso.length).map(
    (joint, index) => {
      const target = targets[index];
      return joint && target ? getDistance(joint, target) <= MATCH_TOLERANCE : null;
    },
  );
  return countCompared(matches) >= MIN_VISIBLE_JOINTS ? matches : null;
}

/** The mean share of matched joints as 0–100, or null when more than 40% of `frames` do not count. */
export function computeMatchScore(frames: (JointMatches | null)[]): number | null {
  const counted = frames.filter((matches) => matches !== null);
  if (counted.length === 0 || (frames.length - counted.length) / frames.length > MAX_UNCOUNTED_SHARE)
    return null;
  const total = counted.reduce(
    (sum, matches) => sum + matches.filter(Boolean).length / countCompared(matches),
    0,
  );
  return Math.round((100 * total) / counted.length);
}

function countCompared(matches: JointMatches): number {
  return matches.filter((isMatched) => isMatched !== null).length;
}
