import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { buildStandingTrack } from '../../../core/tests/support/standingTrack';

const FRAME_MS = 100;
const BIT_COUNT = 9;
const FRAME_INDEX_SCALE = 10_000;

/** Runs an ffmpeg or ffprobe `command`, which is split at spaces, followed by `args`, which are not. */
export async function runTool(command: string, ...args: string[]): Promise<Buffer> {
  const [executable, ...commandArguments] = command.split(' ');
  const options = { encoding: 'buffer', maxBuffer: Infinity } as const;
  return (await promisify(execFile)(executable, ['-v', 'error', ...commandArguments, ...args], options))
    .stdout;
}

/** The content of the file that ffmpeg writes with `options`. `remuxOptions` apply in a second pass. */
export async function generateVideo(
  options: string,
  extension = 'mp4',
  remuxOptions?: string,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'glowstep-video-'));
  const [encodedPath, remuxedPath] = ['encoded', 'remuxed'].map((name) =>
    path.join(directory, `${name}.${extension}`),
  );
  try {
    await runTool(`ffmpeg ${options}`, encodedPath);
    if (remuxOptions)
      await runTool('ffmpeg -i', encodedPath, '-c', 'copy', ...remuxOptions.split(' '), remuxedPath);
    return await readFile(remuxOptions ? remuxedPath : encodedPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** 10 fps, with each frame's index drawn as binary stripes, and a kick at 120 bpm from 1 s on. */
export function generateNumberedVideo(
  durationSec: number,
  { size = '36x64', hasAudio = true } = {},
): Promise<Buffer> {
  const picture = `color=size=${size}:rate=10,geq=lum='16+219*mod(floor(N/pow(2,floor(X*${BIT_COUNT}/W))),2)':cb=128:cr=128`;
  const kicks = "aevalsrc='gte(t,1)*sin(2*PI*80*t)*exp(-25*mod(t,0.5))':sample_rate=16000";
  return generateVideo(
    `-f lavfi -i ${picture}${hasAudio ? ` -f lavfi -i ${kicks}` : ''} -t ${durationSec} -qp 0`,
  );
}

/** The index, in its numbered video, of each frame of a video that was cut from such videos. */
export async function readFrameIndexes(videoPath: string): Promise<number[]> {
  const filter = `crop=iw:8,scale=${BIT_COUNT}:1:flags=area,format=gray`;
  const stripes = await runTool('ffmpeg -i', videoPath, ...`-vf ${filter} -f rawvideo -`.split(' '));
  return Array.from({ length: stripes.length / BIT_COUNT }, (_, frame) =>
    stripes
      .subarray(frame * BIT_COUNT, (frame + 1) * BIT_COUNT)
      .reduce((sum, luma, bit) => sum + (luma > 127 ? 2 ** bit : 0), 0),
  );
}

/** The track of a numbered video, without a size: each frame's index is written into the nose's confidence. */
export function buildNumberedTrack(durationMs: number) {
  const { width, height, ...track } = buildStandingTrack(durationMs, 10, (pose, tMs) => {
    pose[0][2] = 1 - tMs / FRAME_MS / FRAME_INDEX_SCALE;
  });
  return track;
}

export function readPoseIndexes({ frames }): number[] {
  return frames.map(({ pts }) => Math.round((1 - pts[0][2]) * FRAME_INDEX_SCALE));
}
