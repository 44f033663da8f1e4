import { JOINT, JOINT_NAMES } from '../pose/joints';
import { getCorrelation, isGuideMoving, type LimbMotion } from './limbMotion';
import { MATCH_TOLERANCE } from './matchScore';
import { getDistance } from './point';
import type { Skeleton } from './skeleton';
import { clampValue, listIntegers } from './statistics';
import { getFrameIndex } from './timeline';

/** In real time: she may anticipate a little, and trails by her reaction time plus the camera's delay. */
const MIN_LAG_MS = -150;
const MAX_LAG_MS = 400;
/** Real attempts at a choreography correlate with it above this, and other dances below. */
export const MIN_FOLLOWING_CORRELATION = 0.45;
const CHANCE_CORRELATION = 0.25;
/** A joint's cost rises from 0 to 1 between these distances: a miss with soft edges. */
const FREE_DISTANCE = MATCH_TOLERANCE - 0.05;
const FULL_COST_DISTANCE = MATCH_TOLERANCE + 0.05;
/** The cost of changing the lag by one frame, which keeps jitter from steering it. */
const DRIFT_COST = 0.25;

/** Head and shoulders, arms, and legs. Dancers lead with one part of the body, so each has its own lag. */
export const BODY_REGIONS = [
  listIntegers(JOINT.nose, JOINT.rightShoulder),
  listIntegers(JOINT.leftElbow, JOINT.rightWrist),
  listIntegers(JOINT.leftHip, JOINT.rightAnkle),
];
const REGION_OF_JOINT = JOINT_NAMES.map((_, joint) =>
  BODY_REGIONS.findIndex((region) => region.includes(joint)),
);

/** The lags, in frames and ascending, at which the learner counts as in time. */
export function listAllowedLags(tempo: number): number[] {
  return listIntegers(getFrameIndex(MIN_LAG_MS * tempo), getFrameIndex(MAX_LAG_MS * tempo));
}

/**
 * From 0 to 1: how sure it is that the frames paired in `motion` show the same moves. Style and drift
 * are estimated from those pairs, so they apply only to this degree; fitted to chance, they invent matches.
 */
export function getPairingConfidence(motion: LimbMotion): number {
  if (!isGuideMoving(motion)) return 1;
  const excess = getCorrelation(motion) - CHANCE_CORRELATION;
  return clampValue(excess / (MIN_FOLLOWING_CORRELATION - CHANCE_CORRELATION), 0, 1);
}

/** The lags through which the timing may drift: all allowed ones at full `confidence`, only `lag` at none. */
export function listDriftLags(allowedLags: number[], lag: number, confidence: number): number[] {
  return allowedLags.filter((candidate) => Math.abs(candidate - lag) <= confidence * allowedLags.length);
}

/** Roughly the number of `joints` that miss. A frame that the guide lacks matches nothing. */
export function measureMissCost(learner: Skeleton, guide: Skeleton | null, joints: number[]): number {
  if (!guide) return joints.length;
  return joints.reduce((cost, index) => {
    const joint = learner[index];
    const target = guide[index];
    // The nose and eyes follow her gaze, so they say nothing about timing.
    if (index < JOINT.leftEar || !joint || !target) return cost;
    const distance = getDistance(joint, target);
    if (distance <= FREE_DISTANCE) return cost;
    return cost + Math.min(1, (distance - FREE_DISTANCE) / (FULL_COST_DISTANCE - FREE_DISTANCE));
  }, 0);
}

/** One skeleton that takes each of `BODY_REGIONS` from its own entry of `skeletons`. */
export function joinRegions(skeletons: (Skeleton | null)[]): Skeleton | null {
  if (!skeletons.every((skeleton) => skeleton !== null)) return null;
  return REGION_OF_JOINT.map((region, joint) => skeletons[region][joint]);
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
