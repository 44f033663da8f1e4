import { startMemoryApi, type MemoryApi } from '../dev/memoryApi/startMemoryApi';
import { exportDevApp } from '../dev/server/devApp';
import { storeCredentials } from './support/accounts';
import { expect, test as baseTest } from './support/fixtures';
import { getRoutineCard } from './support/offline';

const UNANSWERED_DELAY_MS = 600_000;

const test = baseTest.extend<{ memoryApi: MemoryApi }>({
  memoryApi: async ({}, provide) => {
    const memoryApi = await startMemoryApi(await exportDevApp());
    await provide(memoryApi);
    memoryApi.stop();
  },
  baseURL: ({ memoryApi }, provide) => provide(memoryApi.origin),
});

const getSpinner = (page) => page.getByRole('progressbar', { name: 'Loading' });

test.beforeEach(({ page, memoryApi }) => storeCredentials(page, memoryApi.account));

test('a slow API shows the cached catalogue, and a spinner after 2 s', async ({ page, memoryApi }) => {
  await page.goto('/');
  await expect(getRoutineCard(page)).toBeVisible();

  memoryApi.setBehavior({ delayMs: UNANSWERED_DELAY_MS });
  await page.reload();

  await expect(getSpinner(page)).toBeVisible();
  expect(await page.evaluate(() => performance.now())).toBeGreaterThanOrEqual(2000);
  await expect(getRoutineCard(page)).toBeVisible();
});

test('a failing API with nothing cached shows an error that Retry clears', async ({ page, memoryApi }) => {
  memoryApi.setBehavior({ outcome: 'fail' });
  await page.goto('/');
  await expect(page.getByText("That didn't work")).toBeVisible();

  memoryApi.setBehavior({});
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getRoutineCard(page)).toBeVisible();
});

test('a failing API leaves the cached catalogue on screen', async ({ page, memoryApi }) => {
  await page.goto('/');
  await expect(getRoutineCard(page)).toBeVisible();

  memoryApi.setBehavior({ outcome: 'fail', delayMs: 1000 });
  await page.reload();

  await expect(getSpinner(page)).toBeVisible();
  await expect(getSpinner(page)).toBeHidden();
  await expect(getRoutineCard(page)).toBeVisible();
});

test("a 401 returns to Welcome and removes the account's cached data", async ({ page, memoryApi }) => {
  await page.goto('/');
  await expect(getRoutineCard(page)).toBeVisible();

  memoryApi.setBehavior({ outcome: 'refuse' });
  await page.goto('/profile');

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(memoryApi.account.user.id);
});
