import type { Locator, Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import { getButton } from '../support/practice';
import { getChapterRows, getField, test } from '../support/studio';

const TITLES = ['Intro', 'Verse', 'Chorus'];

async function dragBy(page: Page, handle: Locator, { x = 0, y = 0 }) {
  await handle.hover();
  const box = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 20 });
  await page.mouse.up();
}

async function readTitles(studio, routineId: string): Promise<string[]> {
  return (await studio.readRoutine(routineId)).chapters.map(({ title }) => title);
}

test('dragging a chapter changes the teaching order', async ({ page, studio }) => {
  const { id } = await studio.createDraft(TITLES);
  await page.goto(`/studio/routines/${id}`);
  await getButton(page, 'Reorder').scrollIntoViewIfNeeded();
  const { height } = await getChapterRows(page).first().boundingBox();

  await dragBy(page, page.getByTestId('drag-handle').first(), { y: 2 * height });

  await expect(getChapterRows(page)).toHaveText([/1\. Verse/, /2\. Chorus/, /3\. Intro/]);
  await expect.poll(() => readTitles(studio, id)).toEqual(['Verse', 'Chorus', 'Intro']);
});

test('buttons reorder too, also while an earlier move is being saved', async ({ page, studio }) => {
  const { id } = await studio.createDraft(TITLES);
  await page.goto(`/studio/routines/${id}`);
  const heldRoute = new Promise((resolve) => void page.route('**/chapter-order*', resolve, { times: 1 }));

  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move Chorus up').click();
  await getButton(page, 'Move Chorus up').click();
  await (await heldRoute).continue();

  await expect.poll(() => readTitles(studio, id)).toEqual(['Chorus', 'Intro', 'Verse']);
});

test("a conflict keeps what was typed, and saving again keeps the other editor's change too", async ({
  page,
  studio,
}) => {
  const routine = await studio.createDraft();
  await page.goto(`/studio/details/${routine.id}`);
  await getField(page, 'Title').fill('Last Train');
  await studio.changeRoutine(routine.id, 'PUT', '', { ...routine, songCredit: 'The Conductors' });

  await getButton(page, 'Save').click();
  await expect(page.getByText('Another editor changed this meanwhile.')).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Last Train');
  await expect(getField(page, 'Song credit')).toHaveValue('The Conductors');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Last Train' })).toBeVisible();
  expect(await studio.readRoutine(routine.id)).toMatchObject({
    title: 'Last Train',
    songCredit: 'The Conductors',
  });
});

test('a chapter that another editor removes during an edit can be added again as typed', async ({
  page,
  studio,
}) => {
  const { id, chapters } = await studio.createDraft(['Intro']);
  await page.goto(`/studio/routines/${id}/chapters/${chapters[0].id}`);
  await getField(page, 'End').fill(' 9,5');
  await studio.changeRoutine(id, 'DELETE', `/chapters/${chapters[0].id}`);

  await getButton(page, 'Save').click();
  await expect(page.getByText('This chapter was removed meanwhile.')).toBeVisible();
  await getButton(page, 'Add chapter').click();

  await expect(getField(page, 'End')).toHaveValue('0:09.5');
  expect((await studio.readRoutine(id)).chapters).toMatchObject([{ title: 'Intro', endMs: 9500 }]);
});

test('the chapter form explains a length out of range and an overlap', async ({ page, studio }) => {
  const { id, chapters } = await studio.createDraft(TITLES);
  await page.goto(`/studio/routines/${id}/chapters/${chapters[0].id}`);

  for (const [end, message] of [
    ['4', 'Make the chapter 5 to 60 seconds long'],
    ['0:09', '“Intro” and “Verse” overlap.'],
  ]) {
    await getField(page, 'End').fill(end);
    await getButton(page, 'Save').click();
    await expect(page.getByText(message)).toBeVisible();
  }
});

test('deleting a chapter with unsaved edits asks only once', async ({ page, studio }) => {
  const { id } = await studio.createDraft(TITLES);
  await page.goto(`/studio/routines/${id}`);
  await getChapterRows(page).first().click();
  await getField(page, 'Chapter title').fill('Opening');

  await getButton(page, 'Delete chapter').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete chapter' }).click();

  await expect(getChapterRows(page)).toHaveText([/1\. Verse/, /2\. Chorus/]);
});

test('a deleted draft leaves the list', async ({ page, studio }) => {
  const { title } = await studio.createDraft();
  await page.goto('/studio');
  await page.getByText(title).click();

  await getButton(page, 'Delete draft').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete draft' }).click();

  await expect(getButton(page, 'New routine')).toBeVisible();
  await expect(page.getByRole('group', { name: title })).toBeHidden();
});

test('the timeline saves a corrected beat, a title and a cut that was dragged onto that beat', async ({
  page,
  studio,
  startWorker,
}) => {
  startWorker();
  const { id } = await studio.createDraftWithVideo();
  await page.goto(`/studio/routines/${id}/timeline`);
  const pixelsPerSec = (await page.getByRole('radio', { name: '1. Intro' }).boundingBox()).width / 8;

  await getField(page, 'Tempo (bpm)').fill('60');
  await getField(page, 'First count 1').fill('0,25');
  await getField(page, 'Chapter title').fill('Opening');
  await dragBy(page, page.getByTestId('endMs-handle'), { x: 2.3 * pixelsPerSec });
  await getButton(page, 'Start: later').click();
  await getButton(page, 'Save').click();

  await expect(getChapterRows(page)).toHaveCount(2);
  expect((await studio.readRoutine(id)).chapters).toMatchObject([
    { title: 'Opening', startMs: 250, endMs: 10_250, beatMs: 1000, firstCountMs: 0 },
    { title: 'Chorus', startMs: 10_250, endMs: 16_000 },
  ]);
});
