import { JOINT } from '@glowstep/core/pose/joints';
import { projectPoint, type Rect } from '@glowstep/core/practice/viewGeometry';
import { interpolatePoint, type Point } from '@glowstep/core/scoring/point';
import { getTorso, type Skeleton } from '@glowstep/core/scoring/skeleton';

/** What `Phantom` draws, in the pixels of its view. */
export interface Figure {
  joints: Skeleton;
  /** Per joint: true is a green disc, false an amber ring. */
  matches: boolean[];
  headCenter: Point | null;
  /** Every stroke and radius is a multiple of this. */
  torsoLength: number;
}

/** `points` are the 17 joints as fractions of the picture that is shown at `pictureRect`. Null without a torso. */
export function createFigure(points: Skeleton, matches: boolean[], pictureRect: Rect): Figure | null {
  const joints = points.map((point) => point && projectPoint(point, pictureRect));
  const torso = getTorso(joints);
  if (!torso) return null;
  const leftEar = joints[JOINT.leftEar];
  const rightEar = joints[JOINT.rightEar];
  const headCenter = leftEar && rightEar ? interpolatePoint(leftEar, rightEar, 0.5) : joints[JOINT.nose];
  // A value that is passed to the UI thread must not change afterwards, so `matches` is copied.
  return { joints, matches: [...matches], headCenter, torsoLength: torso.length };
}
