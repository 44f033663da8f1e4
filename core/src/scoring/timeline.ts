import type { TimeRange } from '../timing/types';
import { ORIGIN } from './point';
import {
  getTorso,
  interpolateSkeleton,
  isWholeBodyVisible,
  normalizeSkeleton,
  type Skeleton,
} from './skeleton';
import { restoreTorsoLength, smoothSkeleton } from './smoothing';
import { findMedian } from './statistics';

/** Every track is resampled to this step of video time, so the camera's rate does not affect the score. */
export const FRAME_MS = 1000 / 30;
/** ±1.5 s: longer than a bow or a dip, shorter than a change of distance from the camera. */
const TORSO_RADIUS = 45;

/** Hip-centred, smoothed skeletons in torso lengths, one per `FRAME_MS`; null where no whole body was seen. */
export type Timeline = (Skeleton | null)[];

interface TimelineRecorder {
  /** `skeleton` is in pixels. A `tMs` that does not advance is ignored; a seek back records over. */
  addSkeleton(tMs: number, skeleton: Skeleton): void;
  finish(): Timeline;
}

interface Sample {
  tMs: number;
  skeleton: Skeleton;
  torsoLength: number;
}

const NO_POSE = { tMs: -Infinity, isWholeBody: false };

export function getFrameIndex(tMs: number): number {
  return Math.round(tMs / FRAME_MS);
}

export function getFrameSpan({ startMs, endMs }: TimeRange): { firstIndex: number; frameCount: number } {
  const firstIndex = getFrameIndex(startMs);
  return { firstIndex, frameCount: Math.max(0, getFrameIndex(endMs) - firstIndex) };
}

/** Visits the frames from `fromMs` to `toMs`, with how far between the two each one lies. */
export function forEachFrameBetween(
  fromMs: number,
  toMs: number,
  frameCount: number,
  visit: (index: number, fraction: number) => void,
): void {
  if (toMs <= fromMs) return;
  const lastIndex = Math.min(frameCount - 1, Math.floor(toMs / FRAME_MS));
  for (let index = Math.max(0, Math.ceil(fromMs / FRAME_MS)); index <= lastIndex; index++) {
    visit(index, (index * FRAME_MS - fromMs) / (toMs - fromMs));
  }
}

/** Frame 0 lies at `tMs` 0. Samples more than `maxGapMs` apart leave the frames between them unseen. */
export function createTimelineRecorder(frameCount: number, maxGapMs: number): TimelineRecorder {
  const resampled: Timeline = new Array<null>(frameCount).fill(null);
  const torsoLengths = new Array<number>(frameCount).fill(0);
  const isSeen = new Array<boolean>(frameCount).fill(false);
  const timeline: Timeline = [];
  let previous = NO_POSE;
  let previousSample: Sample | null = null;

  function resampleBetween(from: Sample, to: Sample) {
    if (to.tMs - from.tMs > maxGapMs) return;
    forEachFrameBetween(from.tMs, to.tMs, frameCount, (index, fraction) => {
      resampled[index] = interpolateSkeleton(from.skeleton, to.skeleton, fraction);
      torsoLengths[index] = from.torsoLength + (to.torsoLength - from.torsoLength) * fraction;
    });
  }

  function prepareFrame(index: number): Skeleton | null {
    const skeleton = resampled[index];
    if (!skeleton || !isSeen[index]) return null;
    const nearbyLengths = torsoLengths.slice(Math.max(0, index - TORSO_RADIUS), index + TORSO_RADIUS + 1);
    const torsoLength = findMedian(nearbyLengths.filter(Boolean));
    const smoothed = smoothSkeleton(skeleton, resampled, index);
    return restoreTorsoLength(normalizeSkeleton(smoothed, ORIGIN, torsoLength));
  }

  function prepareFramesBefore(endIndex: number) {
    while (timeline.length < Math.min(endIndex, frameCount)) timeline.push(prepareFrame(timeline.length));
  }

  function discardFramesAfter(tMs: number) {
    const index = Math.max(0, getFrameIndex(tMs));
    resampled.fill(null, index);
    timeline.splice(index);
    previous = NO_POSE;
    previousSample = null;
  }

  return {
    addSkeleton(tMs, skeleton) {
      if (tMs < previous.tMs - maxGapMs) discardFramesAfter(tMs);
      if (tMs <= previous.tMs) return;
      const torso = isWholeBodyVisible(skeleton) ? getTorso(skeleton) : null;
      const current = { tMs, isWholeBody: torso !== null };
      forEachFrameBetween(previous.tMs, tMs, frameCount, (index, fraction) => {
        isSeen[index] = (fraction < 0.5 ? previous : current).isWholeBody;
      });
      previous = current;
      if (!torso) return;

      const sample = {
        tMs,
        skeleton: normalizeSkeleton(skeleton, torso.hipCenter, 1),
        torsoLength: torso.length,
      };
      if (previousSample) resampleBetween(previousSample, sample);
      previousSample = sample;
      // Preparing frames as soon as their windows are complete keeps the wait for the result short.
      prepareFramesBefore(Math.floor(tMs / FRAME_MS) - TORSO_RADIUS);
    },
    finish() {
      prepareFramesBefore(frameCount);
      return timeline;
    },
  };
}
