import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cropPose, getCameraViewSize, getCoverRect, getVideoRect, projectPoint } from './viewGeometry';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test.each([
  [{ width: 480, height: 640 }, PORTRAIT, { x: 36.75, y: 633 }],
  [{ width: 720, height: 1280 }, PORTRAIT, { x: 76.3, y: 633 }],
  [{ width: 640, height: 480 }, PORTRAIT, { x: -86.3, y: 633 }],
  [{ width: 1280, height: 720 }, PORTRAIT, { x: -180.1, y: 633 }],
  [{ width: 640, height: 480 }, LANDSCAPE, { x: 211, y: 353.25 }],
  [{ width: 1280, height: 720 }, LANDSCAPE, { x: 211, y: 313.7 }],
])('a joint of a %o picture that covers %o lands unstretched', (picture, view, expected) => {
  expect(projectPoint({ x: 0.25, y: 0.75 }, getCoverRect(picture, view))).toEqual({
    x: expect.closeTo(expected.x, 1),
    y: expect.closeTo(expected.y, 1),
  });
});

test('the camera fills an upright screen', () => {
  expect(getCameraViewSize({ width: 480, height: 640 }, PORTRAIT)).toEqual(PORTRAIT);
});

test('a sideways screen shows the camera’s whole height', () => {
  expect(getCameraViewSize({ width: 640, height: 480 }, LANDSCAPE)).toEqual({ width: 520, height: 390 });
});

test('a joint in the cropped part of the picture lies outside the view', () => {
  const [[x]] = cropPose([[0.1, 0.5, 1]], { width: 480, height: 640 }, PORTRAIT);
  expect(x).toBeLessThan(0);
});

test('the video is never cropped into the dancer', () => {
  const video = { width: 540, height: 960 };
  const dancer = { x: 30, y: 300, width: 400, height: 620 };
  const side = fc.integer({ min: 50, max: 2000 });
  const property = fc.property(fc.record({ width: side, height: side }), (view) => {
    const rect = getVideoRect(video, dancer, view);
    const scale = rect.width / video.width;
    expect(rect.x + dancer.x * scale).toBeGreaterThan(-0.01);
    expect(rect.y + dancer.y * scale).toBeGreaterThan(-0.01);
    expect(rect.x + (dancer.x + dancer.width) * scale).toBeLessThan(view.width + 0.01);
    expect(rect.y + (dancer.y + dancer.height) * scale).toBeLessThan(view.height + 0.01);
  });
  fc.assert(property, { seed: 1 });
});
