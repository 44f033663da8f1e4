import { Op } from 'sequelize';
import { beforeEach, describe, expect, it } from 'vitest';
import { getLengthMs } from '@glowstep/core/studio/chapterTimes';
import { reviewTrack } from '@glowstep/core/studio/reviewTrack';
import { buildStandingTrack } from '../../../core/tests/support/standingTrack';
import { seedCatalogue } from '../../../dev/database/seedCatalogue';
import { getSampleRoutineId } from '../../../dev/database/seedId';
import { readSampleRoutines, readSampleTrack } from '../../../dev/samples/manifest';
import { Routine } from '../../src/models/Routine';
import { buildProgress, buildSession } from '../support/practice';
import { countStatuses } from '../support/responses';
import { setUpStudio } from '../support/studio';

const studio = setUpStudio({ hasWorker: true });

const samples = readSampleRoutines();
const getSampleIds = (isFree: boolean) =>
  samples.filter((sample) => sample.isFree === isFree).map(({ slug }) => getSampleRoutineId(slug));
const [freeId, otherFreeId] = getSampleIds(true);
const [lockedId] = getSampleIds(false);

beforeEach(() => seedCatalogue(studio.server.context));

async function unpublishAllExcept(routineIds: string[]): Promise<void> {
  await Routine.update({ status: 'draft' }, { where: { id: { [Op.notIn]: routineIds } } });
}

it('finds no defect in any sample chapter', () => {
  const chapters = samples.flatMap((sample) => sample.chapters);
  const reviews = chapters.map((chapter) => reviewTrack(readSampleTrack(chapter), getLengthMs(chapter)));
  expect(reviews).toEqual(chapters.map(() => ({ defect: null, warnings: [] })));
});

describe('blockers', () => {
  it('refuses a routine without chapters', async () => {
    const editor = await studio.createRoutine();
    expect(await editor.getRefusal('post', '/publish')).toEqual({
      code: 'publishBlocked',
      blockers: [{ code: 'noChapters', chapter: null }],
    });
  });

  it('names every chapter that blocks, and why', async () => {
    const editor = await studio.openRoutine(freeId);
    const [first, second] = editor.state.chapters;
    await editor.applyChange(
      'put',
      `${editor.getChapterPath(0)}/pose-track`,
      buildStandingTrack(getLengthMs(first), 9),
    );
    await editor.applyChange('put', `${editor.getChapterPath(1)}/pose-track`, buildStandingTrack(3000));
    await editor.applyChange('post', '/chapters', { title: 'Encore', startMs: 100_000, endMs: 108_000 });
    await editor.waitForJobs();

    expect((await editor.getRefusal('post', '/publish')).blockers).toMatchObject([
      { code: 'poseTrackFps', fps: 9, chapter: { id: first.id, order: 1, title: first.title } },
      { code: 'poseTrackIncomplete', startMs: 2900, endMs: getLengthMs(second), chapter: { id: second.id } },
      { code: 'missingVideo', chapter: { title: 'Encore' } },
      { code: 'missingPoseTrack', chapter: { title: 'Encore' } },
    ]);
  });

  it('refuses a chapter that is longer than its clip', async () => {
    const editor = await studio.openRoutine(freeId);
    const availableMs = getLengthMs(editor.state.chapters[0]);
    await editor.updateChapter(0, { startMs: 100_000, endMs: 130_000 });
    expect(editor.state.blockers).toMatchObject([
      { code: 'videoEndsEarly', availableMs, requiredMs: 30_000 },
    ]);
  });

  it("refuses the whole routine's track on a chapter's clip", async () => {
    const editor = await studio.openRoutine(freeId);
    await editor.applyChange(
      'put',
      `${editor.getChapterPath(1)}/pose-track`,
      buildStandingTrack(editor.state.durationMs),
    );
    expect(editor.state.blockers).toMatchObject([{ code: 'poseTrackTooLong', chapter: { order: 2 } }]);
  });

  it('refuses to publish changes that the editor has not seen', async () => {
    const [editor, staleEditor] = await Promise.all([freeId, freeId].map(studio.openRoutine));
    await editor.updateChapter(0, { title: 'Unfinished' });
    expect(await staleEditor.getRefusal('post', '/publish')).toEqual({ code: 'editConflict' });
  });
});

