import { runFfmpeg } from '@glowstep/server/ffmpeg/runFfmpeg';
import { FFMPEG_SKIP_REASON, SHOULD_SKIP_FFMPEG_TESTS } from '../../server/tests/support/ffmpeg';
import { expect, test } from '../support/fixtures';
import {
  CHAPTER_MS,
  chooseSpeed,
  FIRST_CHAPTER,
  getButton,
  getProVideo,
  readVideo,
  SECOND_CHAPTER,
  startWatching,
  waitForPlayback,
} from '../support/practice';
import { enableReplay } from '../support/replay';
import { findAccessibilityViolations } from '../support/screenChecks';
import {
  createAudioProbe,
  findPitchShift,
  getPeakFrequency,
  measureJumps,
  measureRate,
} from './measurePlayback';

test.beforeEach(async ({ page, signInAsNewLearner }) => {
  await signInAsNewLearner();
  await enableReplay(page);
});

async function pauseAtStart(page) {
  await getButton(page, 'Pause').click();
  await getButton(page, 'Back 5 seconds').click({ clickCount: 2 });
  await expect(getProVideo(page)).toHaveJSProperty('currentTime', 0);
}

test('acceptance 3: the free routine plays at half speed with normal pitch', async ({ page }) => {
  await startWatching(page);
  const measureSpectrum = await createAudioProbe(page);
  async function measureOpening(tempo) {
    await pauseAtStart(page);
    await chooseSpeed(page, tempo);
    const [spectrum] = await Promise.all([measureSpectrum(1.5), getButton(page, 'Play').click()]);
    return spectrum;
  }

  const fullSpeedSpectrum = await measureOpening(1);
  const halfSpeedSpectrum = await measureOpening(0.5);

  expect(await measureRate(page)).toBeCloseTo(0.5, 1);
  expect(findPitchShift(fullSpeedSpectrum, halfSpeedSpectrum)).toBe(0);
});

test('acceptance 4: an A–B loop repeats 2–6 s until it is cleared', async ({ page }) => {
  await startWatching(page);
  await pauseAtStart(page);
  await chooseSpeed(page, 1);
  await getButton(page, 'A–B loop: set A').click();
  await getButton(page, 'A one beat later').click({ clickCount: 2000 / FIRST_CHAPTER.beatMs });
  await getButton(page, 'B one beat earlier').click({
    clickCount: (CHAPTER_MS - 6000) / FIRST_CHAPTER.beatMs,
  });
  await expect(page.getByText(/^[AB] .* s$/)).toHaveText(['A 2 s', 'B 6 s']);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Play').click();
  const jumps = await measureJumps(page, 2);
  expect(jumps.map(({ toSec }) => toSec)).toEqual([2, 2]);
  // A busy machine can only delay a jump, so the earliest one shows where B is.
  const earliestSec = Math.min(...jumps.map(({ fromSec }) => fromSec));
  expect(earliestSec).toBeGreaterThan(5.99);
  expect(earliestSec).toBeLessThan(6.25);

  await getButton(page, 'A–B loop: clear').click();
  await expect(getButton(page, 'Play')).toBeVisible();
  const playedUntilSec = await getProVideo(page).evaluate(({ played }) => played.end(played.length - 1));
  expect(playedUntilSec).toBeCloseTo(CHAPTER_MS / 1000, 0);
});

test('a 440 Hz tone stays at 440 Hz at every speed', async ({ page }) => {
  test.skip(SHOULD_SKIP_FFMPEG_TESTS, FFMPEG_SKIP_REASON);
  const toneArguments = '-f lavfi -i sine=440:d=8 -c:a aac -movflags empty_moov -f mp4 pipe:1'.split(' ');
  const tone = await runFfmpeg(toneArguments, { timeoutMs: 60_000 });
  await page.route('**/media/*.mp4*', (route) => route.fulfill({ body: tone, contentType: 'video/mp4' }));
  await startWatching(page);
  await page.getByRole('switch', { name: 'Repeat' }).click();
  const measureSpectrum = await createAudioProbe(page);

  for (const tempo of [0.25, 0.5, 0.75, 1]) {
    await chooseSpeed(page, tempo);
    expect(getPeakFrequency(await measureSpectrum(0.8 * tempo))).toBeCloseTo(440, -1);
  }
});

test('play resumes at the same position and speed after the media addresses have expired', async ({
  page,
}) => {
  await startWatching(page);
  await pauseAtStart(page);
  await chooseSpeed(page, 0.25);
  await page.keyboard.press('ArrowRight');
  await page.route('**/media/**', (route) => route.fulfill({ status: 403 }));

  await getButton(page, 'Play').click();

  expect((await readVideo(page)).positionMs).toBeGreaterThanOrEqual(1000);
  expect(await measureRate(page)).toBeCloseTo(0.25, 1);
});

test('space pauses and the arrows seek', async ({ page }) => {
  await startWatching(page);
  await chooseSpeed(page, 0.25);
  await page.keyboard.press('Space');
  await expect(getProVideo(page)).toHaveJSProperty('paused', true);
  await getButton(page, 'Back 5 seconds').click({ clickCount: 2 });

  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowLeft']) await page.keyboard.press(key);

  expect(await readVideo(page)).toEqual({ positionMs: 2000, isPaused: true });
});

test('a marker can be dragged to a time between two beats', async ({ page }) => {
  await startWatching(page);
  await pauseAtStart(page);
  await getButton(page, 'A–B loop: set A').click();
  const [startMarker, endMarker] = ['A', 'B'].map((letter) => page.getByRole('slider').getByText(letter));
  const [startBox, endBox] = [await startMarker.boundingBox(), await endMarker.boundingBox()];

  await startMarker.hover();
  await page.mouse.down();
  await page.mouse.move(
    startBox.x + startBox.width / 2 + ((endBox.x - startBox.x) * 3200) / CHAPTER_MS,
    startBox.y,
    { steps: 4 },
  );
  await page.mouse.up();

  await expect(page.getByText('A 3.2 s')).toBeVisible();
});

test('the speed outlasts a pause, a seek, the view and the chapter, and the markers do not', async ({
  page,
}) => {
  await startWatching(page);
  await chooseSpeed(page, 0.25);
  await pauseAtStart(page);
  await getButton(page, 'Next: Match').click();
  await getButton(page, 'Show the pro').click();
  await waitForPlayback(page);
  expect(await measureRate(page)).toBeCloseTo(0.25, 1);

  await getButton(page, 'Pause').click();
  await page.getByRole('tab', { name: 'Watch' }).click();
  await getButton(page, 'A–B loop: set A').click();
  await page.getByRole('button', { name: /^Chapter 1/ }).click();
  await page.getByRole('radio', { name: SECOND_CHAPTER.title }).click();
  await expect(page.getByRole('button', { name: /^Chapter 2/ })).toBeVisible();
  await waitForPlayback(page);

  expect(await measureRate(page)).toBeCloseTo(0.25, 1);
  await expect(page.getByRole('slider')).toHaveText('');
});
