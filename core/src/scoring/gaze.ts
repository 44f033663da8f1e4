import { JOINT } from '../pose/joints';
import { addPoints, getVector, interpolatePoint, type Point } from './point';
import type { Skeleton } from './skeleton';

/**
 * Puts the learner's face on the guide's head. She has to watch her phone wherever the pro looks, and
 * five of the 17 joints are on the face, so the head's position is scored but not its direction.
 */
export function copyGaze(learner: Skeleton, guide: Skeleton): Skeleton {
  const leftShift = getJointShift(learner, guide, JOINT.leftEar);
  const rightShift = getJointShift(learner, guide, JOINT.rightEar);
  const shift =
    leftShift && rightShift ? interpolatePoint(leftShift, rightShift, 0.5) : (leftShift ?? rightShift);
  if (!shift) return guide;
  return guide.map((target, index) => {
    const joint = learner[index];
    return index <= JOINT.rightEar && joint && target ? addPoints(joint, shift) : target;
  });
}

function getJointShift(learner: Skeleton, guide: Skeleton, index: number): Point | null {
  const joint = learner[index];
  const target = guide[index];
  return joint && target && getVector(joint, target);
}
