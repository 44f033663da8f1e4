import { countOpenCameras, installDancerCamera } from '../support/dancerCamera';
import { expect, test } from '../support/fixtures';
import {
  getButton,
  getPracticePath,
  getProVideo,
  RUN_TIMEOUT,
  startWatching,
  waitForPlayback,
} from '../support/practice';
import { LOCKED_ROUTINE } from '../support/samples';

test.beforeEach(({ signInAsNewLearner }) => signInAsNewLearner());

test('acceptance 5: without camera permission, Match explains and Watch still works', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await startWatching(page);

  await getButton(page, 'Next: Match').click();

  await expect(page.getByText('The phantom needs your camera')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await page.getByRole('tab', { name: 'Watch' }).click();
  await waitForPlayback(page);
});

test('a permission granted in the settings is noticed', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto(getPracticePath('move'));
  await getButton(page, 'Open settings').click();
  await expect(page.getByText('Allow the camera in your browser')).toBeVisible();

  await context.grantPermissions(['camera']);

  await expect(page.getByText('Step in')).toBeVisible(RUN_TIMEOUT);
});

for (const [urlPattern, title] of [
  ['**/runtime/*.tflite', "Motion tracking didn't load"],
  ['**/runtime/canvaskit.wasm', "The phantom didn't load"],
]) {
  test(`“${title}” offers a Retry that works`, async ({ page, context }) => {
    await context.grantPermissions(['camera']);
    await context.route(urlPattern, (route) => route.abort());
    await page.goto(getPracticePath('match'));
    await expect(page.getByText(title)).toBeVisible(RUN_TIMEOUT);

    await context.unroute(urlPattern);
    await getButton(page, 'Retry').click();

    await expect(page.getByText('Step in')).toBeVisible(RUN_TIMEOUT);
  });
}

test('a camera that is in use offers a Retry that works', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await startWatching(page);
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Device in use', 'NotReadableError'));
  });
  await getButton(page, 'Next: Match').click();
  await expect(page.getByText("The camera didn't start")).toBeVisible();

  await page.evaluate(() => delete navigator.mediaDevices.getUserMedia);
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Step in')).toBeVisible(RUN_TIMEOUT);
});

test('a video that fails offers a Retry that works', async ({ page }) => {
  await startWatching(page);
  await getProVideo(page).evaluate((video) => (video.src = URL.createObjectURL(new Blob(['not a video']))));
  await expect(page.getByText("The video didn't load")).toBeVisible();

  await getButton(page, 'Retry').click();
  await getButton(page, 'Play').click();

  await waitForPlayback(page);
});

test('leaving the app or the screen pauses and releases the camera', async ({ page }) => {
  const setVisibility = (value) =>
    page.evaluate((visibilityState) => {
      Object.defineProperty(document, 'visibilityState', { configurable: true, value: visibilityState });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await installDancerCamera(page);
  await startWatching(page);
  await getButton(page, 'Next: Match').click();
  await expect(page.getByRole('timer')).toBeVisible(RUN_TIMEOUT);
  await waitForPlayback(page);

  await setVisibility('hidden');
  await expect(getProVideo(page)).toHaveJSProperty('paused', true);
  await expect.poll(() => countOpenCameras(page)).toBe(0);

  await setVisibility('visible');
  await expect.poll(() => countOpenCameras(page)).toBe(1);

  await getButton(page, 'Close').click();
  await expect.poll(() => countOpenCameras(page)).toBe(0);
});

test('the address of a locked chapter leads to the Paywall', async ({ page }) => {
  await page.goto(`/routines/${LOCKED_ROUTINE.id}/chapters/${LOCKED_ROUTINE.chapters[0].id}/watch`);
  await expect(page).toHaveURL('/subscribe');
  await expect(page.locator('video')).toHaveCount(0);
});
