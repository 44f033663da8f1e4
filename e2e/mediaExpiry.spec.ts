import { expect, test } from './support/fixtures';
import {
  chooseSpeed,
  getButton,
  getProVideo,
  readVideo,
  startWatching,
  waitForPlayback,
} from './support/practice';
import { FREE_ROUTINE } from './support/samples';

test.use({ limits: { mediaUrlLifetimeSec: 5 } });

test.beforeEach(({ signInAsNewLearner }) => signInAsNewLearner());

/** Resolves once the URL of the next video that the page requests is refused by the server. */
async function waitForVideoUrlExpiry(page) {
  const url = (await page.waitForRequest(/\.mp4\?/)).url();
  await expect.poll(async () => (await page.request.head(url)).status()).toBe(403);
}

test('play resumes at the same position and speed after the signed URL expires in a pause', async ({
  page,
}) => {
  const expiry = waitForVideoUrlExpiry(page);
  await startWatching(page);
  await chooseSpeed(page, 0.25);
  await expect.poll(async () => (await readVideo(page)).positionMs).toBeGreaterThan(1000);
  await getButton(page, 'Pause').click();
  const { positionMs } = await readVideo(page);
  await expiry;

  await getButton(page, 'Play').click();

  expect((await readVideo(page)).positionMs).toBeGreaterThanOrEqual(positionMs);
  await expect.poll(async () => (await readVideo(page)).positionMs).toBeGreaterThan(positionMs + 250);
  await expect(getProVideo(page)).toHaveJSProperty('playbackRate', 0.25);
});

test('a chapter whose cached URL has expired is downloaded with a fresh one', async ({ page }) => {
  // With the clock stopped, the cached routine never goes stale, so only the refusal can renew its URLs.
  await page.clock.setFixedTime(Date.now());
  const expiry = waitForVideoUrlExpiry(page);
  await page.goto(`/routines/${FREE_ROUTINE.id}`);
  await expiry;

  const refusal = page.waitForResponse((response) => response.status() === 403);
  await page.getByRole('button', { name: FREE_ROUTINE.chapters[1].title }).click();

  await refusal;
  await waitForPlayback(page);
});
