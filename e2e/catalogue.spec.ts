import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { FREE_ROUTINE, LOCKED_ROUTINE, SEEDED_ROUTINES } from './support/samples';

function getRoutineCards(page: Page) {
  return page.getByRole('button', { name: / · (Beginner|Intermediate|Advanced)/ });
}

test.describe('Explore', () => {
  test.beforeEach(async ({ page, signInAsNewLearner }) => {
    await signInAsNewLearner();
    await page.goto('/explore');
  });

  test('the search ignores case and accents', async ({ page }) => {
    await page.getByLabel('Search by title').pressSequentially('NÉON ');
    await expect(getRoutineCards(page)).toHaveText([/Neon Hearts/]);
  });

  test('style and difficulty filters combine', async ({ page }) => {
    const expectedRoutines = SEEDED_ROUTINES.filter(
      ({ style, difficulty }) => style === 'kpop' && difficulty === 'beginner',
    );
    await page.getByRole('checkbox', { name: 'K-pop' }).click();
    await page.getByRole('radio', { name: 'Beginner' }).click();
    await expect(getRoutineCards(page)).toHaveText(expectedRoutines.map(({ title }) => new RegExp(title)));
  });

  test('a search without a match offers to clear the filters', async ({ page }) => {
    await page.getByLabel('Search by title').fill('no such title');
    await page.getByRole('button', { name: 'Clear filters' }).click();
    await expect(getRoutineCards(page).first()).toBeVisible();
  });

  test('cards say whether a routine is free or locked', async ({ page }) => {
    await expect(page.getByRole('button', { name: FREE_ROUTINE.title })).toHaveAccessibleName(/Free$/);
    await expect(page.getByRole('button', { name: LOCKED_ROUTINE.title })).toHaveAccessibleName(/Locked$/);
  });

  test("a routine has an address that survives a reload and the browser's Back", async ({ page }) => {
    await page.getByRole('button', { name: FREE_ROUTINE.title }).click();
    await expect(page).toHaveURL(`/routines/${FREE_ROUTINE.id}`);
    await page.reload();
    await expect(page.getByRole('heading', { name: FREE_ROUTINE.title })).toBeVisible();
    await page.goBack();
    await expect(page.getByRole('heading', { name: 'Explore' })).toBeVisible();
  });
});

test.describe('with chapter 1 moved and chapter 2 watched', () => {
  const [firstChapter, secondChapter] = FREE_ROUTINE.chapters;
  const expectedPath = `/routines/${FREE_ROUTINE.id}/chapters/${secondChapter.id}/match`;

  test.beforeEach(async ({ server, signInAsNewLearner }) => {
    const { user } = await signInAsNewLearner();
    await server.query(
      `INSERT INTO chapter_progress (user_id, chapter_id, stage, best_score, highest_tempo, updated_at)
       VALUES ($1, $2, 'moved', 84, 1, now() - interval '1 hour'), ($1, $3, 'watched', 0, 0, now())`,
      [user.id, firstChapter.id, secondChapter.id],
    );
  });

  test('Start opens the next unfinished stage', async ({ page }) => {
    await page.goto(`/routines/${FREE_ROUTINE.id}`);
    await page.getByRole('button', { name: 'Start chapter 2' }).click();
    await expect(page).toHaveURL(expectedPath);
  });

  test("Home's continue card opens the chapter practised last", async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Chapter 2 · Match')).toBeVisible();
    await page.getByRole('button', { name: 'Keep going' }).click();
    await expect(page).toHaveURL(expectedPath);
  });
});

test('Home says so when the catalogue is empty', async ({ page, signInAsNewLearner }) => {
  await signInAsNewLearner();
  await page.route('**/api/v1/routines*', (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.goto('/');
  await expect(page.getByText('New routines are on the way')).toBeVisible();
});
