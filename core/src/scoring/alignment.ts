import { JOINT, JOINT_COUNT } from '../pose/joints';
import { MATCH_TOLERANCE } from './matchScore';
import { getDistance } from './point';
import type { Skeleton } from './skeleton';
import { listIntegers } from './statistics';
import { getFrameIndex } from './timeline';

/** In real time: she may anticipate a little, and trails by her reaction time plus the camera's delay. */
const MIN_LAG_MS = -150;
const MAX_LAG_MS = 400;
/** Caps one stray joint's pull on the timing of the whole body. */
const MAX_JOINT_COST = 2 * MATCH_TOLERANCE;
/** The cost of changing the lag by one frame, which keeps jitter from steering it. */
const DRIFT_COST = 0.01;

/** The lags, in frames and ascending, at which the learner counts as in time. */
export function listAllowedLags(tempo: number): number[] {
  return listIntegers(getFrameIndex(MIN_LAG_MS * tempo), getFrameIndex(MAX_LAG_MS * tempo));
}

/** The mean capped distance between the joints from the ears down; the nose and eyes follow her gaze. */
export function measurePoseCost(learner: Skeleton, guide: Skeleton | null): number {
  let total = 0;
  let count = 0;
  for (let index = JOINT.leftEar; index < JOINT_COUNT; index++) {
    const joint = learner[index];
    const target = guide?.[index];
    if (!joint || !target) continue;
    total += Math.min(getDistance(joint, target), MAX_JOINT_COST);
    count++;
  }
  return count > 0 ? total / count : MAX_JOINT_COST;
}

/**
 * Dynamic time warping. Given `costs[frame][lagIndex]`, returns each frame's lag index on the cheapest
 * path. The lag changes by at most one per frame, so the guide never runs backwards.
 */
export function findCheapestPath(costs: number[][]): number[] {
  let totals = costs[0].map(() => 0);
  const predecessors = costs.map((frameCosts) => {
    const row = totals.map((_, lagIndex) => findCheapestPredecessor(totals, lagIndex));
    totals = row.map(
      (from, lagIndex) => totals[from] + Math.abs(from - lagIndex) * DRIFT_COST + frameCosts[lagIndex],
    );
    return row;
  });

  const path = [totals.indexOf(Math.min(...totals))];
  for (let frame = costs.length - 1; frame > 0; frame--)
    path.push(predecessors[frame][path[path.length - 1]]);
  return path.reverse();
}

function findCheapestPredecessor(totals: number[], lagIndex: number): number {
  const lower = Math.max(0, lagIndex - 1);
  const upper = Math.min(totals.length - 1, lagIndex + 1);
  const neighbour = totals[lower] < totals[upper] ? lower : upper;
  return totals[neighbour] + DRIFT_COST < totals[lagIndex] ? neighbour : lagIndex;
}
