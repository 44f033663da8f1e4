import type { Page } from '@playwright/test';
import { generateEmail, readSignInCode } from './support/accounts';
import { expect, test } from './support/fixtures';

async function requestCode(page: Page, typedEmail: string) {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill(typedEmail);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

test('acceptance 1: onboarding with two styles gives their rows on Home and no sessions', async ({
  page,
}) => {
  const email = generateEmail();
  await requestCode(page, email);
  await page.keyboard.type(await readSignInCode(page.request, email));

  await page.getByRole('radio', { name: 'Some experience' }).click();
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('button', { name: 'Start dancing' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Afro' }).click();
  await page.getByRole('checkbox', { name: 'Latin' }).click();
  await page.getByRole('button', { name: 'Start dancing' }).click();

  await expect(page.getByRole('region').getByRole('heading')).toHaveText(['New this week', 'Afro', 'Latin']);
  await expect(
    page
      .getByRole('region', { name: 'Latin' })
      .getByRole('button', { name: /Latin ·/ })
      .first(),
  ).toBeAttached();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('an address in capitals and a pasted code with spaces sign in', async ({ page }) => {
  const email = generateEmail();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await readSignInCode(page.request, email);
  await page.getByLabel('Sign-in code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(page.getByRole('heading', { name: 'Welcome!' })).toBeVisible();
});

test('a malformed address is explained beside the field', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('E-mail address').fill('sam@example');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Enter an address like sam@example.com');
});

test('a resent code replaces the earlier one', async ({ page }) => {
  const email = generateEmail();
  await page.clock.install();
  await requestCode(page, email);
  const earlierCode = await readSignInCode(page.request, email);
  await page.clock.runFor(30_000);
  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();

  await page.getByLabel('Sign-in code').fill(earlierCode);
  await expect(page.getByText("That code doesn't match")).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(page.request, email));
  await expect(page.getByRole('heading', { name: 'Welcome!' })).toBeVisible();
});

test('changing the address returns to what was typed', async ({ page }) => {
  const email = generateEmail();
  await requestCode(page, email);
  await page.getByRole('button', { name: 'Use another address' }).click();
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});

test('the dev menu signs in to a test login', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('button', { name: 'Sign in as a subscriber' }).click();
  await expect(page.getByRole('heading', { name: 'Hi, Sam' })).toBeVisible();
});
