import { JOINT_NAMES } from '../pose/joints';
import type { GuideFit } from './guideFit';
import { addSample, createMoments, type Moments } from './moments';
import { getDistance, interpolatePoint } from './point';
import { getOppositeJoint } from './skeleton';
import { restoreTorsoLength } from './smoothing';
import { clampValue } from './statistics';

/** Professionals dance one choreography at sizes this far apart. */
export const MAX_SIZE_RATIO = 1.5;
/** In torso lengths: how far a tilted or low camera, or a personal stance, displaces a joint for a whole run. */
const MAX_OFFSET = 0.15;
/** A joint further off is a slip, not style. Fitting to it would cost her the passages that she got right. */
const MAX_STYLE_DISTANCE = 0.5;
/** The variance of pose-model jitter; a joint that moves less keeps a size ratio near 1. */
const JITTER_VARIANCE = 0.02 ** 2;

/** Moves each guide joint to the learner's mean position, and scales its moves to hers, within limits. */
export function createStyleFit(): GuideFit {
  const joints = JOINT_NAMES.map(() => ({ x: createMoments(), y: createMoments() }));

  return {
    addPair(learner, guide, maxPairCount) {
      joints.forEach(({ x, y }, index) => {
        const joint = learner[index];
        const target = guide[index];
        if (!joint || !target || getDistance(joint, target) > MAX_STYLE_DISTANCE) return;
        addSample(x, joint.x, target.x, maxPairCount);
        addSample(y, joint.y, target.y, maxPairCount);
      });
    },
    createTransform(strength = 1) {
      const fits = joints.map(({ x, y }, index) => {
        const opposite = joints[getOppositeJoint(index)];
        const guideMean = { x: x.guideMean, y: y.guideMean };
        const learnerMean = { x: x.learnerMean, y: y.learnerMean };
        const offsetShare = strength * Math.min(1, MAX_OFFSET / getDistance(guideMean, learnerMean));
        const center = interpolatePoint(guideMean, learnerMean, offsetShare);
        return {
          guideMean,
          center,
          ratioX: getSizeRatio(x, opposite.x) ** strength,
          ratioY: getSizeRatio(y, opposite.y) ** strength,
        };
      });
      return (guide) =>
        restoreTorsoLength(
          fits.map(({ guideMean, center, ratioX, ratioY }, index) => {
            const joint = guide[index];
            if (!joint) return null;
            return {
              x: center.x + (joint.x - guideMean.x) * ratioX,
              y: center.y + (joint.y - guideMean.y) * ratioY,
            };
          }),
        );
    },
  };
}

/** The least-squares slope. Left and right share it, so that one limb that moves less still shows. */
function getSizeRatio(side: Moments, oppositeSide: Moments): number {
  const covariance = side.covariance + oppositeSide.covariance + JITTER_VARIANCE;
  const variance = side.guideVariance + oppositeSide.guideVariance + JITTER_VARIANCE;
  return clampValue(covariance / variance, 1 / MAX_SIZE_RATIO, MAX_SIZE_RATIO);
}
