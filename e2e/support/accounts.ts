import { randomUUID } from 'node:crypto';
import type { APIRequestContext, Page } from '@playwright/test';
import type { SignInResult } from '@glowstep/core/contract/auth';
import type { ProfileUpdate } from '@glowstep/core/contract/profile';

export function generateEmail(): string {
  return `sam.${randomUUID().slice(0, 8)}@glowstep.test`;
}

export async function readSignInCode(request: APIRequestContext, email: string): Promise<string> {
  const messages: { email: string; code: string }[] = await (await request.get('/dev/sign-in-codes')).json();
  const message = messages.find((candidate) => candidate.email === email);
  if (!message) throw new Error(`No sign-in code was sent to ${email}.`);
  return message.code;
}

export async function signInByApi(request: APIRequestContext, email: string): Promise<SignInResult> {
  await request.post('/api/v1/auth/codes', { data: { email }, failOnStatusCode: true });
  const data = { email, code: await readSignInCode(request, email) };
  return (await request.post('/api/v1/auth/tokens', { data, failOnStatusCode: true })).json();
}

/** Creates an account that has finished onboarding. */
export async function createAccount(
  request: APIRequestContext,
  profile?: ProfileUpdate,
): Promise<SignInResult> {
  const { token } = await signInByApi(request, generateEmail());
  const response = await request.patch('/api/v1/profile', {
    headers: { Authorization: `Bearer ${token}` },
    data: { favouriteStyles: ['kpop', 'hiphop'], ...profile },
    failOnStatusCode: true,
  });
  return { token, user: await response.json() };
}

/** Writes the credentials where the browser's token store reads them. */
export async function storeCredentials(page: Page, account: SignInResult): Promise<SignInResult> {
  await page.goto('/api/v1/health');
  const credentials = JSON.stringify({ token: account.token, userId: account.user.id });
  await page.evaluate((value) => localStorage.setItem('glowstep.credentials', value), credentials);
  return account;
}
