import { describe, expect, test } from 'vitest';
import { JOINT } from '@glowstep/core/pose/joints';
import { getGuideCoverage } from '@glowstep/core/scoring/guideCoverage';
import { ARMS, LEGS, LIMBS } from '@glowstep/core/scoring/limbs';
import { createRunScorer } from '@glowstep/core/scoring/runScorer';
import { mirrorSkeleton } from '@glowstep/core/scoring/skeleton';
import { copyGuide } from '../../app/pose/copyGuide';
import { readSampleTrack } from '../../samples/manifest';
import { scoreTrack } from '../../scoring/scoreTrack';
import { createImperfectDance, filmDance, replaceLimbs } from '../../scoring/simulateLearner';
import {
  createSwingDance,
  exactDance,
  guide,
  OPTIONS,
  routines,
  scoreDance,
  standStill,
  swingDance,
  swingGuide,
} from './fixtures';

const STEP_BACK = { score: null, reason: 'stepBack' };
const learner = filmDance(createImperfectDance(exactDance), guide);
const baseline = scoreTrack(learner, OPTIONS);
const middleIndex = Math.floor(learner.frames.length / 2);
const middleMs = learner.frames[middleIndex].tMs;

const scoreFrames = (frames, options = OPTIONS) => scoreTrack({ ...learner, frames }, options);

describe('out of view', () => {
  test('confident ankles below the edge of the image count as unseen', () => {
    expect(scoreDance(exactDance, {}, { center: { x: 0.5, y: 0.88 } })).toMatchObject(STEP_BACK);
  });

  test.each([
    [0.35, { isPassed: true }],
    [0.45, STEP_BACK],
  ])('no poses for %f of the run gives %o', (share, expected) => {
    expect(scoreFrames(learner.frames.slice(0, (1 - share) * learner.frames.length))).toMatchObject(expected);
  });

  test('walking out and coming back counts toward the limit', () => {
    const frames = learner.frames.map(({ tMs, pts }) => ({
      tMs,
      pts: Math.abs(tMs - middleMs) < middleMs / 2 ? null : pts,
    }));
    expect(scoreFrames(frames)).toMatchObject(STEP_BACK);
  });

  test('a body seen in only every third pose is not bridged into a score', () => {
    const frames = learner.frames.map(({ tMs, pts }, index) => ({ tMs, pts: index % 3 === 0 ? pts : null }));
    expect(scoreFrames(frames)).toMatchObject(STEP_BACK);
  });
});

describe('a guide that lacks its first half', () => {
  const partialGuide = { ...guide, frames: guide.frames.filter(({ tMs }) => tMs >= middleMs) };

  test('is not held against the learner', () => {
    expect(scoreFrames(learner.frames.slice(middleIndex), { ...OPTIONS, guide: partialGuide }).isPassed).toBe(
      true,
    );
  });

  test('has too little coverage to publish', () => {
    expect(getGuideCoverage(partialGuide, { startMs: 0, endMs: 2 * middleMs })).toEqual({
      share: expect.closeTo(0.5, 1),
      isScorable: false,
    });
  });
});

describe('playback', () => {
  test('poses during a pause change nothing', () => {
    const pause = new Array(300).fill({ tMs: middleMs, pts: filmDance(standStill, guide).frames[0].pts });
    expect(scoreFrames(learner.frames.toSpliced(middleIndex + 1, 0, ...pause))).toEqual(baseline);
  });

  test('a late pose from the end of the previous lap changes nothing', () => {
    expect(scoreFrames([learner.frames.at(-1), ...learner.frames])).toEqual(baseline);
  });

  test('rotating the phone mid-run costs at most a point', () => {
    const rotated = filmDance(createImperfectDance(exactDance), guide, {
      width: 640,
      height: 480,
      torsoPixels: 80,
    });
    const scorer = createRunScorer(OPTIONS);
    learner.frames.forEach(({ tMs }, index) => {
      const track = index < middleIndex ? learner : rotated;
      scorer.addPose(tMs, track.frames[index].pts, track);
    });
    expect(Math.abs(scorer.finish().score - baseline.score)).toBeLessThanOrEqual(1);
  });
});

describe('a range of the joined video', () => {
  const { joinedMedia, chapters } = routines[0];
  const joinedGuide = readSampleTrack(joinedMedia);
  const joinedDance = copyGuide(joinedGuide, true);
  const range = { startMs: chapters[1].startMs, endMs: chapters[1].endMs };
  const dance = (tMs) => (tMs >= range.startMs && tMs <= range.endMs ? joinedDance(tMs) : standStill());
  const result = scoreDance(dance, { guide: joinedGuide, range });

  test('is scored without the rest', () => {
    expect(result.score).toBeGreaterThanOrEqual(99);
  });

  test('has beats in the time of the joined video', () => {
    expect({ startMs: result.beatScores[0].startMs, endMs: result.beatScores.at(-1).endMs }).toEqual(range);
  });
});

describe('allowances', () => {
  const turnHead = (tMs) =>
    swingDance(tMs).map((joint, index) =>
      index < JOINT.leftEar ? { ...joint, x: joint.x + 0.3 * Math.sin(tMs / 500) } : joint,
    );

  test.each([
    ['a reaction time of 300 ms', (tMs) => swingDance(Math.max(0, tMs - 300))],
    ['limbs 20% longer', replaceLimbs(swingDance, LIMBS, swingDance, 1.2)],
    ['moves 20% smaller', createSwingDance(0.8)],
    ['looking elsewhere', turnHead],
  ])('%s costs nothing', (_, dance) => {
    expect(scoreDance(dance, { guide: swingGuide }).score).toBe(100);
  });

  test('holding a pose that the guide holds is not standing still', () => {
    expect(scoreDance(standStill, { guide: filmDance(standStill, guide) }, { jitter: 0.04 }).score).toBe(100);
  });
});

describe('a run that is not the dance', () => {
  test.each([
    ['stopped', (tMs) => (tMs < middleMs ? swingDance(tMs) : standStill())],
    ['marking', createSwingDance(0.5)],
    ['armsResting', replaceLimbs(swingDance, ARMS, standStill)],
    ['legsResting', replaceLimbs(swingDance, LEGS, standStill)],
  ])('has its pass withheld for %s', (reason, dance) => {
    expect(scoreDance(dance, { guide: swingGuide })).toMatchObject({ score: null, isPassed: false, reason });
  });

  test.each([
    ['otherSide', (tMs) => mirrorSkeleton(swingDance(tMs))],
    ['behindBeat', (tMs) => swingDance(tMs - 800)],
    ['aheadOfBeat', (tMs) => swingDance(tMs + 550)],
    ['otherDance', exactDance],
  ])('keeps a score below 70, explained by %s', (mismatch, dance) => {
    const result = scoreDance(dance, { guide: swingGuide });
    expect(result).toMatchObject({ reason: null, mismatch });
    expect(result.score).toBeLessThan(70);
  });
});
