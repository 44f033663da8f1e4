import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { getInputArguments, runFfmpeg } from '@glowstep/server/ffmpeg/runFfmpeg';
import { trackVideo } from '@glowstep/server/pose/trackVideo';
import { skipWithoutFfmpeg } from '../../../server/tests/support/ffmpeg';
import { getSamplePath, readSampleRoutines, readSampleTrack } from '../../samples/manifest';
import { scorePoses } from './scene';

/** The first five 16.16 fixed-point numbers of a track header's matrix, for a quarter turn clockwise. */
const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0];
const MATRIX_OFFSET = 44;

const [chapter] = readSampleRoutines()[0].chapters;
const exactTrack = readSampleTrack(chapter);
const videoPath = path.join(mkdtempSync(path.join(tmpdir(), 'glowstep-track-')), 'clip.mp4');

beforeEach(skipWithoutFfmpeg);
afterAll(() => rmSync(path.dirname(videoPath), { recursive: true }));

/** Writes the first 0.6 s of the sample chapter through `filter`, keeping each frame's own time. */
async function writeClip(filter) {
  const input = getInputArguments(getSamplePath(chapter.videoFile));
  await runFfmpeg([...input, '-t', '0.6', '-an', '-vf', filter, '-fps_mode', 'vfr', videoPath], {
    timeoutMs: 60_000,
  });
}

/** Edits the file itself, because ffmpeg's option for this differs between its versions. */
function markClipAsRotated() {
  const bytes = readFileSync(videoPath);
  const matrixStart = bytes.lastIndexOf('tkhd') + MATRIX_OFFSET;
  QUARTER_TURN_MATRIX.forEach((value, index) => bytes.writeInt32BE(value, matrixStart + index * 4));
  writeFileSync(videoPath, bytes);
}

test('tracks a sideways, variable-rate phone video upright and in time, from its first frame', async () => {
  await writeClip("select='not(eq(mod(n,4),2))',transpose=cclock");
  markClipAsRotated();
  const track = await trackVideo(videoPath);

  const poses = track.frames.map(({ pts }) => pts);
  const exactPoses = exactTrack.frames.map(({ pts }) => pts);
  expect(track).toMatchObject({ fps: 30, width: exactTrack.width, height: exactTrack.height });
  expect(track.frames.at(-1).tMs).toBe(567);
  expect(scorePoses(poses.slice(0, 1), exactPoses, track)).toBeGreaterThanOrEqual(88);
  expect(scorePoses(poses, exactPoses, track)).toBeGreaterThanOrEqual(90);
});

test('frames without a dancer have confidence 0, at no less than 10 fps', async () => {
  await writeClip('fps=5,drawbox=color=gray:thickness=fill');
  const { fps, frames } = await trackVideo(videoPath);
  expect(fps).toBe(10);
  expect(frames.map(({ pts }) => Math.max(...pts.map(([, , confidence]) => confidence)))).toEqual([
    0, 0, 0, 0, 0, 0,
  ]);
});

test('stops when its signal aborts', async () => {
  await writeClip('null');
  const controller = new AbortController();
  const onProgress = () => controller.abort(new Error('cancelled'));
  await expect(trackVideo(videoPath, { signal: controller.signal, onProgress })).rejects.toThrow('cancelled');
});
