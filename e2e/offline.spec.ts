import { expect, test } from './support/fixtures';
import { FREE_ROUTINE } from './support/samples';

const API_PATTERN = '**/api/**';

/** The dev app has no service worker, so its files stay reachable, as a phone's own package does. */
const disconnectApi = (context) => context.route(API_PATTERN, (route) => route.abort('internetdisconnected'));

const getRoutineCard = (page) => page.getByRole('button', { name: FREE_ROUTINE.title }).first();

async function expectCoverToLoad(page) {
  const cover = getRoutineCard(page).locator('img');
  await expect.poll(() => cover.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test('the catalogue and its covers show offline after a restart', async ({
  page,
  context,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  await page.goto('/explore');
  await expectCoverToLoad(page);

  await disconnectApi(context);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await expectCoverToLoad(page);
});

test('Profile shows the space that stored media takes, and clears it', async ({
  page,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  await page.goto(`/routines/${FREE_ROUTINE.id}`);
  const listStoredUrls = () =>
    page.evaluate(async () => (await (await caches.open('glowstep-media-v1')).keys()).map(({ url }) => url));
  await expect.poll(listStoredUrls).toContainEqual(expect.stringMatching(/\.mp4$/));

  await page.goto('/profile');
  const storageRow = page.getByRole('button', { name: 'Offline chapters' });
  await expect(storageRow).toContainText(/[1-9][\d.]* MB/);
  await storageRow.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();

  await expect(storageRow).not.toContainText(/[1-9]/);
  expect(await listStoredUrls()).toEqual([]);
});

test('signing out in one tab signs the other out', async ({ page, context, signInAsNewLearner }) => {
  await signInAsNewLearner();
  await page.goto('/explore');
  await expect(getRoutineCard(page)).toBeVisible();

  const otherTab = await context.newPage();
  await otherTab.goto('/profile');
  await otherTab.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});
