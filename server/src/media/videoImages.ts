import path from 'node:path';
import { FILMSTRIP_FRAME_COUNT } from '@glowstep/core/contract/studioResponses';
import { FfmpegError } from '../ffmpeg/FfmpegError';
import { getInputArguments, runFfmpeg } from '../ffmpeg/runFfmpeg';
import type { VideoFile } from '../studio/types';
import { writeMedia } from './mediaFiles';

const IMAGE_TIMEOUT_MS = 300_000;
const FILMSTRIP_HEIGHT = 128;
/** JPEG has no colour tags: decoders assume full-range BT.601. */
const JPEG_SCALE_OPTIONS = 'out_color_matrix=bt601:out_range=pc';

async function saveImage(mediaDirectory: string, inputArguments: string[]): Promise<string> {
  const outputArguments = [
    '-frames:v',
    '1',
    '-pix_fmt',
    'yuvj420p',
    '-q:v',
    '3',
    '-bitexact',
    '-f',
    'mjpeg',
    'pipe:1',
  ];
  const image = await runFfmpeg([...inputArguments, ...outputArguments], { timeoutMs: IMAGE_TIMEOUT_MS });
  if (image.length === 0) throw new FfmpegError('failed', 'ffmpeg found no frame to save.');
  return writeMedia(mediaDirectory, 'jpg', image);
}

/** Saves the frame at `timeMs` as a JPEG, and returns its media id. */
export function saveFrame(mediaDirectory: string, videoMediaId: string, timeMs: number): Promise<string> {
  return saveImage(mediaDirectory, [
    ...['-ss', `${timeMs}ms`, ...getInputArguments(path.join(mediaDirectory, videoMediaId))],
    ...['-vf', `scale=${JPEG_SCALE_OPTIONS}`],
  ]);
}

/** Saves evenly spaced frames side by side as a JPEG, and returns its media id. Only keyframes are decoded. */
export function saveFilmstrip(mediaDirectory: string, { mediaId, durationMs }: VideoFile): Promise<string> {
  const filters = [
    `fps=${FILMSTRIP_FRAME_COUNT * 1000}/${durationMs}`,
    `scale=-2:${FILMSTRIP_HEIGHT}:${JPEG_SCALE_OPTIONS}`,
    `tpad=stop_mode=clone:stop=${FILMSTRIP_FRAME_COUNT}`,
    `tile=${FILMSTRIP_FRAME_COUNT}x1`,
  ];
  return saveImage(mediaDirectory, [
    ...['-skip_frame', 'nokey', ...getInputArguments(path.join(mediaDirectory, mediaId))],
    ...['-vf', filters.join(',')],
  ]);
}
