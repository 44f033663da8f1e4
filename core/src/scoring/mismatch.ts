import { MIN_FOLLOWING_CORRELATION } from './alignment';
import {
  findBestLag,
  getCorrelation,
  getMovementRatio,
  isGuideMoving,
  measureMotion,
  RESTING_VARIANCE,
  type LimbMotion,
} from './limbMotion';
import { ARMS, LEGS, LIMBS, type Limb } from './limbs';
import { MATCH_TOLERANCE } from './matchScore';
import { mapGuide, type Run } from './run';
import { mirrorSkeleton } from './skeleton';
import { findMaxBy, listIntegers, sumBy } from './statistics';
import type { Mismatch } from './types';

/** By this much another reading of the run must correlate better to be believed. */
const CLEAR_CORRELATION_GAIN = 0.15;
/** Beside a big dance, fidgeting also counts as rest: these are shares of the guide's movement. */
const MAX_STANDING_RATIO = 0.3;
const MAX_RESTING_RATIO = 0.65;
/** Limbs dance the guide's moves if they reproduce this share of them, or correlate this well. */
const MIN_DANCING_SLOPE = 0.26;
const MIN_DANCING_CORRELATION = 0.5;
/** A side of the body that moves more than this share of the guide's is not marking. */
const MAX_MARKING_RATIO = 0.78;
/** Stops are found in windows of one second. */
const STOP_WINDOW_FRAMES = 30;
const MAX_STOPPED_SHARE = 1 / 3;
const SIDES = ARMS.map((arm, index) => [arm, LEGS[index]]);

interface MismatchInput {
  /** With the guide in the learner's build. */
  run: Run;
  /** With the guide in its own build: arms kept bent towards the camera would pass for short arms. */
  recordedRun: Run;
  lag: number;
  allowedLags: number[];
  framesPerBeat: number;
}

/** Holding still is right where the guide holds a pose too. */
export function isStandingStill(motion: LimbMotion): boolean {
  return isIgnoringGuide(motion) && isNearlyStill(motion, MAX_STANDING_RATIO);
}

/**
 * Nine of the 17 joints hardly move, so the formula alone would pass some runs that are not the dance.
 * Returns the most specific way in which this run is not, or null.
 */
export function findMismatch(input: MismatchInput): Mismatch | null {
  const { run, lag } = input;
  const motion = measureMotion(run, LIMBS, lag);
  const betterReading = findBetterReading(input, getCorrelation(motion));
  if (betterReading) return betterReading;

  const arms = measureMotion(run, ARMS, lag);
  const legs = measureMotion(run, LEGS, lag);
  if (isResting(arms) && !isIgnoringGuide(legs)) return 'armsResting';
  if (isResting(legs) && !isIgnoringGuide(arms)) return 'legsResting';
  if (getStoppedShare(run, lag) >= MAX_STOPPED_SHARE) return 'stopped';
  if (isIgnoringGuide(motion) || isResting(arms) || isResting(legs)) return 'otherDance';
  return isMarking(input.recordedRun, lag) ? 'marking' : null;
}

function findBetterReading(input: MismatchInput, correlation: number): Mismatch | null {
  const { run, allowedLags, framesPerBeat } = input;
  const otherSideRun = mapGuide(run, mirrorSkeleton);
  const offsets = listIntegers(1, framesPerBeat);
  const laterLags = offsets.map((offset) => Math.max(...allowedLags) + offset);
  const earlierLags = offsets.map((offset) => Math.min(...allowedLags) - offset);
  const readings = [
    { mismatch: 'otherSide', ...findBestLag(otherSideRun, allowedLags) },
    { mismatch: 'behindBeat', ...findBestLag(run, laterLags) },
    { mismatch: 'aheadOfBeat', ...findBestLag(run, earlierLags) },
  ] as const;
  const best = findMaxBy(readings, (reading) => reading.correlation);
  const threshold = Math.max(correlation, MIN_FOLLOWING_CORRELATION) + CLEAR_CORRELATION_GAIN;
  return best.correlation >= threshold ? best.mismatch : null;
}

/** The share of the run in which she stood while the guide danced. */
function getStoppedShare(run: Run, lag: number): number {
  const windowCount = Math.floor(run.learner.length / STOP_WINDOW_FRAMES);
  const stops = listIntegers(0, windowCount - 1).filter((windowIndex) => {
    const start = windowIndex * STOP_WINDOW_FRAMES;
    const learner = run.learner.slice(start, start + STOP_WINDOW_FRAMES);
    const motion = measureMotion({ ...run, learner, guideOffset: run.guideOffset + start }, LIMBS, lag);
    // Small dancing is also nearly still within one second, so the guide must move far more.
    return isIgnoringGuide(motion) && getMovementRatio(motion) < MAX_STANDING_RATIO;
  });
  return stops.length / Math.max(1, windowCount);
}

function isIgnoringGuide(motion: LimbMotion): boolean {
  return isGuideMoving(motion) && getCorrelation(motion) < MIN_FOLLOWING_CORRELATION;
}

function isNearlyStill(motion: LimbMotion, maxRatio: number): boolean {
  return motion.learnerVariance < RESTING_VARIANCE || getMovementRatio(motion) < maxRatio;
}

/** Still limbs are a fault only where the guide's are clearly somewhere else. */
function isResting(motion: LimbMotion): boolean {
  return (
    isNearlyStill(motion, MAX_RESTING_RATIO) &&
    motion.covariance <= MIN_DANCING_SLOPE * motion.guideVariance &&
    getCorrelation(motion) < MIN_DANCING_CORRELATION &&
    motion.squaredError > (2 * MATCH_TOLERANCE) ** 2
  );
}

/** Both sides must be small; one small limb is a matter for a tip. */
function isMarking(run: Run, lag: number): boolean {
  const dancingLimbs = LIMBS.filter((limb) => isGuideMoving(measureMotion(run, [limb], lag)));
  const sides = SIDES.map((side) => side.filter((limb) => dancingLimbs.includes(limb)));
  const getMeanRatio = (limbs: Limb[]) =>
    sumBy(limbs, (limb) => getMovementRatio(measureMotion(run, [limb], lag)) / limbs.length);
  // Marking is the right shapes made small, so the limit falls with the correlation.
  const maxRatio = MAX_MARKING_RATIO * getCorrelation(measureMotion(run, LIMBS, lag));
  return (
    dancingLimbs.length > 0 &&
    getMeanRatio(dancingLimbs) < maxRatio &&
    sides.every((side) => getMeanRatio(side) < MAX_MARKING_RATIO)
  );
}