describe('a published routine', () => {
  it('returns unchanged, with its first date, after unpublishing and publishing', async () => {
    const original = await studio.getPublishedRoutine(freeId);
    const editor = await studio.openRoutine(freeId);
    await editor.applyChange('post', '/unpublish');
    await studio.learnerApi.get(`/routines/${freeId}`).expect(404);
    await editor.applyChange('post', '/publish');
    expect(await studio.getPublishedRoutine(freeId)).toEqual(original);
  });

  it('shows new details at once', async () => {
    const editor = await studio.openRoutine(freeId);
    await editor.applyChange('put', '', { ...editor.state, title: 'Renamed', bpm: 60 });
    expect(await studio.getPublishedRoutine(freeId)).toMatchObject({ title: 'Renamed', bpm: 60 });
    expect(editor.state.hasUnpublishedChanges).toBe(false);
  });

  it('keeps its chapters for learners until the changes are published', async () => {
    const original = await studio.getPublishedRoutine(freeId);
    const editor = await studio.openRoutine(freeId);
    const chapterIds = original.chapterIds.toReversed();
    await editor.applyChange('put', '/chapter-order', { chapterIds });
    expect(editor.state.hasUnpublishedChanges).toBe(true);
    expect(await studio.getPublishedRoutine(freeId)).toEqual(original);

    await editor.applyChange('post', '/publish');
    expect(editor.state.hasUnpublishedChanges).toBe(false);
    expect(await studio.getPublishedRoutine(freeId)).toMatchObject({
      chapterIds,
      joinedMedia: original.joinedMedia,
    });
  });

  it('keeps progress and history when chapters are removed and it is unpublished', async () => {
    const editor = await studio.openRoutine(freeId);
    const [keptChapter, removedChapter] = editor.state.chapters;
    const { learnerApi } = studio;
    await learnerApi.post('/sessions').send(buildSession(removedChapter.id));
    await learnerApi.post('/progress').send(buildProgress(removedChapter.id));

    await editor.applyChange('put', '/timeline', { chapters: [keptChapter] });
    await editor.applyChange('post', '/publish');
    expect((await studio.getPublishedRoutine(freeId)).chapterIds).toEqual([keptChapter.id]);
    await editor.applyChange('post', '/unpublish');

    const expectedItems = [{ chapterId: removedChapter.id }];
    expect((await learnerApi.get('/sessions')).body.items).toMatchObject(expectedItems);
    expect((await learnerApi.get('/progress')).body).toMatchObject(expectedItems);
  });

  it('cannot be deleted, even after unpublishing', async () => {
    const editor = await studio.openRoutine(lockedId);
    await editor.applyChange('post', '/unpublish');
    expect(await editor.getRefusal('delete', '')).toEqual({ code: 'wasPublished' });
  });
});

describe('the free routine', () => {
  it('must be the first to be published', async () => {
    await unpublishAllExcept([]);
    const editor = await studio.openRoutine(lockedId);
    expect((await editor.getRefusal('post', '/publish')).blockers).toEqual([
      { code: 'freeRoutineRequired', chapter: null },
    ]);
  });

  it('cannot be locked when it is the last', async () => {
    await unpublishAllExcept([freeId]);
    const editor = await studio.openRoutine(freeId);
    expect(await editor.getRefusal('put', '', { ...editor.state, isFree: false })).toEqual({
      code: 'lastFreeRoutine',
    });
  });

  it('can be unpublished only after the others', async () => {
    await unpublishAllExcept([freeId, lockedId]);
    const [freeEditor, lockedEditor] = await Promise.all([freeId, lockedId].map(studio.openRoutine));
    expect(await freeEditor.getRefusal('post', '/unpublish')).toEqual({ code: 'lastFreeRoutine' });
    await lockedEditor.applyChange('post', '/unpublish');
    expect((await freeEditor.applyChange('post', '/unpublish')).status).toBe('draft');
  });

  it('remains when two editors withdraw the last two at once', async () => {
    await unpublishAllExcept([freeId, otherFreeId, lockedId]);
    const [editor, otherEditor] = await Promise.all([freeId, otherFreeId].map(studio.openRoutine));
    const responses = await Promise.all([
      editor.sendRequest('post', '/unpublish'),
      otherEditor.sendRequest('put', '', { ...otherEditor.state, isFree: false }),
    ]);
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('is not withdrawn while a locked routine is being published', async () => {
    await unpublishAllExcept([freeId]);
    const [freeEditor, lockedEditor] = await Promise.all([freeId, lockedId].map(studio.openRoutine));
    const responses = await Promise.all([
      freeEditor.sendRequest('post', '/unpublish'),
      lockedEditor.sendRequest('post', '/publish'),
    ]);
    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});
