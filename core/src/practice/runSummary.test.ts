import { expect, test } from 'vitest';
import { selectDrillPassage, summarizeRun } from './runSummary';

const CLIP = {
  durationMs: 40_000,
  segments: [
    { chapterId: 'short', startMs: 0, endMs: 10_000 },
    { chapterId: 'long', startMs: 10_000, endMs: 40_000 },
  ],
};

test('the overall score weights each chapter by its length', () => {
  expect(summarizeRun(CLIP, [{ score: 40 }, { score: 80 }])).toMatchObject({ score: 70, isPassed: true });
});

test('the tips come from the chapter with the lowest score', () => {
  expect(summarizeRun(CLIP, [{ score: 90 }, { score: 80 }]).weakestChapter.segment.chapterId).toBe('long');
});

test('a chapter danced out of view leaves no overall score, and gives the reason', () => {
  const summary = summarizeRun(CLIP, [{ score: null, reason: 'stepBack' }, { score: 95 }]);
  expect(summary).toMatchObject({
    score: null,
    isPassed: false,
    weakestChapter: { result: { reason: 'stepBack' } },
  });
});

test('a chapter without a guide is left out of the overall score', () => {
  expect(summarizeRun(CLIP, [{ score: null, reason: 'noGuide' }, { score: 95 }]).score).toBe(95);
});

test('the weakest passage can lie in the better chapter', () => {
  const createResult = (score, passage) => ({ score, weakestPassage: passage, beatScores: [passage] });
  const weakPassage = { startMs: 12_000, endMs: 14_000, score: 20 };
  const results = [createResult(71, { startMs: 0, endMs: 2000, score: 65 }), createResult(87, weakPassage)];
  expect(selectDrillPassage(results)).toBe(weakPassage);
});
