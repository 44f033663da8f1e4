import type { BrowserContext, Locator, Page } from '@playwright/test';
import { FREE_ROUTINE } from './samples';

/** Leaves the dev app's own files reachable, as a phone's package is, so that the page can be reloaded. */
export async function disconnectApi(context: BrowserContext): Promise<void> {
  await context.route('**/api/**', (route) => route.abort('internetdisconnected'));
}

export function getRoutineCard(page: Page): Locator {
  return page.getByRole('button', { name: FREE_ROUTINE.title }).first();
}

/** Every URL in the browser's Cache Storage. */
export function listCachedUrls(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => url);
  });
}
