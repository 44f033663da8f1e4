import { readdirSync, readFileSync, statSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { DIFFICULTIES, STYLES } from '@glowstep/core/contract/enums';
import { getDistance } from '@glowstep/core/scoring/point';
import { toSkeleton } from '@glowstep/core/scoring/skeleton';
import { getLengthMs, getTotalLengthMs } from '@glowstep/core/studio/chapterTimes';
import { MAX_CHAPTER_MS } from '@glowstep/core/studio/limits';
import { reviewTrack } from '@glowstep/core/studio/reviewTrack';
import { probeVideo } from '@glowstep/server/ffmpeg/probeVideo';
import { skipWithoutFfmpeg } from '../../server/tests/support/ffmpeg';
import { getSamplePath, readSampleRoutines, readSampleTrack, SAMPLE_DIRECTORY } from '../samples/manifest';
import { createExactTrack } from '../samples/rendering/exactTrack';
import { createManifestEntry } from '../samples/rendering/manifestEntry';
import { ROUTINE_DEFINITIONS } from '../samples/routines/catalogue';

/** Leaves room for a loop from 2 s to 6 s. */
const MIN_SAMPLE_CHAPTER_MS = 7000;
/** The length of a hand, as a fraction of the frame's width. */
const MIN_EDGE_MARGIN = 0.08;
/** About 6 m/s at the dancer's scale. */
const MAX_PIXELS_PER_FRAME = 60;

const routines = readSampleRoutines();

describe('sample catalogue', () => {
  test('covers the five styles', () => {
    const expectedStyles = STYLES.filter((style) => style !== 'other');
    expect(new Set(routines.map(({ style }) => style))).toEqual(new Set(expectedStyles));
  });

  test('covers every difficulty', () => {
    expect(new Set(routines.map(({ difficulty }) => difficulty))).toEqual(new Set(DIFFICULTIES));
  });

  test('only the first two routines are free', () => {
    expect(routines.filter(({ isFree }) => isFree)).toEqual(routines.slice(0, 2));
  });

  test('the chapter that browser tests dance lasts 8 s', () => {
    expect(getLengthMs(routines[0].chapters[0])).toBe(8000);
  });

  test('tempos and chapter times are integers, as their database columns require', () => {
    const values = routines.flatMap(({ bpm, chapters }) => [bpm, ...chapters.map(({ endMs }) => endMs)]);
    expect(values.filter((value) => !Number.isInteger(value))).toEqual([]);
  });

  test('the manifest matches the routine definitions', () => {
    expect(routines).toEqual(ROUTINE_DEFINITIONS.map(createManifestEntry));
  });

  test('the output is under 30 MB', () => {
    const fileNames = readdirSync(SAMPLE_DIRECTORY, { recursive: true });
    const byteCount = fileNames.reduce(
      (total, fileName) => total + statSync(getSamplePath(fileName)).size,
      0,
    );
    expect(byteCount).toBeLessThan(30_000_000);
  });
});

describe.each(routines)('sample routine $slug', ({ slug, chapters, joinedMedia }) => {
  const joinedClip = { ...joinedMedia, startMs: 0, endMs: getTotalLengthMs(chapters) };
  const clips = [...chapters, joinedClip];
  const joinedTrack = readSampleTrack(joinedMedia);

  test('has two to four chapters', () => {
    expect([2, 3, 4]).toContain(chapters.length);
  });

  test('chapters last between 7 and 60 s', () => {
    expect(Math.min(...chapters.map(getLengthMs))).toBeGreaterThanOrEqual(MIN_SAMPLE_CHAPTER_MS);
    expect(Math.max(...chapters.map(getLengthMs))).toBeLessThanOrEqual(MAX_CHAPTER_MS);
  });

  test('chapters are whole eight-counts', () => {
    for (const chapter of chapters) expect(getLengthMs(chapter) % (8 * chapter.beatMs)).toBe(0);
  });

  test('pose tracks match the choreography', () => {
    const definition = ROUTINE_DEFINITIONS.find(({ listing }) => listing.slug === slug);
    for (const clip of clips) {
      const expectedJson = JSON.stringify(createExactTrack(definition, clip));
      const isCurrent = readFileSync(getSamplePath(clip.poseTrackFile), 'utf8') === expectedJson;
      expect(isCurrent, `${clip.poseTrackFile} is stale: run "npm run samples ${slug}"`).toBe(true);
    }
  });

  test("pose tracks pass Studio's review", () => {
    for (const chapter of chapters) {
      expect(reviewTrack(readSampleTrack(chapter), getLengthMs(chapter))).toEqual({
        defect: null,
        warnings: [],
      });
    }
  });

  test('the whole body stays in frame', () => {
    const margins = joinedTrack.frames.map(({ pts }) =>
      Math.min(...pts.flatMap(([x, y]) => [x, 1 - x, y, 1 - y])),
    );
    expect(Math.min(...margins)).toBeGreaterThan(MIN_EDGE_MARGIN);
  });

  test('no joint jumps between frames', () => {
    const skeletons = joinedTrack.frames.map(({ pts }) => toSkeleton(pts, joinedTrack));
    const distances = skeletons
      .slice(1)
      .map((skeleton, index) =>
        Math.max(...skeleton.map((point, joint) => getDistance(skeletons[index][joint], point))),
      );
    expect(Math.max(...distances)).toBeLessThan(MAX_PIXELS_PER_FRAME);
  });

  describe('videos', () => {
    beforeEach(skipWithoutFfmpeg);

    test('have audio and the size, frame rate and frame count of their pose tracks', async () => {
      for (const clip of clips) {
        const { width, height, fps, frames } = readSampleTrack(clip);
        const video = await probeVideo(getSamplePath(clip.videoFile));
        expect(video).toMatchObject({ width, height, fps, hasAudio: true });
        // Some ffprobe versions count the audio encoder's delay, which is shorter than a frame.
        expect(Math.floor((video.durationMs * fps) / 1000)).toBe(frames.length);
      }
    });
  });
});
