import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../dev/testLogins';
import { generateEmail } from './support/accounts';
import { expect, test } from './support/fixtures';
import { FREE_ROUTINE } from './support/samples';
import { findAccessibilityViolations, findClippedText } from './support/screenChecks';

const CHAPTER_PATH = `/routines/${FREE_ROUTINE.id}/chapters/${FREE_ROUTINE.chapters[0].id}`;

// The smallest phone, in the language with the longer words.
test.use({
  viewport: { width: 320, height: 568 },
  locale: 'de-DE',
  contextOptions: { reducedMotion: 'reduce' },
});

async function openScreen(page: Page, path: string, readyText: string) {
  await page.goto(path);
  await expect(page.getByText(readyText).filter({ visible: true }).first(), path).toBeVisible();
}

/** `screens` maps each path to a text that shows once the screen has its data. */
async function checkScreens(page: Page, screens: Record<string, string>) {
  for (const [path, readyText] of Object.entries(screens)) {
    await openScreen(page, path, readyText);
    expect.soft(await findClippedText(page), path).toEqual([]);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      expect.soft(await findAccessibilityViolations(page), `${path}, ${colorScheme}`).toEqual([]);
    }
  }
}

test.describe('no clipped text and no serious axe finding in either theme', () => {
  test('before sign-in', ({ page }) =>
    checkScreens(page, {
      '/': 'Code senden',
      '/code?email=sam@example.com': 'Anmelden',
      '/privacy': 'Du entscheidest',
      '/terms': 'Tanz sicher',
    }));

  test('in onboarding', async ({ page, signInAs }) => {
    await signInAs(generateEmail());
    await checkScreens(page, { '/onboarding': 'Über dich' });
  });

  test('in the tabs', async ({ page, signInAs }) => {
    await signInAs(TEST_LOGINS.subscriber.email);
    await checkScreens(page, {
      '/': 'Neu diese Woche',
      '/explore': FREE_ROUTINE.title,
      '/progress': 'Getanzte Minuten',
      '/progress/finished': 'K-Pop',
      '/profile': 'Einstellungen',
    });
  });

  test('in the settings', async ({ page, signInAsNewLearner }) => {
    await signInAsNewLearner();
    await checkScreens(page, {
      '/profile/edit': 'Anzeigename',
      '/profile/appearance': 'Dunkel',
      '/profile/language': 'English',
      '/profile/licences': 'Bibliotheken',
      '/subscribe': 'Monat',
    });
  });

  test('in a routine', async ({ page, signInAs }) => {
    await signInAs(TEST_LOGINS.subscriber.email);
    await checkScreens(page, {
      [`/routines/${FREE_ROUTINE.id}`]: 'Alles zusammen',
      [`${CHAPTER_PATH}/watch`]: '0,25×',
      [`${CHAPTER_PATH}/match`]: 'Einstellungen',
    });
  });
});

test('no text is clipped at a text size of 200%', async ({ page, context, signInAs }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.setViewportSize({ width: 390, height: 844 });
  await signInAs(TEST_LOGINS.subscriber.email);

  for (const [path, readyText] of Object.entries({
    '/': 'Hi, Sam',
    '/progress': 'Verlauf',
    '/profile': 'Abo',
    [`${CHAPTER_PATH}/watch`]: '0,25×',
  })) {
    await openScreen(page, path, readyText);
    expect.soft(await findClippedText(page), path).toEqual([]);
  }
  await expect(page.getByText('0,25×')).toHaveCSS('font-size', '28px');
});
