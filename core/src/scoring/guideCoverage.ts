import type { PoseTrack } from '../pose/types';
import type { TimeRange } from '../timing/types';
import { isWholeBodyVisible, toSkeleton } from './skeleton';

export interface GuideCoverage {
  /** The share of the range, 0–1, in which the guide shows a whole body. */
  share: number;
  isScorable: boolean;
}

export function getGuideCoverage(guide: PoseTrack, range: TimeRange): GuideCoverage {
  const frames = guide.frames.filter(
    ({ tMs, pts }) => tMs >= range.startMs && tMs < range.endMs && isWholeBodyVisible(toSkeleton(pts, guide)),
  );
  const share = Math.min(1, (frames.length * 1000) / guide.fps / (range.endMs - range.startMs));
  return { share, isScorable: share >= 0.6 };
}
