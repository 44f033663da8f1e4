import { buildSession } from '../server/tests/support/practice';
import { expect, test } from './support/fixtures';
import { disconnectApi, getRoutineCard, listCachedUrls } from './support/offline';
import { FREE_ROUTINE } from './support/samples';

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
  await expect.poll(() => listCachedUrls(page)).toContainEqual(expect.stringMatching(/\.mp4$/));

  await page.goto('/profile');
  const storageRow = page.getByRole('button', { name: 'Offline chapters' });
  await expect(storageRow).toContainText(/[1-9][\d.]* MB/);
  await storageRow.click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();

  await expect(storageRow).not.toContainText(/[1-9]/);
  expect(await listCachedUrls(page)).toEqual([]);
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

function setVisibility(page, state: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

const SYNC_TRIGGERS = {
  start: (page) => page.reload(),
  async reconnect(page) {
    await page.context().setOffline(true);
    await expect(page.getByText("You're offline")).toBeVisible();
    await page.context().setOffline(false);
  },
  async foreground(page) {
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
  },
};

for (const [triggerName, triggerSync] of Object.entries(SYNC_TRIGGERS)) {
  test(`a session that a closed tab left behind syncs on ${triggerName}`, async ({
    page,
    server,
    signInAsNewLearner,
  }) => {
    const { user } = await signInAsNewLearner();
    await page.goto('/progress');
    await expect(page.getByText('No sessions yet')).toBeVisible();
    const [chapter] = FREE_ROUTINE.chapters;
    const titles = { routineTitle: FREE_ROUTINE.title, chapterTitle: chapter.title };
    const session = { ...buildSession(chapter.id), ...titles, routineId: FREE_ROUTINE.id };
    const text = JSON.stringify({ version: 1, value: { type: 'saveSession', session } });
    await page.evaluate(
      (entry) => localStorage.setItem(...entry),
      [`glowstep.account.${user.id}.queue.1`, text],
    );

    await triggerSync(page);

    await expect
      .poll(() => server.query('SELECT id FROM sessions WHERE user_id = $1', [user.id]))
      .toEqual([{ id: session.id }]);
  });
}
