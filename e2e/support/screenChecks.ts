import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Axe's serious and critical findings on the current screen. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // A theme change is applied in the next frame, and must not land in the middle of the analysis.
  await page.evaluate(
    () =>
      new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 }))),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Visible text that overflows its own box or the window sideways. Rows that scroll sideways are exempt. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isInSidewaysScroller(element: Element | null): boolean {
      if (!element) return false;
      return getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroller(element.parentElement);
    }
    return [...document.querySelectorAll('[dir="auto"]:not(input)')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isOutsideWindow = (left < -1 || right > innerWidth + 1) && !isInSidewaysScroller(element);
        return isOutsideWindow || element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.textContent);
  });
}
