import type { Pose, PoseTrack, Size } from '../pose/types';
import { toSkeleton } from '../scoring/skeleton';

/** Dancers walk to and from the camera at both ends of a video. */
const SKIPPED_END_SHARE = 0.15;

/** The width of the pose relative to its height; 0 unless every joint is visible. */
function measureSpread(pose: Pose, size: Size): number {
  const joints = toSkeleton(pose, size).filter((joint) => joint !== null);
  if (joints.length < pose.length) return 0;
  const getExtent = (values: number[]) => Math.max(...values) - Math.min(...values);
  return getExtent(joints.map(({ x }) => x)) / getExtent(joints.map(({ y }) => y));
}

/** The time of the widest fully visible pose, or the middle of a track that has none. */
export function selectCoverTime(track: PoseTrack): number {
  const { frames } = track;
  const skippedCount = Math.floor(frames.length * SKIPPED_END_SHARE);
  let best = { tMs: frames[Math.floor(frames.length / 2)].tMs, spread: 0 };
  for (const { tMs, pts } of frames.slice(skippedCount, frames.length - skippedCount)) {
    const spread = measureSpread(pts, track);
    if (spread > best.spread) best = { tMs, spread };
  }
  return best.tMs;
}
