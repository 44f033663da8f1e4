import { TEST_LOGINS } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { disconnectApi } from './support/offline';
import {
  FIRST_CHAPTER,
  getButton,
  getPracticePath,
  getProVideo,
  RUN_TIMEOUT,
  SECOND_CHAPTER,
  startWatching,
  waitForPlayback,
  waitForResults,
} from './support/practice';
import { enableReplay } from './support/replay';
import { FREE_ROUTINE, LOCKED_ROUTINE } from './support/samples';

test.use({ permissions: ['camera'] });

async function openWatch(page) {
  await page.goto(getPracticePath('watch'));
  await waitForPlayback(page);
}

async function finishWatchingAndOpenProgress(page) {
  await expect(getProVideo(page)).toHaveJSProperty('paused', true, RUN_TIMEOUT);
  await getButton(page, 'Close').click();
  await page.getByRole('tab', { name: 'Progress' }).click();
}

test('acceptance 9: a Watch session finished offline appears in history, and syncs after reconnecting', async ({
  page,
  context,
  server,
  signInAsNewLearner,
}) => {
  const { user } = await signInAsNewLearner();
  const listSessions = () => server.query('SELECT mode FROM sessions WHERE user_id = $1', [user.id]);
  await openWatch(page);
  await context.setOffline(true);

  await finishWatchingAndOpenProgress(page);
  await expect(page.getByText(/Watch .* Waiting to sync/)).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Waiting to sync')).toBeHidden();
  await expect(page.getByRole('button', { name: `Delete session: ${FIRST_CHAPTER.title}` })).toBeVisible();
  expect(await listSessions()).toEqual([{ mode: 'watch' }]);
});

test('with history off, practice queues progress but no session', async ({
  page,
  context,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner({ saveHistory: false });
  await openWatch(page);
  await context.setOffline(true);

  await finishWatchingAndOpenProgress(page);

  await expect(page.getByText('No sessions yet')).toBeVisible();
  const storedText = await page.evaluate(() => Object.values(localStorage).join());
  expect(storedText).toContain('"stage":"watched"');
  expect(storedText).not.toContain('durationSec');
});

test('a chapter that was only watched is scored in Move after an offline restart', async ({
  page,
  context,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  await enableReplay(page);
  await openWatch(page);

  await disconnectApi(context);
  await page.goto(getPracticePath('move'));

  await expect((await waitForResults(page)).getByLabel(/^Match score: \d+/)).toBeVisible();
});

test('an unviewed chapter asks for a connection, and loads once there is one', async ({
  page,
  context,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  await page.goto(`/routines/${FREE_ROUTINE.id}`);
  await expect(page.getByText(SECOND_CHAPTER.title)).toBeVisible();

  await disconnectApi(context);
  await page.goto(`/routines/${FREE_ROUTINE.id}/chapters/${SECOND_CHAPTER.id}/watch`);
  await expect(page.getByText('Connect to load this chapter')).toBeVisible();

  await context.unrouteAll();
  await waitForPlayback(page);
});

test('the URL of a stored paid chapter opens the Paywall after 72 h offline', async ({
  page,
  context,
  signInAs,
}) => {
  await signInAs(TEST_LOGINS.subscriber.email);
  await page.goto(`/routines/${LOCKED_ROUTINE.id}/chapters/${LOCKED_ROUTINE.chapters[0].id}/watch`);
  await waitForPlayback(page);

  await disconnectApi(context);
  await page.clock.setSystemTime(Date.now() + 72 * 3_600_000);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Unlock every routine' })).toBeVisible();
  await expect(getProVideo(page)).toHaveCount(0);
});

test('a chapter that does not fit on the device says so', async ({
  page,
  context,
  baseURL,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 10_000 });

  await page.goto(getPracticePath('watch'));

  await expect(page.getByText('This device is out of space')).toBeVisible();
});

test('a video is downloaded once, however often its chapter is opened', async ({
  page,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await startWatching(page);
  await openWatch(page);

  const videoPath = requestedPaths.find((path) => path.endsWith('.mp4'));
  expect(requestedPaths.filter((path) => path === videoPath)).toHaveLength(1);
});
