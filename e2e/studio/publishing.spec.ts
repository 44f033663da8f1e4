import { readSampleTrack } from '../../dev/samples/manifest';
import { expect } from '../support/fixtures';
import { FIRST_CHAPTER, getButton, RUN_TIMEOUT, waitForResults } from '../support/practice';
import { enableReplay, steerReplay } from '../support/replay';
import {
  chooseFile,
  encodeSampleVideo,
  getChapterRows,
  getField,
  JOB_TIMEOUT,
  test,
  toJsonFile,
} from '../support/studio';

test('acceptance 11: publishing is blocked, and names the chapter without a pose track', async ({
  page,
  studio,
}) => {
  const { id } = await studio.createDraft(['Intro']);
  await page.goto(`/studio/routines/${id}`);
  await getButton(page, 'Add a chapter').click();
  await getField(page, 'Chapter title').fill('Chorus');
  await getButton(page, 'Add chapter').click();
  await chooseFile(page, 'Upload a pose track', toJsonFile(readSampleTrack(FIRST_CHAPTER)));
  await expect(page.getByText('This chapter uses an uploaded track.')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Publish').click();

  const dialog = page.getByRole('dialog', { name: 'Not ready to publish yet' });
  await expect(getChapterRows(dialog)).toHaveText([
    /1\. Intro.*It has no video\. It has no pose track\.$/,
    /2\. Chorus.*It has no video\.$/,
  ]);
  await expect(dialog.getByRole('button', { name: /^Publish/ })).toBeHidden();
  expect(await studio.readRoutine(id)).toMatchObject({ status: 'draft' });
});

test('video to routine: an editor publishes from one video, and a learner dances it to a passing score', async ({
  page,
  startWorker,
  signInAsNewLearner,
}) => {
  startWorker();
  await page.goto('/profile');
  await page.getByRole('button', { name: /^Studio/ }).click();
  await getButton(page, 'New routine').click();
  await getField(page, 'Title').fill('Kitchen Disco');
  await page.getByRole('switch', { name: 'Free routine' }).click();
  await getButton(page, 'Create draft').click();
  await chooseFile(page, 'Choose a video', {
    name: 'IMG_0042.mp4',
    mimeType: 'video/mp4',
    buffer: await encodeSampleVideo(8),
  });
  await expect(page.getByRole('progressbar', { name: 'Following the dancer' })).toBeVisible(JOB_TIMEOUT);
  await expect(getChapterRows(page)).toHaveText([/1\. Part 1.*Ready/], JOB_TIMEOUT);
  await expect(page.getByRole('progressbar')).toBeHidden(JOB_TIMEOUT);
  await expect(page.getByTestId('preview-phantom')).toBeVisible(RUN_TIMEOUT);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();

  await signInAsNewLearner();
  await enableReplay(page, { placement: 'absent' });
  await page.goto('/explore');
  await page.getByText('Kitchen Disco').click();
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('tab', { name: 'Move' }).click(RUN_TIMEOUT);
  await page.getByRole('tab', { name: '1×' }).click();
  await steerReplay(page, { placement: 'inFrame' });

  const results = await waitForResults(page);
  expect(Number(await results.getByTestId('score').textContent())).toBeGreaterThanOrEqual(70);
});

test('publishing tells where the dancer is lost, and the chapter plays that passage', async ({
  page,
  studio,
  startWorker,
}) => {
  startWorker();
  const { id } = await studio.createDraftWithVideo();
  await page.goto(`/studio/routines/${id}`);

  await getButton(page, 'Publish').click();

  const listedChapters = getChapterRows(page.getByRole('dialog', { name: 'Worth a look first' }));
  await expect(listedChapters).toHaveText([/2\. Chorus.*We lose the dancer from 0:02 to 0:04\./]);
  await listedChapters.click();
  await page.getByRole('button', { name: /^We lose the dancer/ }).click();
  const getFirstPlayedSec = () =>
    page
      .locator('video:visible')
      .evaluate(({ played }: HTMLVideoElement) => played.length && played.start(0));
  await expect.poll(getFirstPlayedSec).toBeCloseTo(2.1, 0);
});

test('unpublishing in the list takes the routine off Home', async ({ page, studio, startWorker }) => {
  startWorker();
  const { id, title } = await studio.createDraftWithVideo();
  await studio.changeRoutine(id, 'POST', '/publish');
  await page.goto('/studio');
  const homeCards = page.getByText(title, { exact: true }).filter({ visible: false });
  await expect(homeCards.first()).toBeAttached();
  const studioCard = page.getByRole('group', { name: title });

  await studioCard.getByRole('button', { name: 'Unpublish' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Unpublish' }).click();

  await expect(studioCard).toContainText('Draft');
  await expect(homeCards).toHaveCount(0);
});

test('a learner who opens the address of Studio gets Home', async ({ page, signInAsNewLearner }) => {
  await signInAsNewLearner();
  await page.goto('/studio');
  await expect(page.getByText('New this week')).toBeVisible();
});
