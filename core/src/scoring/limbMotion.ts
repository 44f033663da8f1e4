import { LIMB_JOINTS, LIMBS, type Limb } from './limbs';
import { addSample, createMoments, getSquaredError } from './moments';
import { getTarget, type Run } from './run';
import { findMaxBy, sumBy } from './statistics';

/** Smoothing makes adjacent frames nearly equal, so statistics lose nothing by skipping some. */
const FRAME_STRIDE = 3;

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

function measureLimb(run: Run, limb: Limb, lag: number): LimbMotion {
  const { learner } = run;
  const { root, end } = LIMB_JOINTS[limb];
  const x = createMoments();
  const y = createMoments();
  for (let index = 0; index < learner.length; index += FRAME_STRIDE) {
    const target = getTarget(run, index, lag);
    const learnerRoot = learner[index]?.[root];
    const learnerEnd = learner[index]?.[end];
    const guideRoot = target?.[root];
    const guideEnd = target?.[end];
    if (!learnerRoot || !learnerEnd || !guideRoot || !guideEnd) continue;
    addSample(x, learnerEnd.x - learnerRoot.x, guideEnd.x - guideRoot.x);
    addSample(y, learnerEnd.y - learnerRoot.y, guideEnd.y - guideRoot.y);
  }
  return {
    learnerVariance: x.learnerVariance + y.learnerVariance,
    guideVariance: x.guideVariance + y.guideVariance,
    covariance: x.covariance + y.covariance,
    heightGap: y.guideMean - y.learnerMean,
    squaredError: getSquaredError(x) + getSquaredError(y),
  };
}

/** The mean motion of `limbs`, with the learner `lag` frames behind the guide. */
export function measureMotion(run: Run, limbs: readonly Limb[], lag: number): LimbMotion {
  const motions = limbs.map((limb) => measureLimb(run, limb, lag));
  const averageField = (field: keyof LimbMotion) =>
    sumBy(motions, (motion) => motion[field]) / motions.length;
  return {
    learnerVariance: averageField('learnerVariance'),
    guideVariance: averageField('guideVariance'),
    covariance: averageField('covariance'),
    heightGap: averageField('heightGap'),
    squaredError: averageField('squaredError'),
  };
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

export interface LagMatch {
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
