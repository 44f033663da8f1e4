import { LENGTH_TOLERANCE_MS, MAX_VIDEO_MS, MIN_CHAPTER_MS } from '@glowstep/core/studio/limits';
import { FfmpegError } from '../ffmpeg/FfmpegError';
import { probeVideo } from '../ffmpeg/probeVideo';
import { runFfmpeg } from '../ffmpeg/runFfmpeg';
import { createRefusal } from '../studio/refusal';

/** Not cached, so that installing ffmpeg needs no restart. */
export async function isFfmpegAvailable(): Promise<boolean> {
  try {
    await runFfmpeg(['-version'], { timeoutMs: 30_000 });
    return true;
  } catch (error) {
    if (error instanceof FfmpegError && error.reason === 'missing') return false;
    throw error;
  }
}

export async function assertFfmpegAvailable(): Promise<void> {
  if (!(await isFfmpegAvailable())) throw createRefusal({ code: 'ffmpegMissing' });
}

/** Refuses a file that is not a video, or whose duration is outside the limits, without decoding it. */
export async function assertUsableVideo(filePath: string): Promise<void> {
  const { durationMs } = await probeVideo(filePath).catch((error: unknown) => {
    if (!(error instanceof FfmpegError)) throw error;
    throw createRefusal({ code: error.reason === 'missing' ? 'ffmpegMissing' : 'unreadableVideo' });
  });
  if (durationMs > MAX_VIDEO_MS + LENGTH_TOLERANCE_MS) {
    throw createRefusal({ code: 'videoTooLong', durationMs, limitMs: MAX_VIDEO_MS });
  }
  if (durationMs < MIN_CHAPTER_MS)
    throw createRefusal({ code: 'videoTooShort', durationMs, limitMs: MIN_CHAPTER_MS });
}
