import type { TrackDefect, TrackingWarning } from '../contract/studioIssues';
import type { Keypoint, Pose, PoseTrack } from '../pose/types';
import { getGuideCoverage } from '../scoring/guideCoverage';
import { isWholeBodyVisible, toSkeleton } from '../scoring/skeleton';
import { findMaxBy } from '../scoring/statistics';
import type { TimeRange } from '../timing/types';
import { getLengthMs } from './chapterTimes';
import { LENGTH_TOLERANCE_MS, MAX_TRACK_FPS, MIN_TRACK_FPS } from './limits';

export interface TrackReview {
  /** Blocks publishing. */
  defect: TrackDefect | null;
  warnings: TrackingWarning[];
}

const MAX_FRAME_GAP_MS = LENGTH_TOLERANCE_MS + 1000 / MIN_TRACK_FPS;
/** A shorter passage is not reported, and a shorter interruption does not split one. */
const MIN_WARNING_MS = 300;

function findLongestGap({ frames }: PoseTrack, durationMs: number): TimeRange {
  const times = [0, ...frames.map(({ tMs }) => tMs), durationMs];
  const gaps = times.slice(1).map((endMs, index) => ({ startMs: times[index], endMs }));
  return findMaxBy(gaps, getLengthMs);
}

function findDefect(track: PoseTrack, durationMs: number): TrackDefect | null {
  if (track.fps < MIN_TRACK_FPS || track.fps > MAX_TRACK_FPS) return { code: 'poseTrackFps', fps: track.fps };
  const gap = findLongestGap(track, durationMs);
  if (getLengthMs(gap) > MAX_FRAME_GAP_MS) return { code: 'poseTrackIncomplete', ...gap };
  const measuredFps = Math.ceil((track.frames.length * 1000) / durationMs);
  if (measuredFps < MIN_TRACK_FPS) return { code: 'poseTrackFps', fps: measuredFps };
  const { share, isScorable } = getGuideCoverage(track, { startMs: 0, endMs: durationMs });
  return isScorable ? null : { code: 'poseTrackUnscorable', percent: Math.floor(100 * share) };
}

/** Tracks store a joint beyond the image on its edge, and a joint without a position at the origin. */
function isOnEdge([x, y]: Keypoint): boolean {
  return x >= 1 || y >= 1 || (Math.min(x, y) <= 0 && Math.max(x, y) > 0);
}

function classifyPose(pose: Pose, track: PoseTrack): TrackingWarning['code'] | null {
  const skeleton = toSkeleton(pose, track);
  if (skeleton.some(Boolean) && pose.some(isOnEdge)) return 'dancerCutOff';
  return isWholeBodyVisible(skeleton) ? null : 'dancerLost';
}

function findWarnings(track: PoseTrack, durationMs: number): TrackingWarning[] {
  const warnings: TrackingWarning[] = [];
  track.frames.forEach(({ tMs, pts }, index) => {
    const code = classifyPose(pts, track);
    if (!code) return;
    const endMs = Math.min(track.frames[index + 1]?.tMs ?? durationMs, tMs + MAX_FRAME_GAP_MS);
    const previous = warnings.filter((warning) => warning.code === code).at(-1);
    if (previous && tMs - previous.endMs < MIN_WARNING_MS) previous.endMs = endMs;
    else warnings.push({ code, startMs: tMs, endMs });
  });
  return warnings.filter((warning) => getLengthMs(warning) >= MIN_WARNING_MS);
}

/** Checks a chapter's track, whose frames lie between 0 and `durationMs`. */
export function reviewTrack(track: PoseTrack, durationMs: number): TrackReview {
  return { defect: findDefect(track, durationMs), warnings: findWarnings(track, durationMs) };
}
