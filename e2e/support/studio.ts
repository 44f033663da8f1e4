import { randomUUID } from 'node:crypto';
import type { FileChooser, Locator, Page } from '@playwright/test';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { forkWorker } from '@glowstep/server/jobs/forkWorker';
import { getSamplePath, readSampleTrack } from '../../dev/samples/manifest';
import { TEST_LOGINS } from '../../dev/testLogins';
import { FFMPEG_SKIP_REASON, SHOULD_SKIP_FFMPEG_TESTS } from '../../server/tests/support/ffmpeg';
import { runTool } from '../../server/tests/support/testVideos';
import { test as base, expect } from './fixtures';
import { getButton } from './practice';
import { FREE_ROUTINE } from './samples';

const CHAPTER_MS = 8000;

/** Covers a worker's start and its jobs on a busy machine. */
export const JOB_TIMEOUT = { timeout: 400_000 };

/** The first seconds of the free sample, at the lowest frame rate that can be published, so tracking is short. */
export function encodeSampleVideo(durationSec: number): Promise<Buffer> {
  const options = `-t ${durationSec} -vf fps=10,scale=-2:640 -preset ultrafast -c:a copy -f mp4 -movflags frag_keyframe -`;
  return runTool('ffmpeg -i', getSamplePath(FREE_ROUTINE.joinedMedia.videoFile), ...options.split(' '));
}

function removeDancer(track: PoseTrack, startMs: number, endMs: number) {
  const frames = track.frames.map(({ tMs, pts }) => ({
    tMs,
    pts: tMs >= startMs && tMs < endMs ? pts.map(() => [0, 0, 0]) : pts,
  }));
  return { ...track, frames };
}

/** The Studio API, as another device of the editor would call it. */
function createStudioApi(page: Page, token: string) {
  async function sendRequest(method: string, path: string, data?: object): Promise<StudioRoutine> {
    const options = {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
      timeout: 0,
    };
    return (await page.request.fetch(`/api/v1/studio/routines${path}`, options)).json();
  }

  const readRoutine = (routineId: string) => sendRequest('GET', `/${routineId}`);

  async function changeRoutine(routineId: string, method: string, path: string, data?: object) {
    const { revision } = await readRoutine(routineId);
    return sendRequest(method, `/${routineId}${path}?revision=${revision}`, data);
  }

  /** A draft with a unique title, whose eight-second chapters have no media. */
  async function createDraft(chapterTitles: string[] = []) {
    const { id } = await sendRequest('POST', '', {
      title: `Night Bus ${randomUUID().slice(0, 8)}`,
      style: 'afro',
      difficulty: 'beginner',
      isFree: true,
    });
    for (const [index, title] of chapterTitles.entries()) {
      await changeRoutine(id, 'POST', '/chapters', {
        title,
        startMs: index * CHAPTER_MS,
        endMs: (index + 1) * CHAPTER_MS,
      });
    }
    return readRoutine(id);
  }

  /** "Intro" and "Chorus", cut from one video. The track of "Chorus" loses the dancer from 2.1 s to 3.9 s. */
  async function createDraftWithVideo() {
    const { id, chapters } = await createDraft(['Intro', 'Chorus']);
    const [introTrack, chorusTrack] = FREE_ROUTINE.chapters.map(readSampleTrack);
    await changeRoutine(id, 'PUT', '/video', await encodeSampleVideo(16));
    await changeRoutine(id, 'PUT', `/chapters/${chapters[0].id}/pose-track`, introTrack);
    await changeRoutine(
      id,
      'PUT',
      `/chapters/${chapters[1].id}/pose-track`,
      removeDancer(chorusTrack, 2100, 3900),
    );
    await expect.poll(async () => (await readRoutine(id)).blockers, JOB_TIMEOUT).toEqual([]);
    return readRoutine(id);
  }

  return { readRoutine, changeRoutine, createDraft, createDraftWithVideo };
}

interface StudioFixtures {
  /** Signs the page in as the editor. Routines made during the test are deleted or unpublished after it. */
  studio: ReturnType<typeof createStudioApi>;
  /** Starts a media worker for the rest of the test, which is skipped without ffmpeg. */
  startWorker(): void;
}

export const test = base.extend<StudioFixtures>({
  studio: [
    async ({ page, server, signInAs }, provide) => {
      const earlierIds = (await server.query('SELECT id FROM routines')).map(({ id }) => id);
      const { token } = await signInAs(TEST_LOGINS.editor.email);
      await provide(createStudioApi(page, token));
      await server.query('DELETE FROM routines WHERE id <> ALL($1) AND published_at IS NULL', [earlierIds]);
      await server.query(`UPDATE routines SET status = 'draft' WHERE id <> ALL($1)`, [earlierIds]);
    },
    { auto: true },
  ],

  startWorker: async ({ server }, provide, testInfo) => {
    let worker: ReturnType<typeof forkWorker> | undefined;
    await provide(() => {
      skipWithoutFfmpeg();
      testInfo.setTimeout(testInfo.timeout + JOB_TIMEOUT.timeout);
      worker = forkWorker(server.settings);
    });
    await worker?.stop();
  },
});

export function skipWithoutFfmpeg(): void {
  // The list reporter does not print the reason for a skip.
  if (SHOULD_SKIP_FFMPEG_TESTS) console.warn(`Skipped "${test.info().title}": ${FFMPEG_SKIP_REASON}.`);
  test.skip(SHOULD_SKIP_FFMPEG_TESTS, FFMPEG_SKIP_REASON);
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

export function toJsonFile(content: object) {
  return { name: 'track.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify(content)) };
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** The rows of the overview's chapter list, or of the dialog that Publish opens. */
export function getChapterRows(parent: Page | Locator): Locator {
  return parent.getByRole('button', { name: /^\d+\. / });
}
