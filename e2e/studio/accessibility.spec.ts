import type { Locator, Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import { getButton, RUN_TIMEOUT } from '../support/practice';
import { findAccessibilityViolations, findClippedText } from '../support/screenChecks';
import { getChapterRows, test } from '../support/studio';

// The smallest phone, in the language with the longer words.
test.use({
  viewport: { width: 320, height: 568 },
  locale: 'de-DE',
  contextOptions: { reducedMotion: 'reduce' },
});

async function checkScreen(page: Page, landmark: Locator) {
  await expect(landmark).toBeVisible(RUN_TIMEOUT);
  const findings = await findClippedText(page);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    findings.push(...(await findAccessibilityViolations(page)));
  }
  expect.soft(findings, String(landmark)).toEqual([]);
}

test.describe('no clipped text and no serious axe finding in either theme', () => {
  test('while a routine is created', async ({ page }) => {
    await page.goto('/studio');
    await checkScreen(page, getButton(page, 'Zurückziehen').first());
    await getButton(page, 'Neue Choreo').click();
    await getButton(page, 'Entwurf anlegen').click();
    await checkScreen(page, page.getByText('Bitte prüf die markierten Felder.'));
    await page.getByRole('textbox', { name: 'Titel' }).fill('Nachtbus');
    await getButton(page, 'Entwurf anlegen').click();
    await checkScreen(page, getButton(page, 'Video wählen'));
  });

  test('while its video is edited', async ({ page, studio, startWorker }) => {
    startWorker();
    const { id } = await studio.createDraftWithVideo();
    await page.goto(`/studio/routines/${id}`);
    await getButton(page, 'Umsortieren').click();
    await checkScreen(page, getButton(page, 'Chorus nach oben'));
    await getButton(page, 'Veröffentlichen').click();
    await checkScreen(page, page.getByRole('dialog'));
    await getChapterRows(page.getByRole('dialog')).click();
    await checkScreen(page, page.getByTestId('preview-phantom'));
    await getButton(page, 'Zurück').click();
    await page.getByRole('button', { name: 'Zeitleiste öffnen' }).click();
    await checkScreen(page, page.getByRole('radio', { name: '1. Intro' }));
  });
});
