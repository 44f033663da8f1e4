import { getRoutineCard, listCachedUrls } from './support/offline';
import { getPracticePath, RUN_TIMEOUT, startWatching } from './support/practice';
import { expect, test } from './support/production';

const MATCH_FILES = [/canvaskit\.wasm$/, /litert.*\.wasm$/, /pose_full\.tflite$/];

test.use({ permissions: ['camera'] });

test.beforeEach(({ signInAsNewLearner }) => signInAsNewLearner());

async function openHomeUnderServiceWorker(page) {
  await page.goto('/');
  await expect(getRoutineCard(page)).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, RUN_TIMEOUT);
}

async function waitForMatchFiles(page) {
  const expectedUrls = expect.arrayContaining(MATCH_FILES.map((pattern) => expect.stringMatching(pattern)));
  await expect.poll(() => listCachedUrls(page), RUN_TIMEOUT).toEqual(expectedUrls);
}

/** Also empties the HTTP cache, so that only the service worker can answer. */
async function disconnectBrowser(page) {
  await page.context().setOffline(true);
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await expect(page.evaluate(() => fetch('/runtime/uncached.wasm'))).rejects.toThrow('Failed to fetch');
}

/** The synthetic camera shows nobody, and only a running model can tell that. */
async function expectMatchToTrack(page) {
  await page.goto(getPracticePath('match'));
  await expect(page.getByText('Step in')).toBeVisible(RUN_TIMEOUT);
  await expect(page.getByTestId('phantom').locator('canvas')).toBeAttached();
}

test('the production build reloads offline', async ({ page }) => {
  await openHomeUnderServiceWorker(page);
  await disconnectBrowser(page);
  await page.reload();
  await expect(getRoutineCard(page)).toBeVisible();
});

test('no model or wasm is stored before a chapter is opened', async ({ page }) => {
  await openHomeUnderServiceWorker(page);
  expect((await listCachedUrls(page)).filter((url) => /\.(wasm|tflite)/.test(url))).toEqual([]);
});

test('Match runs offline in the production build after a chapter was only watched', async ({ page }) => {
  await openHomeUnderServiceWorker(page);
  await startWatching(page);
  await waitForMatchFiles(page);

  await disconnectBrowser(page);

  await expectMatchToTrack(page);
});

test('Match runs offline when the chapter was watched before the service worker was installed', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
    const permission = new Promise((resolve) => (window.allowRegistration = resolve));
    navigator.serviceWorker.register = (url) => permission.then(() => register(url));
  });
  await Promise.all([page.waitForResponse(/canvaskit\.wasm$/), startWatching(page)]);
  await page.evaluate(() => window.allowRegistration());
  await waitForMatchFiles(page);

  await disconnectBrowser(page);

  await expectMatchToTrack(page);
});
