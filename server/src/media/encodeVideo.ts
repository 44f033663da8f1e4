import path from 'node:path';
import { LENGTH_TOLERANCE_MS } from '@glowstep/core/studio/limits';
import { FfmpegError } from '../ffmpeg/FfmpegError';
import { probeVideo } from '../ffmpeg/probeVideo';
import { streamFfmpeg } from '../ffmpeg/runFfmpeg';
import { createMedia } from './mediaFiles';

export interface ProgressOptions {
  /** Called with the fraction done, 0–1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Options of ffmpeg's `scale` filter that convert to the colours which the output is tagged with. */
export const BT709_SCALE_OPTIONS = 'out_color_matrix=bt709:out_range=tv';
export const AUDIO_FORMAT_FILTER = 'aformat=sample_rates=48000:channel_layouts=stereo';

const KEYFRAMES_PER_SECOND = 2;
const BASE_TIMEOUT_MS = 120_000;
const TIMEOUT_TO_DURATION_RATIO = 30;

function getOutputArguments(fps: number, filePath: string): string[] {
  return [
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '21', '-maxrate', '5M', '-bufsize', '10M'],
    ...['-g', String(Math.floor(fps / KEYFRAMES_PER_SECOND)), '-r', String(fps), '-pix_fmt', 'yuv420p'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
    ...['-c:a', 'aac', '-b:a', '160k'],
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-fflags', '+bitexact', '-movflags', '+faststart'],
    ...['-progress', 'pipe:1', `file:${path.resolve(filePath)}`],
  ];
}

/** Encodes the streams that `inputArguments` select as an MP4 without metadata, and returns its media id. */
export function encodeVideo(
  mediaDirectory: string,
  inputArguments: string[],
  { durationMs, fps }: { durationMs: number; fps: number },
  { onProgress, signal }: ProgressOptions,
): Promise<string> {
  const timeoutMs = BASE_TIMEOUT_MS + TIMEOUT_TO_DURATION_RATIO * durationMs;
  return createMedia(mediaDirectory, 'mp4', async (filePath) => {
    const args = [...inputArguments, ...getOutputArguments(fps, filePath)];
    for await (const report of streamFfmpeg(args, { timeoutMs, signal })) {
      const encodedMicroseconds = /out_time_us=(\d+)/.exec(report.toString())?.[1];
      if (encodedMicroseconds) onProgress?.(Math.min(1, Number(encodedMicroseconds) / 1000 / durationMs));
    }
    // ffmpeg exits with status 0 after a truncated input, and after failing to finish the file.
    const output = await probeVideo(filePath, signal);
    if (output.durationMs < durationMs - LENGTH_TOLERANCE_MS) {
      throw new FfmpegError('failed', `ffmpeg encoded ${output.durationMs} ms of ${durationMs} ms.`);
    }
  });
}
