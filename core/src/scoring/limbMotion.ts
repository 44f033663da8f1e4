import { LIMB_JOINTS, LIMBS, type Limb } from './limbs';
import { addSample, createMoments, getSquaredError, type Moments } from './moments';
import { forEachPair, type Run } from './run';
import type { Skeleton } from './skeleton';
import { findMaxBy, sumBy } from './statistics';

/** Sway and pose-model jitter move a resting limb by up to 0.1 torso lengths. */
export const RESTING_VARIANCE = 0.1 ** 2;

/** How a wrist moved about its shoulder, or an ankle about its hip. Variances sum both axes. */
export interface LimbMotion {
  learnerVariance: number;
  guideVariance: number;
  covariance: number;
  /** How far above the guide's it was on average, in torso lengths. */
  heightGap: number;
  /** The mean squared distance from the guide's. */
  squaredError: number;
}

export interface MotionMeter {
  /** Past `maxPairCount` pairs, older ones fade. */
  addPair(learner: Skeleton, guide: Skeleton, maxPairCount?: number): void;
  getMotion(): LimbMotion;
}

/** Measures the mean motion of `limbs`. */
export function createMotionMeter(limbs: readonly Limb[]): MotionMeter {
  const meters = limbs.map((limb) => ({ ...LIMB_JOINTS[limb], x: createMoments(), y: createMoments() }));
  const averageAxes = (getValue: (moments: Moments) => number) =>
    sumBy(meters, ({ x, y }) => getValue(x) + getValue(y)) / meters.length;

  return {
    addPair(learner, guide, maxPairCount) {
      meters.forEach(({ root, end, x, y }) => {
        const learnerRoot = learner[root];
        const learnerEnd = learner[end];
        const guideRoot = guide[root];
        const guideEnd = guide[end];
        if (!learnerRoot || !learnerEnd || !guideRoot || !guideEnd) return;
        addSample(x, learnerEnd.x - learnerRoot.x, guideEnd.x - guideRoot.x, maxPairCount);
        addSample(y, learnerEnd.y - learnerRoot.y, guideEnd.y - guideRoot.y, maxPairCount);
      });
    },
    getMotion: () => ({
      learnerVariance: averageAxes((moments) => moments.learnerVariance),
      guideVariance: averageAxes((moments) => moments.guideVariance),
      covariance: averageAxes((moments) => moments.covariance),
      heightGap: sumBy(meters, ({ y }) => y.guideMean - y.learnerMean) / meters.length,
      squaredError: averageAxes(getSquaredError),
    }),
  };
}

/** The mean motion of `limbs` over a run, with the learner `lag` frames behind the guide. */
export function measureMotion(run: Run, limbs: readonly Limb[], lag: number): LimbMotion {
  const meter = createMotionMeter(limbs);
  forEachPair(run, lag, meter.addPair);
  return meter.getMotion();
}

export function isGuideMoving(motion: LimbMotion): boolean {
  return motion.guideVariance > RESTING_VARIANCE;
}

/** From -1 to 1: how much her moves have the guide's shape, whatever their size. 0 when either is still. */
export function getCorrelation({ learnerVariance, guideVariance, covariance }: LimbMotion): number {
  const scale = Math.sqrt(learnerVariance * guideVariance);
  return scale > 0 ? covariance / scale : 0;
}

/** How far she moved, as a multiple of how far the guide did. */
export function getMovementRatio({ learnerVariance, guideVariance }: LimbMotion): number {
  return guideVariance > 0 ? Math.sqrt(learnerVariance / guideVariance) : 1;
}

interface LagMatch {
  lag: number;
  correlation: number;
}

/** The one of `lags` at which `limbs` follow the guide's most closely. */
export function findBestLag(run: Run, lags: number[], limbs: readonly Limb[] = LIMBS): LagMatch {
  const matches = lags.map((lag) => ({
    lag,
    correlation: getCorrelation(measureMotion(run, limbs, lag)),
  }));
  return findMaxBy(matches, ({ correlation }) => correlation);
}
