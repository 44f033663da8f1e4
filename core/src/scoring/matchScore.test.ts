import { describe, expect, test } from 'vitest';
import { JOINT } from '../pose/joints';
import { computeMatchScore, matchJoints } from './matchScore';
import { toSkeleton } from './skeleton';

/** Every joint at the hips except the shoulders, one torso length above. */
function createSkeleton(changes = {}) {
  const shoulder = { x: 0, y: -1 };
  const joints = { [JOINT.leftShoulder]: shoulder, [JOINT.rightShoulder]: shoulder, ...changes };
  return Object.assign(new Array(17).fill({ x: 0, y: 0 }), joints);
}

function hideJoints(indices) {
  return createSkeleton(Object.fromEntries(indices.map((index) => [index, null])));
}

function createFrame(matchedCount, missedCount) {
  return Array.from({ length: 17 }, (_, index) =>
    index < matchedCount + missedCount ? index < matchedCount : null,
  );
}

describe('a joint', () => {
  test.each([
    [0.15, true],
    [0.1501, false],
  ])('at a distance of %f matches: %s', (distance, expected) => {
    const learner = createSkeleton({ [JOINT.leftWrist]: { x: distance, y: 0 } });
    expect(matchJoints(learner, createSkeleton())[JOINT.leftWrist]).toBe(expected);
  });

  test.each([
    [0.5, { x: 100, y: 50 }],
    [0.499, null],
  ])('with a confidence of %f becomes %o', (confidence, expected) => {
    expect(toSkeleton([[0.5, 0.5, confidence]], { width: 200, height: 100 })).toEqual([expected]);
  });

  test('is compared only when both sides show it', () => {
    expect(matchJoints(hideJoints([0]), hideJoints([1])).slice(0, 3)).toEqual([null, null, true]);
  });
});

describe('a frame', () => {
  test('is centred on the hips and scaled by the torso', () => {
    const guide = createSkeleton({ [JOINT.leftWrist]: { x: 1, y: -1 } });
    const learner = guide.map(({ x, y }) => ({ x: 300 + 80 * x, y: 500 + 80 * y }));
    expect(matchJoints(learner, guide)).toEqual(createFrame(17, 0));
  });

  test('counts with 8 visible joints', () => {
    expect(matchJoints(hideJoints([0, 1, 2, 3, 4, 7, 8, 9, 10]), createSkeleton())).not.toBeNull();
  });

  test('does not count with 7 visible joints', () => {
    expect(matchJoints(hideJoints([0, 1, 2, 3, 4, 7, 8, 9, 10, 13]), createSkeleton())).toBeNull();
  });
});

describe('a run', () => {
  test('scores the mean of its frames, each by its own compared joints', () => {
    expect(computeMatchScore([createFrame(17, 0), createFrame(4, 4)])).toBe(75);
  });

  test.each([
    [12, 71],
    [13, 76],
  ])('with %i of 17 joints matched rounds to %i', (matchedCount, expected) => {
    expect(computeMatchScore([createFrame(matchedCount, 17 - matchedCount)])).toBe(expected);
  });

  test.each([
    [40, 100],
    [41, null],
  ])('with %i of 100 frames not counting scores %s', (uncountedCount, expected) => {
    const frames = Array.from({ length: 100 }, (_, index) =>
      index < uncountedCount ? null : createFrame(17, 0),
    );
    expect(computeMatchScore(frames)).toBe(expected);
  });

  test('without frames has no score', () => {
    expect(computeMatchScore([])).toBeNull();
  });
});
