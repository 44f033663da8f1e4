import type { Page } from '@playwright/test';
import type { ReplayBehavior } from '../../dev/app/pose/replayBehavior';

declare function updateReplayBehavior(changes: Partial<ReplayBehavior>): void;

/** Replaces the camera and the model with the replayed learner. Call it before `page.goto`. */
export async function enableReplay(page: Page, behavior: Partial<ReplayBehavior> = {}): Promise<void> {
  await page.addInitScript((behaviorJson) => {
    // Storage is unavailable on about:blank and on error pages.
    if (window.origin === 'null') return;
    localStorage['glowstep.dev.isReplayEnabled'] ??= 'true';
    localStorage['glowstep.dev.replayBehavior'] ??= behaviorJson;
  }, JSON.stringify(behavior));
}

/** Changes what the learner does from now on, also after a reload. Other fields keep their values. */
export async function steerReplay(page: Page, changes: Partial<ReplayBehavior>): Promise<void> {
  await page.evaluate((value) => updateReplayBehavior(value), changes);
}
