import { describe, expect, test } from 'vitest';
import { LIMB_JOINTS } from '@glowstep/core/scoring/limbs';
import { copyGuide } from '../../app/pose/copyGuide';
import { replaceLimbs } from '../../scoring/simulateLearner';
import { createSwingDance, scoreDance, standStill, swingDance, swingGuide } from './fixtures';

const OPTIONS = { guide: swingGuide, beatGrid: { beatMs: 500, firstCountMs: 0 } };

const delayLimb = (dance, limb, delayMs) => replaceLimbs(dance, [limb], (tMs) => dance(tMs - delayMs));

function liftHand(limb, height) {
  return (tMs) =>
    swingDance(tMs).map((joint, index) =>
      index === LIMB_JOINTS[limb].end ? { ...joint, y: joint.y - height } : joint,
    );
}

test.each([
  ['left_arm', 'late', delayLimb(swingDance, 'left_arm', 250)],
  ['right_leg', 'early', delayLimb(swingDance, 'right_leg', -250)],
  ['left_leg', 'small', replaceLimbs(swingDance, ['left_leg'], createSwingDance(0.3))],
  ['right_arm', 'high', liftHand('right_arm', 0.45)],
  ['left_arm', 'low', liftHand('left_arm', -0.45)],
])('only the %s is found %s', (limb, kind, dance) => {
  expect(scoreDance(dance, OPTIONS).faults).toMatchObject([{ limb, kind }]);
});

test.each([true, false])('a fault names her own side with isMirrored %s', (isMirrored) => {
  const dance = replaceLimbs(copyGuide(swingGuide, isMirrored), ['left_arm'], standStill);
  expect(scoreDance(dance, { ...OPTIONS, isMirrored })).toMatchObject({
    faults: [{ limb: 'left_arm' }],
    worstJoint: 'left_wrist',
  });
});

describe('an arm that drops during counts 5–8', () => {
  const range = { startMs: 2000, endMs: 4000 };
  const dance = (tMs) =>
    (tMs >= range.startMs && tMs < range.endMs ? liftHand('left_arm', -1.2) : swingDance)(tMs);
  const result = scoreDance(dance, OPTIONS);

  test('makes them the weakest passage', () => {
    expect(result.weakestPassage).toEqual(range);
  });

  test('costs nothing in the later beats', () => {
    const laterScores = result.beatScores
      .filter(({ startMs }) => startMs > range.endMs)
      .map(({ score }) => score);
    expect(new Set(laterScores)).toEqual(new Set([100]));
  });

  test('is reported there', () => {
    expect(result.faults).toEqual([{ limb: 'left_arm', kind: 'low', range }]);
  });

  test('is not praised, while her footwork is', () => {
    expect(result.strengths).toContain('footwork');
    expect(result.strengths).not.toContain('arms');
  });
});

test.each([
  ['timing', (tMs) => swingDance(tMs - 350)],
  ['fullSize', createSwingDance(0.8)],
])('%s is praised only when it was measured', (strength, flawedDance) => {
  expect(scoreDance(swingDance, OPTIONS).strengths).toContain(strength);
  const flawed = scoreDance(flawedDance, OPTIONS);
  expect(flawed.isPassed).toBe(true);
  expect(flawed.strengths).not.toContain(strength);
});
