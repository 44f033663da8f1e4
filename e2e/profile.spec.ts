import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { FREE_ROUTINE } from './support/samples';

let userId: string;

test.beforeEach(async ({ page, signInAsNewLearner }) => {
  userId = (await signInAsNewLearner()).user.id;
  await page.goto('/profile');
});

test.describe('the profile form', () => {
  test.beforeEach(({ page }) => page.getByRole('button', { name: 'Edit profile' }).click());

  test('saves a weight typed with a decimal comma', async ({ page, server }) => {
    await page.getByLabel('Display name').fill('  <b>Zoë</b> ');
    await page.getByLabel('Body weight').fill('70,5');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('button', { name: '<b>Zoë</b>, Edit profile' })).toBeVisible();
    expect(await server.query('SELECT weight_kg FROM users WHERE id = $1', [userId])).toEqual([
      { weight_kg: 70.5 },
    ]);
  });

  test('names the range of an impossible weight', async ({ page }) => {
    await page.getByLabel('Body weight').fill('705');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByRole('alert')).toHaveText('Enter a number from 30 to 250');
  });

  test('keeps typed text when saving fails', async ({ page, context }) => {
    await page.getByLabel('Display name').fill('Alex');
    await context.setOffline(true);
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('alert')).toContainText("We can't reach Glowstep");
    await expect(page.getByLabel('Display name')).toHaveValue('Alex');
  });

  test('asks before discarding typed text', async ({ page }) => {
    await page.getByLabel('Display name').fill('Alex');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Discard changes' }).click();
    await expect(page.getByRole('button', { name: 'Sam, Edit profile' })).toBeVisible();
  });

  test("keeps typed text after the browser's Back is declined", async ({ page }) => {
    await page.getByLabel('Display name').fill('Alex');
    await page.goBack();
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await expect(page.getByLabel('Display name')).toHaveValue('Alex');
  });
});

test('turning history off can delete the earlier history', async ({ page, server }) => {
  await server.query(
    `INSERT INTO sessions (user_id, id, chapter_id, mode, tempo, duration_sec, started_at, tips)
     VALUES ($1, $2, $3, 'watch', 1, 60, now() - interval '1 hour', '{}')`,
    [userId, randomUUID(), FREE_ROUTINE.chapters[0].id],
  );
  await page.getByRole('switch', { name: 'Save session history' }).click();
  await page.getByRole('button', { name: 'Turn off, delete earlier history' }).click();

  await expect(page.getByText('Minutes and streak are paused')).toBeVisible();
  await expect
    .poll(() => server.query('SELECT chapter_id FROM sessions WHERE user_id = $1', [userId]))
    .toEqual([{ chapter_id: null }]);
});

test('the chosen language survives a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sprache' })).toBeVisible();
});

test('the chosen theme overrides the system theme', async ({ page }) => {
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Appearance' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('signing out returns to Welcome and revokes the token', async ({ page, server }) => {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  await expect.poll(() => server.query('SELECT 1 FROM auth_tokens WHERE user_id = $1', [userId])).toEqual([]);
});

test('deleting the account warns about the subscription, then clears server and device', async ({
  page,
  server,
}) => {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('dialog')).toContainText('It does not cancel a subscription');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
  expect(await server.query('SELECT 1 FROM users WHERE id = $1', [userId])).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
});
