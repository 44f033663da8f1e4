import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, waitForPlayback } from './support/practice';
import { LOCKED_ROUTINE } from './support/samples';

const ROUTINE_PATH = `/routines/${LOCKED_ROUTINE.id}`;
const CLAIM_URL = '**/api/v1/stores/*/purchases';
const HOUR_MS = 3_600_000;

const getPaywall = (page: Page) => page.getByRole('heading', { name: 'Unlock every routine' });

async function subscribe(page: Page, storeOutcome = 'purchased') {
  await page.evaluate(
    (outcome) => localStorage.setItem('glowstep.dev.purchaseOutcome', `"${outcome}"`),
    storeOutcome,
  );
  await page.goto(ROUTINE_PATH);
  await getButton(page, 'Subscribe').click();
}

async function expectUnlocked(page: Page) {
  await expect(getButton(page, 'Start chapter 1')).toBeVisible();
  await expect(getPaywall(page)).toBeHidden();
}

async function changeStoreState(page: Page, action: string) {
  await getButton(page, 'Dev menu').click();
  await getButton(page, `${action} the subscription`).click();
  await expect(page.getByText('The purchase is now')).toBeVisible();
  await page.keyboard.press('Escape');
}

test.beforeEach(async ({ signInAsNewLearner }) => {
  await signInAsNewLearner();
});

test('acceptance 2: a locked routine opens the Paywall and loads no video', async ({ page }) => {
  const videoUrls: string[] = [];
  page.on('response', (response) => {
    if (response.headers()['content-type']?.startsWith('video/')) videoUrls.push(response.url());
  });
  const detailResponse = page.waitForResponse(`**/api/v1${ROUTINE_PATH}`);
  await page.goto('/explore');
  await page.getByRole('button', { name: LOCKED_ROUTINE.title }).click();

  await expect(getPaywall(page)).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText([/\$9.99 a month/, /\$59.99 a year/]);
  await expect(page.getByText("cancel at any time in the store's subscription settings")).toBeVisible();
  await getButton(page, 'Close').click();

  await expect(page.getByText(LOCKED_ROUTINE.chapters[0].title)).toBeVisible();
  const { chapters } = await (await detailResponse).json();
  expect(chapters[0]).toMatchObject({ videoUrl: null, poseTrackUrl: null });
  expect(videoUrls).toEqual([]);
});

test('acceptance 12: after a purchase the locked routine plays and Profile shows Active', async ({
  page,
}) => {
  await page.goto(ROUTINE_PATH);
  await page.getByRole('radio', { name: 'Yearly' }).click();
  const claimResponse = page.waitForResponse(CLAIM_URL);
  await getButton(page, 'Subscribe').click();
  expect(await (await claimResponse).json()).toMatchObject({ active: true, productId: 'yearly' });

  await getButton(page, 'Start chapter 1').click();
  await waitForPlayback(page);
  await page.goto('/profile');
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Renews \d/)).toBeVisible();
});

test('a pending purchase unlocks when the store approves it', async ({ page }) => {
  await subscribe(page, 'pending');
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await changeStoreState(page, 'Approve or renew');
  await expectUnlocked(page);
});

test('an abandoned purchase leaves the Paywall as it was', async ({ page }) => {
  await subscribe(page, 'abandoned');
  await expect(getButton(page, 'Subscribe')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('no active subscription to restore')).toBeVisible();
});

test('a refused purchase is explained', async ({ page }) => {
  await subscribe(page, 'refused');
  await expect(page.getByRole('alert')).toContainText("The store couldn't take the payment");
});

test.describe('a purchase that did not reach the server', () => {
  test.beforeEach(async ({ page }) => {
    await page.route(CLAIM_URL, (route) => route.abort());
    await subscribe(page);
    await expect(page.getByText("we're still confirming it")).toBeVisible();
    await page.unroute(CLAIM_URL);
  });

  test('unlocks on Restore', async ({ page }) => {
    await getButton(page, 'Restore purchases').click();
    await expectUnlocked(page);
  });

  test('unlocks at the next launch', async ({ page }) => {
    await page.goto(ROUTINE_PATH);
    await expectUnlocked(page);
  });
});

test.describe('a subscription', () => {
  test.beforeEach(async ({ page }) => {
    await subscribe(page);
    await expectUnlocked(page);
  });

  test('stays active after it is cancelled', async ({ page }) => {
    await page.goto('/profile');
    await changeStoreState(page, 'Cancel');
    await expect(page.getByText(/^Cancelled. Yours until \d/)).toBeVisible();
  });

  test('locks its routines when it expires', async ({ page }) => {
    await changeStoreState(page, 'Expire');
    await getButton(page, 'Unlock this routine').click();
    await expect(getPaywall(page)).toBeVisible();
  });

  test('plays a stored chapter for 72 h without the server', async ({ page }) => {
    await getButton(page, 'Start chapter 1').click();
    await waitForPlayback(page);
    await page.route('**/api/**', (route) => route.abort());

    await page.clock.setSystemTime(Date.now() + 71.9 * HOUR_MS);
    await page.goto(ROUTINE_PATH);
    await getButton(page, 'Start chapter 1').click();
    await waitForPlayback(page);

    await page.clock.setSystemTime(Date.now() + 72 * HOUR_MS);
    await page.goto(ROUTINE_PATH);
    await expect(page.getByText("We'll check your subscription as soon as we can connect")).toBeVisible();
  });
});
