/** Running statistics of paired samples of one coordinate. Variances and covariance are per sample. */
export interface Moments {
  count: number;
  learnerMean: number;
  guideMean: number;
  learnerVariance: number;
  guideVariance: number;
  covariance: number;
}

export function createMoments(): Moments {
  return { count: 0, learnerMean: 0, guideMean: 0, learnerVariance: 0, guideVariance: 0, covariance: 0 };
}

/** Welford's update. Past `maxCount` samples, older ones fade exponentially. */
export function addSample(moments: Moments, learner: number, guide: number, maxCount = Infinity): void {
  moments.count = Math.min(moments.count + 1, maxCount);
  const weight = 1 / moments.count;
  const learnerDelta = learner - moments.learnerMean;
  const guideDelta = guide - moments.guideMean;
  moments.learnerMean += weight * learnerDelta;
  moments.guideMean += weight * guideDelta;
  moments.learnerVariance = (1 - weight) * (moments.learnerVariance + weight * learnerDelta * learnerDelta);
  moments.guideVariance = (1 - weight) * (moments.guideVariance + weight * guideDelta * guideDelta);
  moments.covariance = (1 - weight) * (moments.covariance + weight * learnerDelta * guideDelta);
}

export function getSquaredError(moments: Moments): number {
  const { learnerMean, guideMean, learnerVariance, guideVariance, covariance } = moments;
  return (learnerMean - guideMean) ** 2 + learnerVariance + guideVariance - 2 * covariance;
}
