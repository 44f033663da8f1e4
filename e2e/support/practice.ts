import { expect, type Locator, type Page } from '@playwright/test';
import { FREE_ROUTINE } from './samples';

export const [FIRST_CHAPTER, SECOND_CHAPTER] = FREE_ROUTINE.chapters;
export const CHAPTER_MS = FIRST_CHAPTER.endMs - FIRST_CHAPTER.startMs;

/** Covers loading the model, the framing check, the countdown and a slow run, on a busy machine. */
export const RUN_TIMEOUT = { timeout: 90_000 };

export function getPracticePath(mode: 'watch' | 'match' | 'move' | 'memory'): string {
  return `/routines/${FREE_ROUTINE.id}/chapters/${FIRST_CHAPTER.id}/${mode}`;
}

export function getProVideo(page: Page): Locator {
  return page.getByTestId('pro-video').locator('video');
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseSpeed(page: Page, tempo: number): Promise<void> {
  await page.getByRole('radio', { name: `${tempo}×`, exact: true }).click();
}

export function readVideo(page: Page): Promise<{ positionMs: number; isPaused: boolean }> {
  return getProVideo(page).evaluate((video: HTMLVideoElement) => ({
    positionMs: Math.round(video.currentTime * 1000),
    isPaused: video.paused,
  }));
}

export async function waitForPlayback(page: Page): Promise<void> {
  await expect(getProVideo(page)).toHaveJSProperty('paused', false, RUN_TIMEOUT);
}

export async function waitForResults(page: Page): Promise<Locator> {
  const results = page.getByRole('region', { name: 'Results' });
  await expect(results).toBeVisible(RUN_TIMEOUT);
  return results;
}

/** Opens the free routine's first chapter from Routine Detail, and waits until Watch plays. */
export async function startWatching(page: Page): Promise<void> {
  await page.goto(`/routines/${FREE_ROUTINE.id}`);
  await page.getByRole('button', { name: /^Start/ }).click();
  await waitForPlayback(page);
}

interface Database {
  query(sql: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
}

export function readProgress(database: Database, user: { id: string }) {
  const columns = 'stage, best_score AS "bestScore", highest_tempo AS "highestTempo"';
  return database.query(`SELECT ${columns} FROM chapter_progress WHERE user_id = $1`, [user.id]);
}

export function readSessions(database: Database, user: { id: string }) {
  const columns =
    'chapter_id AS "chapterId", mode, tempo, score, duration_sec AS "durationSec", calories_kcal AS "caloriesKcal"';
  return database.query(`SELECT ${columns} FROM sessions WHERE user_id = $1 ORDER BY started_at`, [user.id]);
}
