import { beforeEach, describe, expect, it } from 'vitest';
import { listIntegers } from '@glowstep/core/scoring/statistics';
import { probeVideo } from '../../src/ffmpeg/probeVideo';
import { findBeatGrid } from '../../src/media/findBeatGrid';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import { setUpStudio } from '../support/studio';
import { generateNumberedVideo, readFrameIndexes, readPoseIndexes } from '../support/testVideos';

const studio = setUpStudio({ hasWorker: true });
beforeEach(skipWithoutFfmpeg);

async function expectSourceFrames({ videoUrl, poseTrackUrl }, expectedIndexes: number[]): Promise<void> {
  const track = await studio.readTrack(poseTrackUrl);
  expect(await readFrameIndexes(studio.getMediaPath(videoUrl))).toEqual(expectedIndexes);
  expect(readPoseIndexes(track)).toEqual(expectedIndexes);
  expect(track.frames.map(({ tMs }) => tMs)).toEqual(expectedIndexes.map((_, index) => index * 100));
}

describe('a routine video', () => {
  /** 14 s with count 1 at 1 s. Each chapter is given the track of the whole video. */
  async function createCutRoutine(ranges: [number, number][]) {
    const editor = await studio.createRoutine();
    for (const range of ranges) await editor.addTrackedChapter(...range, 14_000);
    await editor.applyChange('put', '/video', await generateNumberedVideo(14));
    await editor.waitForJobs();
    return editor;
  }

  it('is cut and joined in timeline order, with every pose on its frame', async () => {
    const editor = await createCutRoutine([
      [8470, 13_470],
      [1230, 6260],
    ]);
    await editor.applyChange('post', '/publish');

    const { chapters, joinedMedia } = await studio.getPublishedRoutine(editor.state.id);
    await expectSourceFrames(chapters[0], listIntegers(85, 134));
    await expectSourceFrames(chapters[1], listIntegers(12, 61));
    await expectSourceFrames(joinedMedia, [...listIntegers(12, 61), ...listIntegers(85, 134)]);
    expect(joinedMedia.segments).toEqual([
      { chapterId: chapters[1].id, startMs: 0, endMs: 5030 },
      { chapterId: chapters[0].id, startMs: 5030, endMs: 10_030 },
    ]);
  });

  it('keeps picture, poses, sound and counts together when a chapter is moved', async () => {
    const editor = await createCutRoutine([[1000, 7000]]);
    await editor.updateChapter(0, { startMs: 4800, endMs: 10_800 });
    expect(editor.state).toMatchObject({ chapters: [{ media: null }], blockers: [{ code: 'processing' }] });

    const [chapter] = (await editor.waitForJobs()).chapters;
    expect(chapter.beatMs).toBe(500);
    expect(chapter.firstCountMs).closeTo(200, 15);
    expect((await findBeatGrid(studio.getMediaPath(chapter.media.videoUrl))).firstCountMs).closeTo(200, 15);
    await expectSourceFrames(chapter.media, listIntegers(48, 107));
  });

  it("keeps an editor's corrected counts on the music when a chapter is moved", async () => {
    const editor = await createCutRoutine([[1000, 7000]]);
    await editor.updateChapter(0, { exactBpm: '60', firstCountMs: '1,5' });
    await editor.updateChapter(0, { startMs: 2000 });
    expect(editor.state).toMatchObject({ detectedBpm: 60, chapters: [{ beatMs: 1000, firstCountMs: 500 }] });
  });

  it('applies a correction on the timeline to its chapters', async () => {
    const editor = await createCutRoutine([[1000, 7000]]);
    await editor.applyChange('put', '/timeline', { chapters: editor.state.chapters, firstCountMs: 2000 });
    expect(editor.state.chapters).toMatchObject([{ beatMs: 500, firstCountMs: 1000 }]);
  });
});

describe('chapter clips', () => {
  it('are joined although they differ in shape and sound', async () => {
    const editor = await studio.createRoutine();
    const silentWideClip = await generateNumberedVideo(5, { size: '72x64', hasAudio: false });
    await editor.applyChange(
      'put',
      `${await editor.addTrackedChapter(0, 5000)}/video`,
      await generateNumberedVideo(6),
    );
    await editor.applyChange(
      'put',
      `${await editor.addTrackedChapter(20_000, 25_000)}/video`,
      silentWideClip,
    );
    await editor.waitForJobs();
    await editor.applyChange('post', '/publish');

    const { joinedMedia } = await studio.getPublishedRoutine(editor.state.id);
    await expectSourceFrames(joinedMedia, [...listIntegers(0, 49), ...listIntegers(0, 49)]);
    expect(await probeVideo(studio.getMediaPath(joinedMedia.videoUrl))).toMatchObject({
      width: 36,
      height: 64,
      hasAudio: true,
    });
    const { frames } = await studio.readTrack(joinedMedia.poseTrackUrl);
    const [noseY, letterboxedNoseY] = [0, 50].map((index) => frames[index].pts[0][1]);
    expect([noseY, letterboxedNoseY]).toEqual([0.2, 0.35]);
  });

  it('keep their detected beat against a form that was opened before them', async () => {
    const editor = await studio.createRoutine({ bpm: 90 });
    const chapterPath = await editor.addTrackedChapter(0, 6000);
    const staleEditor = await studio.openRoutine(editor.state.id);
    await editor.applyChange('put', `${chapterPath}/video`, await generateNumberedVideo(6));
    await editor.waitForJobs();
    expect((await staleEditor.updateChapter(0, { title: 'Opening' })).body.error.code).toBe('editConflict');
  });

  it('take their uploaded track with them when they are removed', async () => {
    const editor = await studio.createRoutine();
    const chapterPath = await editor.addTrackedChapter(0, 5000);
    await editor.applyChange('put', `${chapterPath}/video`, await generateNumberedVideo(5));
    const { blockers } = await editor.applyChange('delete', `${chapterPath}/video`);
    expect(blockers).toMatchObject([{ code: 'missingVideo' }, { code: 'missingPoseTrack' }]);
  });
});
