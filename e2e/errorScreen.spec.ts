import { expect, test } from './support/fixtures';
import { getButton, getPracticePath } from './support/practice';

const DEFERRED_CHUNK_URL = '**/deferredChunk-*.js';

test.beforeEach(async ({ page, signInAsNewLearner }) => {
  await signInAsNewLearner();
  await page.route(DEFERRED_CHUNK_URL, (route) => route.abort());
  await page.goto(getPracticePath('watch'));
  await expect(page.getByRole('heading', { name: 'We missed a step' })).toBeVisible();
});

test('Retry loads the deferred chunk again after a failed load', async ({ page }) => {
  await page.unroute(DEFERRED_CHUNK_URL);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Next: Match')).toBeVisible();
});

test('Back leads from the error screen to Home', async ({ page }) => {
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
});
