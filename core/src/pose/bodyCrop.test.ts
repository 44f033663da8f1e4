import { expect, test } from 'vitest';
import { getBodyCrop } from './bodyCrop';
import { VALUES_PER_LANDMARK } from './model';

function getCropOfBody(center, top) {
  const landmarks = new Float32Array(39 * VALUES_PER_LANDMARK);
  landmarks.set(center, 33 * VALUES_PER_LANDMARK);
  landmarks.set(top, 34 * VALUES_PER_LANDMARK);
  return getBodyCrop(landmarks, { centerX: 256, centerY: 256, size: 512, angle: 0 });
}

test('is centred on the hips, at 2.5 times the radius of the body', () => {
  expect(getCropOfBody([96, 128], [96, 48])).toEqual({ centerX: 192, centerY: 256, size: 400, angle: 0 });
});

test('turns clockwise with a body that leans to the right', () => {
  expect(getCropOfBody([96, 128], [146, 78]).angle).toBeCloseTo(Math.PI / 4);
});
