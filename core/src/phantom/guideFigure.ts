import { JOINT_NAMES } from '../pose/joints';
import type { PoseTrack } from '../pose/types';
import { getClampedItem, toGuideSkeleton } from '../scoring/guideTimeline';
import { interpolatePoint, type Point } from '../scoring/point';
import { interpolateSkeleton, type Skeleton } from '../scoring/skeleton';
import { smoothSkeleton } from '../scoring/smoothing';
import { forEachFrameBetween, FRAME_MS } from '../scoring/timeline';

/** A hand passing behind the pro's back would otherwise make the phantom's arm blink. */
const MAX_JOINT_GAP_MS = 1000;

/**
 * Returns the guide's skeleton at any video time, for drawing. Unlike the scored timeline it stays in
 * the guide's pixels, so it keeps the pro's steps, jumps and bows.
 */
export function createGuideFigure(guide: PoseTrack, isMirrored: boolean): (tMs: number) => Skeleton {
  const frameCount = Math.floor((guide.frames.at(-1)?.tMs ?? 0) / FRAME_MS) + 1;
  const frames = Array.from({ length: frameCount }, (): Skeleton => JOINT_NAMES.map(() => null));
  const lastSeen: ({ tMs: number; joint: Point } | undefined)[] = [];

  for (const { tMs, pts } of guide.frames) {
    toGuideSkeleton(pts, guide, isMirrored).forEach((joint, jointIndex) => {
      if (!joint) return;
      const previous = lastSeen[jointIndex];
      lastSeen[jointIndex] = { tMs, joint };
      if (!previous || tMs - previous.tMs > MAX_JOINT_GAP_MS) return;
      forEachFrameBetween(previous.tMs, tMs, frameCount, (frameIndex, fraction) => {
        frames[frameIndex][jointIndex] = interpolatePoint(previous.joint, joint, fraction);
      });
    });
  }

  const smoothed = frames.map((skeleton, index) => smoothSkeleton(skeleton, frames, index));
  return (tMs) => {
    const index = Math.floor(tMs / FRAME_MS);
    return interpolateSkeleton(
      getClampedItem(smoothed, index),
      getClampedItem(smoothed, index + 1),
      tMs / FRAME_MS - index,
    );
  };
}
