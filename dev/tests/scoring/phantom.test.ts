import { describe, expect, test } from 'vitest';
import { createLivePhantom } from '@glowstep/core/phantom/livePhantom';
import { JOINT } from '@glowstep/core/pose/joints';
import { LIMBS } from '@glowstep/core/scoring/limbs';
import { addPoints, getDistance } from '@glowstep/core/scoring/point';
import { mirrorSkeleton } from '@glowstep/core/scoring/skeleton';
import { findMedian } from '@glowstep/core/scoring/statistics';
import { getStanceSkeleton } from '../../app/pose/stances';
import { getGreenShare, replayPhantom } from '../../scoring/replayPhantom';
import { createImperfectDance, filmDance, replaceLimbs } from '../../scoring/simulateLearner';
import { exactDance, guide, OPTIONS, standStill, swingDance, swingGuide } from './fixtures';

const CAMERA = { width: 1000, height: 1000, torsoPixels: 100 };
/** One torso length as a fraction of `CAMERA`'s image. */
const TORSO = 0.1;

const raiseLeftArm = () => getStanceSkeleton('oneHand');
const raiseRightArm = () => mirrorSkeleton(raiseLeftArm());

function replayDance(dance, overrides = {}, camera = {}) {
  return replayPhantom(filmDance(dance, guide, { ...CAMERA, ...camera }), { ...OPTIONS, ...overrides });
}

function getLargestGap(points, pose) {
  return Math.max(...pose.map(([x, y], index) => getDistance(points[index], { x: 1 - x, y })));
}

describe.each([
  [true, raiseLeftArm],
  [false, raiseRightArm],
])('with isMirrored %s and the arm on the left of the screen raised', (isMirrored, guideDance) => {
  const options = { guide: filmDance(guideDance, guide), isMirrored };

  test('her left wrist glows there when she raises it', () => {
    const { points, matches } = replayDance(raiseLeftArm, options).at(-1);
    expect(matches[JOINT.leftWrist]).toBe(true);
    expect(points[JOINT.leftWrist].x).toBeLessThan(points[JOINT.nose].x);
    expect(points[JOINT.leftWrist].y).toBeLessThan(points[JOINT.nose].y);
  });

  test('only her left wrist is amber while she does not', () => {
    const { matches } = replayDance(standStill, options).at(-1);
    expect([matches[JOINT.leftWrist], matches[JOINT.rightWrist]]).toEqual([false, true]);
  });
});

describe('the figure', () => {
  test('takes her place, size and build', () => {
    const learner = filmDance(replaceLimbs(exactDance, LIMBS, exactDance, 1.2), guide, {
      ...CAMERA,
      center: { x: 0.3, y: 0.6 },
    });
    const frames = replayPhantom(learner, OPTIONS);
    const gaps = frames.map(({ points }, index) => getLargestGap(points, learner.frames[index].pts));
    expect(findMedian(gaps)).toBeLessThan(0.08 * TORSO);
  });

  test('shows a side step that she does not take', () => {
    const sideStep = (tMs) =>
      standStill().map((joint) => addPoints(joint, { x: 0.5 * Math.sin(tMs / 300), y: 0 }));
    const positions = replayDance(standStill, { guide: filmDance(sideStep, guide) }).map(
      ({ points }) => points[JOINT.nose].x,
    );
    expect(Math.max(...positions) - Math.min(...positions)).toBeGreaterThan(0.9 * TORSO);
  });

  test('does not pass on the jitter of her pose', () => {
    const frames = replayDance(standStill, { guide: filmDance(standStill, guide) }, { jitter: 0.08 });
    const wrists = frames.slice(30).map(({ points }) => points[JOINT.leftWrist]);
    const steps = wrists.slice(1).map((wrist, index) => getDistance(wrist, wrists[index]));
    expect(Math.max(...steps)).toBeLessThan(0.02 * TORSO);
  });

  test('keeps a wrist that the guide hides for a moment', () => {
    const hideWrist = (tMs) =>
      tMs > 1000 && tMs < 1500 ? exactDance(tMs).with(JOINT.leftWrist, null) : exactDance(tMs);
    const frames = replayDance(exactDance, { guide: filmDance(hideWrist, guide) });
    expect(frames.filter(({ points }) => !points[JOINT.leftWrist])).toEqual([]);
  });

  test('is on her at once after the phone is rotated', () => {
    const phantom = createLivePhantom({ ...OPTIONS, guide: filmDance(standStill, guide) });
    const upright = filmDance(standStill, guide);
    const sideways = filmDance(standStill, guide, { width: 1280, height: 720 });
    phantom.addPose(0, upright.frames[0].pts, upright, 1);
    phantom.addPose(33, sideways.frames[1].pts, sideways, 1);
    expect(getLargestGap(phantom.getFrame(33).points, sideways.frames[1].pts)).toBeCloseTo(0);
  });
});

describe('the glow', () => {
  const learner = filmDance(exactDance, guide);

  function danceOneSecond() {
    const phantom = createLivePhantom(OPTIONS);
    for (const { tMs, pts } of learner.frames.slice(0, 31)) phantom.addPose(tMs, pts, learner, 1);
    expect(phantom.getFrame(1000).matches).not.toContain(false);
    return phantom;
  }

  test('allows for her lag', () => {
    expect(getGreenShare(replayDance((tMs) => exactDance(tMs - 250)))).toBeGreaterThan(95);
  });

  test('holds each colour for at least a quarter of a second', () => {
    const frames = replayDance(createImperfectDance(exactDance), {}, { jitter: 0.1 });
    const states = frames.map(({ matches }) => matches[JOINT.leftWrist]);
    const changeIndices = [...states.keys()].filter(
      (index) => index > 0 && states[index] !== states[index - 1],
    );
    const holdTimesMs = changeIndices
      .slice(1)
      .map((index, order) => ((index - changeIndices[order]) * 1000) / 30);
    expect(holdTimesMs.length).toBeGreaterThan(0);
    expect(Math.min(...holdTimesMs)).toBeGreaterThanOrEqual(250);
  });

  test('clears at once when she walks out', () => {
    const phantom = danceOneSecond();
    phantom.addPose(1033, null, learner, 1);
    expect(phantom.getFrame(1033).matches).not.toContain(true);
  });

  test('clears when poses stop arriving', () => {
    expect(danceOneSecond().getFrame(1700).matches).not.toContain(true);
  });

  test.each([
    [1, true],
    [12, false],
  ])('after %i poses without a hip is still on: %s', (poseCount, expected) => {
    const phantom = danceOneSecond();
    const frames = learner.frames.slice(31, 31 + poseCount);
    for (const { tMs, pts } of frames) phantom.addPose(tMs, pts.with(JOINT.leftHip, [0, 0, 0]), learner, 1);
    expect(phantom.getFrame(frames.at(-1).tMs).matches.includes(true)).toBe(expected);
  });
});

test('isFollowing turns off when she stops dancing, and on when she resumes', () => {
  const dance = (tMs) => (tMs > 2000 && tMs < 5000 ? standStill() : swingDance(tMs - 200));
  const frames = replayDance(dance, { guide: swingGuide });
  expect([2, 4, 7].map((second) => frames[30 * second].isFollowing)).toEqual([true, false, true]);
});
