import { spawnSync } from 'node:child_process';

export const FFMPEG_SKIP_REASON = 'ffmpeg is not installed';

/** Always false in CI, where a missing ffmpeg must fail the tests. */
export const SHOULD_SKIP_FFMPEG_TESTS = !process.env.CI && spawnSync('ffmpeg', ['-version']).status !== 0;

/**
 * In Vitest: `beforeEach(skipWithoutFfmpeg)`.
 * In Playwright: `test.skip(SHOULD_SKIP_FFMPEG_TESTS, FFMPEG_SKIP_REASON)`.
 */
export function skipWithoutFfmpeg({
  skip,
  task,
}: {
  skip(reason: string): void;
  task: { name: string };
}): void {
  if (!SHOULD_SKIP_FFMPEG_TESTS) return;
  // Vitest's default reporter does not print the reason for a skip.
  console.warn(`Skipped "${task.name}": ${FFMPEG_SKIP_REASON}.`);
  skip(FFMPEG_SKIP_REASON);
}
