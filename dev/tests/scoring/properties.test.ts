import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getOppositeJoint } from '@glowstep/core/scoring/skeleton';
import { copyGuide } from '../../app/pose/copyGuide';
import { readSampleTrack } from '../../samples/manifest';
import { replayPhantom } from '../../scoring/replayPhantom';
import { scoreTrack } from '../../scoring/scoreTrack';
import { createImperfectDance, filmDance } from '../../scoring/simulateLearner';
import { guide, OPTIONS, routines, scoreDance } from './fixtures';

const SETTINGS = { seed: 17, numRuns: 12 };

const createRange = (min, max) => fc.double({ min, max, noNaN: true });

const runs = fc
  .record({
    chapter: fc.constantFrom(...routines.flatMap(({ chapters }) => chapters)),
    tempo: fc.constantFrom(0.25, 0.5, 0.75, 0.9, 1),
    isMirrored: fc.boolean(),
  })
  .map(({ chapter, tempo, isMirrored }) => {
    const track = readSampleTrack(chapter);
    const dance = createImperfectDance(copyGuide(track, isMirrored), tempo);
    return { dance, options: { guide: track, beatGrid: chapter, tempo, isMirrored } };
  });

function mirrorTrack(track) {
  const mirrorPose = (pose) =>
    pose.map((_, index) => pose[getOppositeJoint(index)]).map(([x, y, confidence]) => [1 - x, y, confidence]);
  return { ...track, frames: track.frames.map(({ tMs, pts }) => ({ tMs, pts: mirrorPose(pts) })) };
}

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listNumbers) : [];
}

test.each([
  ['moving', fc.record({ center: fc.record({ x: createRange(0.35, 0.65), y: createRange(0.3, 0.75) }) })],
  ['scaling', fc.record({ torsoPixels: createRange(20, 110) })],
  [
    're-framing',
    fc.record({ width: fc.integer({ min: 480, max: 1920 }), height: fc.integer({ min: 480, max: 1920 }) }),
  ],
])('%s the learner leaves the score alone', (_, cameras) => {
  const distantCamera = { torsoPixels: 70 };
  const property = fc.property(runs, cameras, ({ dance, options }, camera) => {
    const expected = scoreDance(dance, options, distantCamera);
    expect(expected.isPassed).toBe(true);
    expect(scoreDance(dance, options, { ...distantCamera, ...camera }).score).toBe(expected.score);
  });
  fc.assert(property, SETTINGS);
});

test('mirroring both sides leaves the score alone', () => {
  const property = fc.property(runs, ({ dance, options }) => {
    const learner = filmDance(dance, options.guide);
    const mirrored = scoreTrack(mirrorTrack(learner), { ...options, guide: mirrorTrack(options.guide) });
    expect(mirrored).toMatchObject({ score: scoreTrack(learner, options).score, isPassed: true });
  });
  fc.assert(property, SETTINGS);
});

test('10 and 30 poses a second agree within 3', () => {
  const property = fc.property(runs, ({ dance, options }) => {
    const [slow, fast] = [10, 30].map((posesPerSecond) => scoreDance(dance, options, { posesPerSecond }));
    expect(slow.isPassed).toBe(true);
    expect(Math.abs(slow.score - fast.score)).toBeLessThanOrEqual(3);
  });
  fc.assert(property, SETTINGS);
});

const DEGENERATE_TRACKS = [
  ['empty', []],
  ['single-frame', guide.frames.slice(0, 1)],
  ['zero-size', guide.frames.map(({ tMs, pts }) => ({ tMs, pts: pts.map(() => [0.5, 0.5, 1]) }))],
  ['NaN', guide.frames.map(({ tMs, pts }) => ({ tMs, pts: pts.map(() => [NaN, NaN, 1]) }))],
];

test.each(DEGENERATE_TRACKS)('a learner track that is %s gets no score', (_, frames) => {
  expect(scoreTrack({ ...guide, frames }, OPTIONS)).toMatchObject({ score: null, reason: 'stepBack' });
});

test.each(DEGENERATE_TRACKS)('a guide track that is %s gives no score', (_, frames) => {
  expect(scoreTrack(guide, { ...OPTIONS, guide: { ...guide, frames } })).toMatchObject({
    score: null,
    reason: 'noGuide',
  });
});

test('arbitrary tracks never produce NaN', () => {
  const coordinate = fc.integer({ min: 0, max: 4 }).map((step) => step / 4);
  const poses = fc.array(fc.tuple(coordinate, coordinate, fc.constantFrom(...new Array(15).fill(1), 0)), {
    minLength: 17,
    maxLength: 17,
  });
  const tracks = fc
    .array(poses)
    .map((list) => ({ ...guide, frames: list.map((pts, index) => ({ tMs: index * 100, pts })) }));
  const property = fc.property(tracks, tracks, (learner, track) => {
    const options = { ...OPTIONS, guide: track };
    const numbers = listNumbers([scoreTrack(learner, options), replayPhantom(learner, options)]);
    expect(numbers.filter((value) => !Number.isFinite(value))).toEqual([]);
  });
  fc.assert(property, { ...SETTINGS, numRuns: 200 });
});
