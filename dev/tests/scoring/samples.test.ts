import { describe, expect, test } from 'vitest';
import { copyGuide } from '../../app/pose/copyGuide';
import { readSampleTrack } from '../../samples/manifest';
import { getGreenShare, replayPhantom } from '../../scoring/replayPhantom';
import { scoreTrack } from '../../scoring/scoreTrack';
import { createImperfectDance, filmDance } from '../../scoring/simulateLearner';
import { routines, scoreDance, standStill } from './fixtures';

const CAMERA = { posesPerSecond: 15, jitter: 0.06 };

const cases = routines.flatMap(({ slug, chapters }, routineIndex) => {
  const otherChapters = routines[(routineIndex + 1) % routines.length].chapters;
  return chapters.map((chapter, index) => ({
    slug,
    index,
    chapter,
    otherChapter: otherChapters[index % otherChapters.length],
  }));
});

describe.each(cases)('$slug, chapter index $index', ({ chapter, otherChapter }) => {
  const guide = readSampleTrack(chapter);
  const options = { guide, beatGrid: chapter, tempo: 1, isMirrored: true };
  const imperfectLearner = filmDance(createImperfectDance(copyGuide(guide, true)), guide, CAMERA);

  test.each([true, false])('copying the screen scores 100 with isMirrored %s', (isMirrored) => {
    expect(scoreDance(copyGuide(guide, isMirrored), { ...options, isMirrored })).toMatchObject({
      score: 100,
      faults: [],
      weakestPassage: null,
    });
  });

  test('an imperfect learner passes', () => {
    expect(scoreTrack(imperfectLearner, options)).toMatchObject({ isPassed: true, reason: null });
  });

  test('her share of green is within 10 points of her score', () => {
    const greenShare = getGreenShare(replayPhantom(imperfectLearner, options));
    expect(Math.abs(greenShare - scoreTrack(imperfectLearner, options).score)).toBeLessThanOrEqual(10);
  });

  test('another routine does not pass', () => {
    expect(scoreDance(copyGuide(readSampleTrack(otherChapter), true), options, CAMERA).isPassed).toBe(false);
  });

  test('standing still gets no score', () => {
    expect(scoreDance(standStill, options, CAMERA)).toMatchObject({ score: null, reason: 'standingStill' });
  });
});
