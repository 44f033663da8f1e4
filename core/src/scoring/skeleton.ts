import { JOINT, MIN_JOINT_CONFIDENCE } from '../pose/joints';
import type { Pose, Size } from '../pose/types';
import { getDistance, interpolatePoint, type Point } from './point';

/** The 17 joints in true proportions, y pointing down. A joint that is not visible is null. */
export type Skeleton = (Point | null)[];

export const MIN_VISIBLE_JOINTS = 8;

interface Torso {
  hipCenter: Point;
  shoulderCenter: Point;
  length: number;
}

/**
 * Converts `pose` to pixels. A joint is visible with a confidence of at least 0.5 and inside the
 * image: pose models also report confident guesses for joints beyond the edge.
 */
export function toSkeleton(pose: Pose, { width, height }: Size): Skeleton {
  return pose.map((keypoint) => {
    // Array destructuring runs the iterator protocol, which is slow without a JIT.
    const x = keypoint[0];
    const y = keypoint[1];
    const isVisible = keypoint[2] >= MIN_JOINT_CONFIDENCE && x >= 0 && x <= 1 && y >= 0 && y <= 1;
    return isVisible ? { x: x * width, y: y * height } : null;
  });
}

/** Null unless both shoulders and both hips are visible and the torso has a length. */
export function getTorso(skeleton: Skeleton): Torso | null {
  const leftShoulder = skeleton[JOINT.leftShoulder];
  const rightShoulder = skeleton[JOINT.rightShoulder];
  const leftHip = skeleton[JOINT.leftHip];
  const rightHip = skeleton[JOINT.rightHip];
  if (!leftShoulder || !rightShoulder || !leftHip || !rightHip) return null;
  const hipCenter = interpolatePoint(leftHip, rightHip, 0.5);
  const shoulderCenter = interpolatePoint(leftShoulder, rightShoulder, 0.5);
  const length = getDistance(hipCenter, shoulderCenter);
  return length > 0 ? { hipCenter, shoulderCenter, length } : null;
}

/** An upper body alone has up to 13 visible joints, so the torso and an ankle are required too. */
export function isWholeBodyVisible(skeleton: Skeleton): boolean {
  return (
    skeleton.filter(Boolean).length >= MIN_VISIBLE_JOINTS &&
    getTorso(skeleton) !== null &&
    Boolean(skeleton[JOINT.leftAnkle] ?? skeleton[JOINT.rightAnkle])
  );
}

/** Expresses `skeleton` relative to `origin`, in multiples of `unitLength`. */
export function normalizeSkeleton(skeleton: Skeleton, origin: Point, unitLength: number): Skeleton {
  return skeleton.map(
    (joint) => joint && { x: (joint.x - origin.x) / unitLength, y: (joint.y - origin.y) / unitLength },
  );
}

/** Left and right joints alternate after the nose. */
export function getOppositeJoint(index: number): number {
  if (index === JOINT.nose) return index;
  return index % 2 === 1 ? index + 1 : index - 1;
}

/** Reflects about x = 0 and swaps left with right. */
export function mirrorSkeleton(skeleton: Skeleton): Skeleton {
  return skeleton.map((_, index) => {
    const joint = skeleton[getOppositeJoint(index)];
    return joint && { x: -joint.x, y: joint.y };
  });
}

/** A joint is visible only when both skeletons show it. */
export function interpolateSkeleton(from: Skeleton, to: Skeleton, fraction: number): Skeleton {
  return from.map((joint, index) => {
    const target = to[index];
    return joint && target && interpolatePoint(joint, target, fraction);
  });
}
