import { JOINT_NAMES } from '../../src/pose/joints';
import type { Pose, PoseTrack } from '../../src/pose/types';

/** The distance from the body's axis, and the y, of each pair of joints from the eyes to the ankles. */
const JOINT_PAIRS = [
  [0.02, 0.19],
  [0.04, 0.2],
  [0.1, 0.3],
  [0.15, 0.4],
  [0.2, 0.5],
  [0.06, 0.55],
  [0.07, 0.7],
  [0.08, 0.85],
];

function buildStandingPose(): Pose {
  const pairs = JOINT_PAIRS.flatMap(([offset, y]): Pose => [
    [0.5 + offset, y, 1],
    [0.5 - offset, y, 1],
  ]);
  return [[0.5, 0.2, 1], ...pairs];
}

/** A dancer who stands in full view. `editPose` may change each frame's pose in place. */
export function buildStandingTrack(
  durationMs: number,
  fps = 10,
  editPose?: (pose: Pose, tMs: number) => void,
): PoseTrack {
  const frames = Array.from({ length: Math.round((durationMs * fps) / 1000) }, (_, index) => {
    const frame = { tMs: Math.round((index * 1000) / fps), pts: buildStandingPose() };
    editPose?.(frame.pts, frame.tMs);
    return frame;
  });
  return { fps, joints: JOINT_NAMES, width: 36, height: 64, frames };
}
