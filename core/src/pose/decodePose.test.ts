import { expect, test } from 'vitest';
import { decodePose } from './decodePose';
import { JOINT, JOINT_COUNT } from './joints';
import { HEATMAP_SIZE, VALUES_PER_LANDMARK } from './model';

const LEFT_ANKLE_LANDMARK = 27;
/** Input pixels are frame pixels, and the frame ends 56 pixels above the crop's bottom edge. */
const CROP = { centerX: 128, centerY: 128, size: 256, angle: 0 };
const FRAME_SIZE = { width: 400, height: 200 };

function decodeLeftAnkle({ x, y, visibility = 20, presence = 20, peak }) {
  const landmarks = new Float32Array(39 * VALUES_PER_LANDMARK);
  landmarks.set([x, y, 0, visibility, presence], LEFT_ANKLE_LANDMARK * VALUES_PER_LANDMARK);
  const heatmap = new Float32Array(HEATMAP_SIZE ** 2 * JOINT_COUNT).fill(-30);
  if (peak) heatmap[(peak.row * HEATMAP_SIZE + peak.column) * JOINT_COUNT + JOINT.leftAnkle] = peak.logit;
  return decodePose(landmarks, heatmap, CROP, FRAME_SIZE)[JOINT.leftAnkle].map((value) =>
    Number(value.toFixed(4)),
  );
}

test('converts input pixels to fractions of the frame', () => {
  expect(decodeLeftAnkle({ x: 100, y: 150 })).toEqual([0.25, 0.75, 1]);
});

test.each(['visibility', 'presence'])('a low %s logit limits the confidence', (logitName) => {
  expect(decodeLeftAnkle({ x: 100, y: 150, [logitName]: 0 })[2]).toBe(0.5);
});

test('a confident landmark outside the frame has confidence 0', () => {
  expect(decodeLeftAnkle({ x: 100, y: 210 })).toEqual([0.25, 1.05, 0]);
});

test('moves a joint onto a nearby heatmap peak', () => {
  expect(decodeLeftAnkle({ x: 100, y: 150, peak: { column: 27, row: 36, logit: 2 } })).toEqual([
    0.27, 0.72, 1,
  ]);
});

test.each([
  ['weak', { column: 27, row: 36, logit: -2 }],
  ['distant', { column: 40, row: 36, logit: 2 }],
])('ignores a %s heatmap peak', (_, peak) => {
  expect(decodeLeftAnkle({ x: 100, y: 150, peak })).toEqual([0.25, 0.75, 1]);
});
