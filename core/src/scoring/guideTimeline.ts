import type { Pose, PoseTrack } from '../pose/types';
import { mirrorSkeleton, toSkeleton, type Skeleton } from './skeleton';
import { clampValue } from './statistics';
import { createTimelineRecorder, FRAME_MS, type Timeline } from './timeline';

/** Bridges one missing frame at the lowest publishable rate, 10 fps. */
const MAX_GAP_MS = 250;

/** The phantom and every run and lap of a chapter share one preparation. */
const mirroredCache = new WeakMap<PoseTrack, Timeline>();
const unmirroredCache = new WeakMap<PoseTrack, Timeline>();

/**
 * The pose as the learner's camera should see it, with her own left and right. Her image is always
 * flipped on screen: a mirrored guide is flipped too, so only an unmirrored one differs from her.
 */
export function toGuideSkeleton(pose: Pose, guide: PoseTrack, isMirrored: boolean): Skeleton {
  const skeleton = toSkeleton(pose, guide);
  return isMirrored ? skeleton : mirrorSkeleton(skeleton);
}

export function getGuideTimeline(guide: PoseTrack, isMirrored: boolean): Timeline {
  const cache = isMirrored ? mirroredCache : unmirroredCache;
  const timeline = cache.get(guide) ?? recordGuide(guide, isMirrored);
  cache.set(guide, timeline);
  return timeline;
}

/** The first and last items extend outwards: a video rests on those frames before and after it plays. */
export function getClampedItem<Item>(items: Item[], index: number): Item {
  return items[clampValue(index, 0, items.length - 1)];
}

function recordGuide(guide: PoseTrack, isMirrored: boolean): Timeline {
  const durationMs = guide.frames.at(-1)?.tMs ?? 0;
  const recorder = createTimelineRecorder(Math.floor(durationMs / FRAME_MS) + 1, MAX_GAP_MS);
  for (const { tMs, pts } of guide.frames) recorder.addSkeleton(tMs, toGuideSkeleton(pts, guide, isMirrored));
  return recorder.finish();
}
