import { expect, test } from '../support/fixtures';
import {
  chooseSpeed,
  FIRST_CHAPTER,
  getButton,
  getPracticePath,
  getProVideo,
  readProgress,
  readSessions,
  RUN_TIMEOUT,
  SECOND_CHAPTER,
  waitForResults,
} from '../support/practice';
import { enableReplay, steerReplay } from '../support/replay';
import { FREE_ROUTINE } from '../support/samples';
import { measureJumps } from './measurePlayback';

async function danceAtFullTempo(page, behavior = {}) {
  await enableReplay(page, { ...behavior, placement: 'absent' });
  await page.goto(getPracticePath('move'));
  await page.getByRole('tab', { name: '1×' }).click();
  await steerReplay(page, { placement: 'inFrame' });
  return waitForResults(page);
}

test('hands free: she climbs the whole ladder without touching the phone', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  test.slow();
  const { user } = await signInAsNewLearner();
  const spokenTexts = [];
  await page.exposeFunction('reportSpeech', (text) => spokenTexts.push(text));
  await page.addInitScript(() => (speechSynthesis.speak = ({ text }) => window.reportSpeech(text)));
  await enableReplay(page, { betweenRuns: 'bothHands' });
  await page.goto(getPracticePath('watch'));

  await page.getByRole('tab', { name: 'Move' }).click();

  await expect(page.getByTestId('gesture-ring')).toBeVisible(RUN_TIMEOUT);
  await page.waitForURL(`**/${SECOND_CHAPTER.id}/watch`, { timeout: 3 * RUN_TIMEOUT.timeout });
  await expect
    .poll(() => readProgress(server, user))
    .toContainEqual(expect.objectContaining({ stage: 'moved', highestTempo: 1 }));
  const runs = (await readSessions(server, user)).filter(({ score }) => score >= 70);
  expect(runs.map(({ tempo }) => tempo)).toEqual([0.5, 0.75, 0.9, 1]);
  expect(spokenTexts).toEqual(runs.map(({ score }) => expect.stringMatching(`^${score} points\\. \\w+`)));
});

test('weak spot: one tap loops the weakest passage, and a better lap shows', async ({
  page,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  const results = await danceAtFullTempo(page, { poorRange: { startMs: 4000, endMs: 6000 } });
  await steerReplay(page, { poorRange: null });

  await results.getByRole('button', { name: 'Loop the weak spot' }).click();

  const [{ fromSec, toSec }] = await measureJumps(page, 1);
  await expect(page.getByTestId('lap')).toContainText('Lap 1: better!');
  expect(toSec).toBe(4 - (2 * FIRST_CHAPTER.beatMs) / 1000);
  expect(fromSec).toBeCloseTo(6, 0);
  await expect(getProVideo(page)).toHaveJSProperty('playbackRate', 0.5);
});

test('whole routine: each chapter gets a score and a session, and the run an overall score', async ({
  page,
  server,
  signInAsNewLearner,
}) => {
  const { user } = await signInAsNewLearner();
  await enableReplay(page, {
    poorRange: { startMs: SECOND_CHAPTER.startMs + 1000, endMs: SECOND_CHAPTER.startMs + 3000 },
  });
  await page.goto(`/routines/${FREE_ROUTINE.id}`);
  await page.getByRole('button', { name: /whole routine/i }).click();
  await chooseSpeed(page, 1);
  await getButton(page, 'Start dancing').click();

  const results = await waitForResults(page);

  const scores = (await results.getByTestId('chapter-score').allTextContents()).map(Number);
  const overallScore = Number(await results.getByTestId('score').textContent());
  expect(scores[1]).toBeLessThan(overallScore);
  expect(scores[0]).toBeGreaterThan(overallScore);
  await expect
    .poll(() => readSessions(server, user))
    .toMatchObject(
      FREE_ROUTINE.chapters.map(({ id, startMs, endMs }, index) => ({
        chapterId: id,
        tempo: 1,
        score: scores[index],
        durationSec: Math.round((endMs - startMs) / 1000),
      })),
    );
});

test('from memory: phantom and inset fade, and return where she loses the dance', async ({
  page,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  const results = await danceAtFullTempo(page);
  await steerReplay(page, { placement: 'absent' });
  await results.getByRole('button', { name: 'Try it from memory' }).click();
  await chooseSpeed(page, 0.5);
  await steerReplay(page, { placement: 'inFrame' });
  const readOpacities = () =>
    page
      .getByTestId(/^(phantom|pro-video)$/)
      .evaluateAll((views) => views.map((view) => Number(getComputedStyle(view).opacity)));

  await expect.poll(readOpacities, { intervals: [100] }).toEqual([0, 0]);
  await steerReplay(page, { duringRuns: 'stand' });
  await expect.poll(readOpacities, { intervals: [100] }).toEqual([1, 1]);
  await expect(getProVideo(page)).toHaveJSProperty('paused', false);
});

test('an idle Results sheet turns the camera off, until Retry', async ({ page, signInAsNewLearner }) => {
  await signInAsNewLearner();
  await page.clock.install();
  await danceAtFullTempo(page, { score: 50 });

  await page.clock.fastForward('01:00');

  await expect(page.getByText('The camera is off until your next run')).toBeVisible();
  await expect(page.getByTestId('camera')).toHaveCount(0);
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('framing gives one hint at a time, and after a while says how to stand the phone', async ({
  page,
  signInAsNewLearner,
}) => {
  await signInAsNewLearner();
  await page.clock.install();
  await enableReplay(page, { placement: 'absent' });
  await page.goto(getPracticePath('match'));
  await expect(page.getByTestId('outline')).toBeVisible();

  const hints = {
    screenLeft: 'Move right',
    screenRight: 'Move left',
    tooFar: 'Come closer',
    feetCutOff: 'Show your feet',
  };
  for (const [placement, hint] of Object.entries(hints)) {
    await steerReplay(page, { placement });
    await expect(page.getByText(new RegExp(Object.values(hints).join('|')))).toHaveText([hint]);
  }

  await page.clock.fastForward('00:15');
  await expect(page.getByText(/Stand your phone upright/)).toBeVisible();
});
