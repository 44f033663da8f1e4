import { JOINT_NAMES } from '../pose/joints';
import type { Pose, PoseTrack, Size } from '../pose/types';
import type { TimeRange } from '../timing/types';

/** The frames of `track` that fall between `startMs` and `endMs` once `shiftMs` is added to their times. */
export interface TrackPlacement extends TimeRange {
  track: PoseTrack;
  shiftMs: number;
}

/** The coordinates of `pose` after its image is scaled to fit `target` and centred in it. */
function fitPose(pose: Pose, source: Size, target: Size): Pose {
  const scale = Math.min(target.width / source.width, target.height / source.height);
  const fitCoordinate = (value: number, side: keyof Size) =>
    Number((0.5 + ((value - 0.5) * scale * source[side]) / target[side]).toFixed(4));
  return pose.map(([x, y, confidence]) => [
    fitCoordinate(x, 'width'),
    fitCoordinate(y, 'height'),
    confidence,
  ]);
}

/** Builds one track, of the first track's size, from consecutive placements. */
export function joinTracks(placements: TrackPlacement[]): PoseTrack {
  const { width, height } = placements[0].track;
  const frames = placements.flatMap(({ track, shiftMs, startMs, endMs }) =>
    track.frames
      .map(({ tMs, pts }) => ({ tMs: tMs + shiftMs, pts }))
      .filter(({ tMs }) => tMs >= startMs && tMs < endMs)
      .map(({ tMs, pts }) => ({ tMs, pts: fitPose(pts, track, { width, height }) })),
  );
  const fps = Math.min(...placements.map(({ track }) => track.fps));
  return { fps, joints: JOINT_NAMES, width, height, frames };
}
