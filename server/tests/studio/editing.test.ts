import { describe, expect, it } from 'vitest';
import { countStatuses, fetchPages, sendInParallel } from '../support/responses';
import { ROUTINE_DETAILS, setUpStudio } from '../support/studio';

const studio = setUpStudio();

const INTRO = { title: 'Intro', startMs: 0, endMs: 8000 };
const CHORUS = { title: 'Chorus', startMs: 16_000, endMs: 24_000 };
const VERSE = { title: 'Verse', startMs: 8000, endMs: 16_000 };

async function createRoutineWithChapters() {
  const editor = await studio.createRoutine();
  await editor.applyChange('put', '/timeline', { chapters: [INTRO, CHORUS] });
  return editor;
}

function getTitles({ chapters }): string[] {
  return chapters.map(({ title }) => title);
}

describe('routines', () => {
  it('hides a draft from learners', async () => {
    const { state } = await studio.createRoutine();
    expect(state).toMatchObject({ ...ROUTINE_DETAILS, status: 'draft', publishedAt: null });
    await studio.learnerApi.get(`/routines/${state.id}`).expect(404);
  });

  it('lists every routine once across pages', async () => {
    await sendInParallel(51, () => studio.createRoutine());
    const pages = await fetchPages(studio.editorAccount.api, '/studio/routines');
    expect(pages.map((page) => page.length)).toEqual([50, 1]);
    expect(new Set(pages.flat().map(({ id }) => id)).size).toBe(51);
  });

  it('names each invalid field of the form', async () => {
    const editor = await studio.createRoutine();
    const { body } = await editor.sendRequest('put', '', { ...ROUTINE_DETAILS, title: ' ', bpm: 120.5 });
    expect(body.error.fields).toEqual({ title: { key: 'required' }, bpm: { key: 'notInteger' } });
  });

  it('deletes a routine that was never published', async () => {
    const editor = await createRoutineWithChapters();
    await editor.applyChange('delete', '');
    expect((await editor.sendRequest('get', '')).status).toBe(404);
  });
});

describe('chapters', () => {
  it('accepts a chapter that touches both neighbours', async () => {
    const editor = await createRoutineWithChapters();
    expect(getTitles(await editor.applyChange('post', '/chapters', VERSE))).toEqual([
      'Intro',
      'Chorus',
      'Verse',
    ]);
  });

  it('refuses an overlap, naming both chapters', async () => {
    const editor = await createRoutineWithChapters();
    expect(await editor.getRefusal('post', '/chapters', { ...VERSE, endMs: 16_001 })).toEqual({
      code: 'chapterOverlap',
      title: 'Verse',
      otherTitle: 'Chorus',
    });
  });

  it('stores a title that looks like a query as text', async () => {
    const editor = await createRoutineWithChapters();
    const title = `$1 :name '); -- "\\ 💃`;
    await editor.updateChapter(0, { title });
    expect(getTitles(await editor.reloadState())[0]).toBe(title);
  });

  it('changes only the teaching order on reordering', async () => {
    const editor = await createRoutineWithChapters();
    const chapterIds = editor.state.chapters.map(({ id }) => id).reverse();
    const { chapters } = await editor.applyChange('put', '/chapter-order', { chapterIds });
    expect(chapters).toMatchObject([
      { ...CHORUS, order: 1 },
      { ...INTRO, order: 2 },
    ]);
  });

  it('moves a shared boundary in one timeline request', async () => {
    const editor = await createRoutineWithChapters();
    const [intro, chorus] = editor.state.chapters;
    const chapters = [
      { ...intro, endMs: 18_000 },
      { ...chorus, startMs: 18_000 },
    ];
    expect((await editor.applyChange('put', '/timeline', { chapters })).chapters).toEqual(chapters);
  });

  it('teaches a chapter added on the timeline in its turn', async () => {
    const editor = await createRoutineWithChapters();
    await editor.applyChange('put', '/timeline', { chapters: [...editor.state.chapters, VERSE] });
    expect(getTitles(editor.state)).toEqual(['Intro', 'Verse', 'Chorus']);
  });

  it("does not find another routine's chapter", async () => {
    const [editor, otherEditor] = await sendInParallel(2, createRoutineWithChapters);
    expect((await editor.sendRequest('delete', otherEditor.getChapterPath(0))).status).toBe(404);
  });
});

describe('two editors', () => {
  async function openTwice() {
    const editor = await createRoutineWithChapters();
    return [editor, await studio.openRoutine(editor.state.id)];
  }

  it('accepts only one of two forms that are saved at once', async () => {
    const editors = await openTwice();
    const responses = await sendInParallel(2, (index) =>
      editors[index].sendRequest('put', '', { ...ROUTINE_DETAILS, title: `Title ${index}` }),
    );
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('accepts only one of two overlapping chapters that are added at once', async () => {
    const editors = await openTwice();
    const responses = await sendInParallel(2, (index) =>
      editors[index].sendRequest('post', '/chapters', VERSE),
    );
    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });

  it('keeps both changes when they concern different chapters', async () => {
    const editors = await openTwice();
    await sendInParallel(2, (index) => editors[index].updateChapter(index, { title: `Title ${index}` }));
    expect(getTitles(await editors[0].reloadState())).toEqual(['Title 0', 'Title 1']);
  });

  it('refuses a timeline that would remove a chapter added since', async () => {
    const [editor, staleEditor] = await openTwice();
    await editor.applyChange('post', '/chapters', VERSE);
    expect(await staleEditor.getRefusal('put', '/timeline', staleEditor.state)).toEqual({
      code: 'editConflict',
    });
  });

  it('refuses to delete a routine that has changed since', async () => {
    const [editor, staleEditor] = await openTwice();
    await editor.applyChange('post', '/chapters', VERSE);
    expect(await staleEditor.getRefusal('delete', '')).toEqual({ code: 'editConflict' });
  });

  it('accepts the repeat of a request whose response was lost', async () => {
    const [editor, staleEditor] = await openTwice();
    await editor.updateChapter(0, { title: 'Opening' });
    expect((await staleEditor.updateChapter(0, { title: 'Opening' })).status).toBe(200);
  });
});
