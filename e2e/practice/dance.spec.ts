import { expect, test } from '../support/fixtures';
import {
  CHAPTER_MS,
  chooseSpeed,
  getButton,
  getPracticePath,
  getProVideo,
  readProgress,
  readSessions,
  startWatching,
  waitForPlayback,
  waitForResults,
} from '../support/practice';
import { enableReplay, steerReplay } from '../support/replay';
import { FREE_ROUTINE } from '../support/samples';
import { findAccessibilityViolations } from '../support/screenChecks';

test('acceptance 6: a run with only the upper body in frame gets no score', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  const { user } = await signInAsNewLearner();
  await enableReplay(page, { placement: 'upperBody' });
  await page.goto(getPracticePath('match'));
  await chooseSpeed(page, 1);
  await expect(page.getByText('Step back', { exact: true })).toBeVisible();
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Start anyway').click();

  const results = await waitForResults(page);
  await expect(results.getByText('Step back so your whole body is in view')).toBeVisible();
  await expect(results.getByTestId('score')).toBeHidden();
  await expect.poll(() => readProgress(server, user)).toMatchObject([{ stage: 'matched', bestScore: 0 }]);
});

test('acceptance 7: a tap shows the pro on the full screen, and a second tap the phantom', async ({
  page,
  viewport,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  await enableReplay(page);
  await page.goto(getPracticePath('match'));
  await chooseSpeed(page, 0.25);
  await waitForPlayback(page);
  const pro = page.getByTestId('pro-video');
  const insetBox = await pro.boundingBox();
  expect(insetBox.width).toBeLessThan(viewport.width / 3);

  await page.mouse.click(viewport.width / 2, viewport.height / 2);
  await expect.poll(() => pro.boundingBox()).toEqual({ x: 0, y: 0, ...viewport });

  await page.mouse.click(viewport.width / 2, viewport.height / 2);
  await expect.poll(() => pro.boundingBox()).toEqual(insetBox);
  await expect(page.getByTestId('phantom').locator('canvas')).toBeVisible();
  await expect(getProVideo(page)).toHaveJSProperty('paused', false);
});

test('acceptance 8: a run scoring 72 at 0.75× unlocks 0.9× and sets the best score', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  const { user } = await signInAsNewLearner();
  await enableReplay(page, { score: 72, placement: 'absent' });
  await page.goto(getPracticePath('move'));
  await page.getByRole('tab', { name: '0.75×' }).click();
  await steerReplay(page, { placement: 'inFrame' });

  const results = await waitForResults(page);

  await expect(results.getByTestId('score')).toHaveText('72');
  await expect(results.getByTestId('best')).toHaveText('72');
  await expect(results.getByText('0.9× unlocked')).toBeVisible();
  await expect(results.getByTestId('calories')).toBeHidden();
  await expect.poll(() => readProgress(server, user)).toMatchObject([{ bestScore: 72, highestTempo: 0.75 }]);
  expect(await findAccessibilityViolations(page)).toEqual([]);
  await getButton(page, 'Next: 0.9×').click();
  await expect(getProVideo(page)).toHaveJSProperty('playbackRate', 0.9);
});

test('acceptance 10: 12 minutes at 70 kg and a MET value of 5 show 70 kcal', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  expect(FREE_ROUTINE.metValue).toBe(5);
  const { user } = await signInAsNewLearner({ weightKg: 70 });
  await enableReplay(page);
  await startWatching(page);
  // Two viewings and one Match run are at 0.5×; viewings at 0.25× fill the rest of the 12 minutes.
  const halfSpeedRunCount = 3;
  const slowViewingCount = (12 * 60_000 - (halfSpeedRunCount * CHAPTER_MS) / 0.5) / (CHAPTER_MS / 0.25);

  /** Practice takes its time from the video's clock, so that is the clock to fast-forward. */
  async function fastForwardViewing() {
    await getProVideo(page).evaluate(async (video) => {
      video.playbackRate = 16;
      while (!video.paused || video.seeking || video.currentTime > 0)
        await new Promise(requestAnimationFrame);
    });
  }

  await fastForwardViewing();
  await chooseSpeed(page, 0.25);
  for (let viewing = 0; viewing < slowViewingCount; viewing++) {
    await getButton(page, 'Play').click();
    await fastForwardViewing();
  }
  await chooseSpeed(page, 0.5);
  await getButton(page, 'Play').click();
  await fastForwardViewing();
  await getProVideo(page).evaluate((video) => (video.playbackRate = 2));
  await getButton(page, 'Next: Match').click();

  const results = await waitForResults(page);
  await expect(results.getByTestId('minutes')).toHaveText('12');
  await expect(results.getByTestId('calories')).toHaveText('70');
  const readStoredCalories = async () =>
    (await readSessions(server, user)).reduce((sum, { caloriesKcal }) => sum + caloriesKcal, 0);
  await expect.poll(readStoredCalories).toBeCloseTo(70);
});
