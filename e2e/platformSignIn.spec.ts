import type { Page } from '@playwright/test';
import { createAccount, generateEmail, readSignInCode } from './support/accounts';
import { expect, test } from './support/fixtures';

async function openProvider(page: Page, provider: 'Apple' | 'Google') {
  await page.goto('/');
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await expect(page.getByRole('heading', { name: `Local ${provider} sign-in` })).toBeVisible();
}

async function signInWith(page: Page, provider: 'Apple' | 'Google', email: string) {
  await openProvider(page, provider);
  await page.getByLabel('Sign in as').fill(email);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('Apple signs a new learner in and leaves no code in the address', async ({ page }) => {
  await signInWith(page, 'Apple', generateEmail());
  await expect(page.getByRole('heading', { name: 'Welcome!' })).toBeVisible();
  await expect(page).toHaveURL('/onboarding');
});

test('Google signs in to an existing account after its address is confirmed', async ({ page }) => {
  const { user } = await createAccount(page.request, { displayName: 'Noor' });
  await signInWith(page, 'Google', user.email);
  await expect(page.getByText(`We sent a code to ${user.email}`)).toBeVisible();
  const code = await readSignInCode(page.request, user.email);

  await page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('alert')).toContainText("That code doesn't match");
  await page.getByLabel('Six-digit code').fill(code);
  await expect(page.getByRole('heading', { name: 'Hi, Noor' })).toBeVisible();
});

test('cancelling at the provider returns to Welcome without an error', async ({ page }) => {
  await openProvider(page, 'Google');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a result that this browser did not request is refused', async ({ page }) => {
  await page.goto('/#state=another-state&code=another-code');
  await expect(page.getByRole('alert')).toContainText("We couldn't finish signing you in");
});

test('only a configured provider gets a button', async ({ page }) => {
  await page.route('**/api/v1/auth/providers', (route) => route.fulfill({ json: { providers: ['google'] } }));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with' })).toHaveText([/Continue with Google/]);
});
