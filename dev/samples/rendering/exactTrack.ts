import { JOINT_NAMES } from '@glowstep/core/pose/joints';
import type { Keypoint, PoseTrack } from '@glowstep/core/pose/types';
import type { TimeRange } from '@glowstep/core/timing/types';
import { projectPose } from '../rig/camera';
import type { RoutineDefinition } from '../routines/definition';
import { getSkeletonAtTime } from './scene';
import { getFrameTimes, VIDEO_FPS, VIDEO_SIZE } from './videoFormat';

function roundKeypoint([x, y, confidence]: Keypoint): Keypoint {
  return [Number(x.toFixed(4)), Number(y.toFixed(4)), confidence];
}

/** The joints of the rig in every video frame of `range`, timed from the start of the range. */
export function createExactTrack(routine: RoutineDefinition, range: TimeRange): PoseTrack {
  const frames = getFrameTimes(range).map((timeMs) => ({
    tMs: Math.round(timeMs - range.startMs),
    pts: projectPose(getSkeletonAtTime(routine, timeMs)).map(roundKeypoint),
  }));
  return { fps: VIDEO_FPS, ...VIDEO_SIZE, joints: JOINT_NAMES, frames };
}
