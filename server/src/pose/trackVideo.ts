import { setImmediate } from 'node:timers/promises';
import { JOINT_NAMES } from '@glowstep/core/pose/joints';
import { INPUT_WIDTHS } from '@glowstep/core/pose/model';
import { SEARCH_CROP_COUNT } from '@glowstep/core/pose/searchCrops';
import { createTracker } from '@glowstep/core/pose/tracker';
import { trackFrame } from '@glowstep/core/pose/trackFrame';
import type { Pose, PoseFrame, PoseTrack, Size } from '@glowstep/core/pose/types';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { probeVideo } from '../ffmpeg/probeVideo';
import { decodeFrames } from './decodeFrames';
import { loadGuideModel } from './loadPoseModel';

interface TrackVideoOptions {
  /** Called after each frame with the fraction done, 0–1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

const MIN_TRACKING_FPS = 10;
const MAX_TRACKING_FPS = 30;
/** Leaves a dancer in a wide shot about as many pixels as the model's input has. */
const MAX_DECODED_HEIGHT = 640;
const BASE_TIMEOUT_MS = 60_000;
const TIMEOUT_PER_FRAME_MS = 5000;

function getDecodedSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_DECODED_HEIGHT / height);
  return { width: Math.ceil(width * scale), height: Math.round(height * scale) };
}

function roundFraction(value: number, decimalCount: number): number {
  return Number(clampValue(value, 0, 1).toFixed(decimalCount));
}

function toStoredPose(pose: Pose | null): Pose {
  if (!pose) return JOINT_NAMES.map(() => [0, 0, 0]);
  return pose.map(([x, y, confidence]) => [
    roundFraction(x, 4),
    roundFraction(y, 4),
    roundFraction(confidence, 2),
  ]);
}

/**
 * Extracts a guide's pose track. A frame without a dancer has confidence 0 on every joint.
 * The model blocks the calling thread frame by frame, so the API process must not call this.
 */
export async function trackVideo(
  videoPath: string,
  { onProgress, signal }: TrackVideoOptions = {},
): Promise<PoseTrack> {
  const video = await probeVideo(videoPath, signal);
  const runModel = await loadGuideModel();
  const fps = clampValue(Math.round(video.fps), MIN_TRACKING_FPS, MAX_TRACKING_FPS);
  const frameCount = Math.ceil((video.durationMs * fps) / 1000);
  const timeoutMs = BASE_TIMEOUT_MS + frameCount * TIMEOUT_PER_FRAME_MS;

  const tracker = createTracker(INPUT_WIDTHS.heavy);
  const frames: PoseFrame[] = [];
  // Every search crop is tried on the first frame and right after a loss; an empty scene gets one per frame.
  let maxSearchCount = SEARCH_CROP_COUNT;
  for await (const frame of decodeFrames(
    videoPath,
    { ...getDecodedSize(video), fps },
    { timeoutMs, signal },
  )) {
    // Buffered frames arrive without any I/O, which would starve timers and signal handlers.
    await setImmediate();
    signal?.throwIfAborted();
    const tMs = Math.round((frames.length * 1000) / fps);
    let pose: Pose | null = null;
    for (let searchCount = 0; !pose && searchCount < maxSearchCount; searchCount++) {
      pose = await trackFrame(tracker, runModel, frame, tMs);
    }
    maxSearchCount = pose ? SEARCH_CROP_COUNT : 1;
    frames.push({ tMs, pts: toStoredPose(pose) });
    onProgress?.(Math.min(1, frames.length / frameCount));
  }
  return { fps, joints: JOINT_NAMES, width: video.width, height: video.height, frames };
}
