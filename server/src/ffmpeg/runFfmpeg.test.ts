import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { skipWithoutFfmpeg } from '../../tests/support/ffmpeg';
import { probeVideo } from './probeVideo';
import { runFfmpeg } from './runFfmpeg';

const OPTIONS = { timeoutMs: 60_000 };
const TEST_PATTERN = ['-f', 'lavfi', '-i', 'testsrc=size=64x48:rate=10'];
const ENDLESS_RUN = ['-re', ...TEST_PATTERN, '-f', 'null', '-'];

const directory = mkdtempSync(path.join(tmpdir(), 'glowstep-ffmpeg-'));
afterAll(() => rmSync(directory, { recursive: true }));

async function writeVideo(fileName, ...outputArguments) {
  const filePath = path.join(directory, fileName);
  await runFfmpeg([...TEST_PATTERN, '-t', '1', ...outputArguments, filePath], OPTIONS);
  return filePath;
}

test('says that ffmpeg is missing', async () => {
  vi.stubEnv('PATH', directory);
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(runFfmpeg([], OPTIONS)).rejects.toMatchObject({ reason: 'missing' });
});

describe('with ffmpeg', () => {
  beforeEach(skipWithoutFfmpeg);

  test('ends a run at timeoutMs', async () => {
    await expect(runFfmpeg(ENDLESS_RUN, { timeoutMs: 100 })).rejects.toMatchObject({ reason: 'timeout' });
  });

  test("an aborted run rejects with the signal's reason", async () => {
    const controller = new AbortController();
    const run = runFfmpeg(ENDLESS_RUN, { ...OPTIONS, signal: controller.signal });
    controller.abort(new Error('cancelled'));
    await expect(run).rejects.toThrow('cancelled');
  });

  test('refuses a playlist that names another file', async () => {
    await writeVideo('other.mp4');
    const playlistPath = path.join(directory, 'playlist.mp4');
    writeFileSync(playlistPath, 'ffconcat version 1.0\nfile other.mp4\n');
    await expect(probeVideo(playlistPath)).rejects.toThrow('not on whitelist');
  });

  test('probeVideo measures a duration that the file does not state', async () => {
    expect(await probeVideo(await writeVideo('live.mkv', '-live', '1'))).toMatchObject({
      durationMs: 1000,
      fps: 10,
    });
  });

  test('probeVideo gives the size in square pixels', async () => {
    expect(await probeVideo(await writeVideo('anamorphic.mp4', '-vf', 'setsar=2'))).toMatchObject({
      width: 128,
      height: 48,
    });
  });
});
