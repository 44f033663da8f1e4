import { expect, test } from './support/fixtures';
import { FREE_ROUTINE } from './support/samples';

test.use({ timezoneId: 'UTC' });

/** One five-minute session on each of the last `dayCount` days; the score is the number of days ago. */
function insertDailySessions(server, userId: string, dayCount: number) {
  return server.query(
    `INSERT INTO sessions (user_id, id, chapter_id, mode, tempo, duration_sec, score, started_at, tips)
     SELECT $1, gen_random_uuid(), $2, 'move', 1, 300, days_ago % 100, now() - days_ago * interval '24 hours', '{}'
     FROM generate_series(0, $3::int - 1) AS days_ago`,
    [userId, FREE_ROUTINE.chapters[0].id, dayCount],
  );
}

test('the streak counts past the loaded pages of history', async ({ page, server, signInAsNewLearner }) => {
  const { user } = await signInAsNewLearner();
  await insertDailySessions(server, user.id, 400);
  await page.goto('/progress');
  await expect(page.getByText('day streak').locator('..')).toHaveText(/400day streak/);
});

test('scrolling loads older history', async ({ page, server, signInAsNewLearner }) => {
  const { user } = await signInAsNewLearner();
  await insertDailySessions(server, user.id, 75);
  await server.query('UPDATE sessions SET duration_sec = 60 WHERE user_id = $1', [user.id]);
  await page.goto('/progress');
  await page.getByRole('heading', { name: 'History' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText(/ · 74$/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('deleting a session removes it from the list and the server', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  const { user } = await signInAsNewLearner();
  await insertDailySessions(server, user.id, 1);
  await page.goto('/progress');
  await page.getByRole('button', { name: /^Delete session/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await expect
    .poll(() =>
      server.query('SELECT id FROM sessions WHERE user_id = $1 AND started_at IS NOT NULL', [user.id]),
    )
    .toEqual([]);
});

test('a routine with every chapter moved is listed as finished', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  const { user } = await signInAsNewLearner();
  await server.query(
    `INSERT INTO chapter_progress (user_id, chapter_id, stage, best_score, highest_tempo, updated_at)
     SELECT $1, id, 'moved', 80, 1, now() FROM chapters WHERE routine_id = $2`,
    [user.id, FREE_ROUTINE.id],
  );
  await page.goto('/progress');
  await page.getByRole('button', { name: '1 routine finished' }).click();
  await expect(page.getByRole('button', { name: FREE_ROUTINE.title })).toBeVisible();
});
