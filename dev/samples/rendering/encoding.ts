import { execFile } from 'node:child_process';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { SAMPLE_RATE } from '../music/synthesizer';
import { VIDEO_FPS, VIDEO_SIZE } from './videoFormat';

const CONSTANT_RATE_FACTOR = 31;
/** Frequent keyframes keep seeking and looping quick. */
const KEYFRAME_INTERVAL = VIDEO_FPS / 2;

async function pipeToFfmpeg(input: Iterable<Uint8Array>, args: string[]): Promise<void> {
  const completion = promisify(execFile)('ffmpeg', ['-loglevel', 'error', '-y', ...args]);
  const results = await Promise.allSettled([completion, pipeline(input, completion.child.stdin as Writable)]);
  // ffmpeg's own error comes first: it explains the broken pipe that follows from it.
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

export function encodeSilentVideo(rgbaFrames: Iterable<Uint8Array>, outputPath: string): Promise<void> {
  return pipeToFfmpeg(rgbaFrames, [
    ...['-f', 'rawvideo', '-pixel_format', 'rgba', '-framerate', `${VIDEO_FPS}`],
    ...['-video_size', `${VIDEO_SIZE.width}x${VIDEO_SIZE.height}`, '-i', 'pipe:0'],
    ...['-vf', 'scale=out_color_matrix=bt709:out_range=tv,format=yuv420p'],
    ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv'],
    ...['-c:v', 'libx264', '-preset', 'faster', '-tune', 'animation', '-level', '3.1', '-threads', '1'],
    ...['-crf', `${CONSTANT_RATE_FACTOR}`, '-g', `${KEYFRAME_INTERVAL}`],
    outputPath,
  ]);
}

/** Joins silent videos from the directory of `outputPath` without re-encoding them, and adds their music. */
export async function muxClips(
  clips: { videoPath: string; music: Float32Array }[],
  outputPath: string,
): Promise<void> {
  const listPath = `${outputPath}.txt`;
  await writeFile(
    listPath,
    clips.map(({ videoPath }) => `file ${path.basename(videoPath)}\n`),
  );
  const audioChunks = clips.map(({ music }) => new Uint8Array(music.buffer));
  await pipeToFfmpeg(audioChunks, [
    ...['-f', 'concat', '-i', listPath],
    ...['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '1', '-i', 'pipe:0'],
    ...['-c:v', 'copy', '-movflags', '+faststart'],
    // Noise substitution makes drum hits overshoot and clip.
    ...['-c:a', 'aac', '-b:a', '56k', '-aac_pns', '0'],
    outputPath,
  ]);
  await rm(listPath);
}
