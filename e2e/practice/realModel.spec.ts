import { getSamplePath } from '../../dev/samples/manifest';
import { installDancerCamera } from '../support/dancerCamera';
import { expect, test } from '../support/fixtures';
import {
  CHAPTER_MS,
  getButton,
  getProVideo,
  readProgress,
  readSessions,
  RUN_TIMEOUT,
  startWatching,
} from '../support/practice';
import { SECOND_FREE_ROUTINE } from '../support/samples';

const SESSION_FIELDS = [
  'id',
  'chapterId',
  'mode',
  'tempo',
  'durationSec',
  'score',
  'caloriesKcal',
  'startedAt',
  'tips',
];
const PROGRESS_FIELDS = ['chapterId', 'stage', 'bestScore', 'highestTempo', 'updatedAt'];
/** Three tips and the fields above fit; a picture or a series of poses does not. */
const MAX_BODY_LENGTH = 800;

// Chromium draws in software here, so a small window leaves the processor to the model.
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });
// One at a time, for the same reason.
test.describe.configure({ mode: 'default', timeout: 4 * RUN_TIMEOUT.timeout });

/**
 * Opens Match and waits for Results. On a machine too busy for five poses a second, the video is slowed
 * further, to one pose per 100 ms of it; the scorer would count longer gaps as time out of view.
 */
async function danceInMatch(page) {
  await getButton(page, 'Next: Match').click();
  await getProVideo(page).evaluate((video) => {
    const { playbackRate } = video;
    const { postMessage } = Worker.prototype;
    let previousFrameMs = performance.now();
    Worker.prototype.postMessage = function postFrame(...values) {
      const lowestSupportedRate = 1 / 16;
      const sustainableRate = 100 / (performance.now() - previousFrameMs);
      video.playbackRate = Math.max(lowestSupportedRate, Math.min(playbackRate, sustainableRate));
      previousFrameMs = performance.now();
      postMessage.apply(this, values);
    };
  });
  const results = page.getByRole('region', { name: 'Results' });
  await results.waitFor({ timeout: 3 * RUN_TIMEOUT.timeout });
  return results;
}

function expectPrivateRequests(requests, origin) {
  expect([...new Set(requests.map((request) => new URL(request.url()).origin))]).toEqual([origin]);
  expect(requests.filter((request) => request.url().length > 300)).toEqual([]);
  for (const request of requests.filter((candidate) => !['GET', 'HEAD'].includes(candidate.method()))) {
    const expectedFields = request.url().endsWith('/sessions') ? SESSION_FIELDS : PROGRESS_FIELDS;
    expect(Object.keys(request.postDataJSON()).toSorted()).toEqual(expectedFields.toSorted());
    expect(request.postData().length).toBeLessThan(MAX_BODY_LENGTH);
  }
}

for (const isMirrored of [true, false]) {
  test(`real model: a dancer in step passes with mirror ${isMirrored ? 'on' : 'off'}, in private`, async ({
    page,
    context,
    server,
    signInAsNewLearner,
  }) => {
    const { user } = await signInAsNewLearner();
    await installDancerCamera(page, { isFlipped: !isMirrored });
    const requests = [];
    context.on('request', (request) => requests.push(request));
    await startWatching(page);
    await page.getByRole('switch', { name: 'Mirror' }).setChecked(isMirrored);

    const results = await danceInMatch(page);

    await expect(results.getByRole('heading')).toHaveText('You matched it!');
    const score = Number(await results.getByTestId('score').textContent());
    expect(score).toBeGreaterThanOrEqual(70);
    await expect
      .poll(() => readProgress(server, user))
      .toMatchObject([{ stage: 'matched', bestScore: score }]);
    await expect
      .poll(() => readSessions(server, user))
      .toContainEqual(
        expect.objectContaining({ mode: 'match', tempo: 0.5, score, durationSec: CHAPTER_MS / 0.5 / 1000 }),
      );
    expectPrivateRequests(requests, new URL(server.settings.publicUrl).origin);
  });
}

test('real model: another dance does not pass', async ({ page, server, signInAsNewLearner }) => {
  const { user } = await signInAsNewLearner();
  await installDancerCamera(page, { videoPath: getSamplePath(SECOND_FREE_ROUTINE.chapters[0].videoFile) });
  await startWatching(page);

  const results = await danceInMatch(page);

  // She was seen, so it is the dance that did not pass.
  await expect(results.getByRole('heading')).not.toHaveText(/^Step back|mostly watched/);
  await expect.poll(() => readProgress(server, user)).toMatchObject([{ stage: 'matched' }]);
  expect((await readProgress(server, user))[0].bestScore).toBeLessThan(70);
});
