import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toFramePoint } from './crop';
import { cropFrame } from './cropFrame';
import { INPUT_SIZE } from './model';
import { createRgbaFrame } from './pixelFrame';

const FRAME_SIZE = { width: 200, height: 100 };
const CENTRAL_CROP = { centerX: 100, centerY: 50, size: 200, angle: 0 };

/** Red is the pixel's x, green its y, and blue is 255. */
const coordinateFrame = createRgbaFrame(
  Uint8Array.from(
    Array.from({ length: FRAME_SIZE.width * FRAME_SIZE.height }, (_, index) => [
      index % FRAME_SIZE.width,
      index / FRAME_SIZE.width,
      255,
      255,
    ]).flat(),
  ),
  FRAME_SIZE,
);

function readCropPixel(frame, crop, column, row, { inputWidth = INPUT_SIZE, sampling = 'nearest' } = {}) {
  const input = new Float32Array(INPUT_SIZE * inputWidth * 3).fill(1);
  cropFrame(frame, crop, sampling, input);
  const offset = (row * inputWidth + column) * 3;
  return Array.from(input.subarray(offset, offset + 3), (value) => Math.round(value * 255));
}

test('samples the pixel that toFramePoint names, at any angle', () => {
  const inputCoordinate = fc.nat(INPUT_SIZE - 1);
  fc.assert(
    fc.property(inputCoordinate, inputCoordinate, fc.nat(62), (column, row, angleTenths) => {
      const crop = { ...CENTRAL_CROP, size: 60, angle: angleTenths / 10 };
      const { x, y } = toFramePoint(crop, column + 0.5, row + 0.5);
      expect(readCropPixel(coordinateFrame, crop, column, row)).toEqual([Math.floor(x), Math.floor(y), 255]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('bilinear sampling blends the pixels around a point', () => {
  const frame = createRgbaFrame(Uint8Array.from([0, 80, 160, 240].flatMap((red) => [red, 0, 0, 255])), {
    width: 2,
    height: 2,
  });
  const crop = { centerX: 0.75, centerY: 1, size: 0, angle: 0 };
  expect(readCropPixel(frame, crop, 0, 0, { sampling: 'bilinear' })).toEqual([100, 0, 0]);
});

test('is black outside the frame, whatever the input held before', () => {
  expect(readCropPixel(coordinateFrame, CENTRAL_CROP, 128, 10)).toEqual([0, 0, 0]);
});

test('converts BGRA to RGB', () => {
  expect(readCropPixel({ ...coordinateFrame, channelOrder: 'bgra' }, CENTRAL_CROP, 128, 128)).toEqual([
    255, 50, 100,
  ]);
});

test('a narrow input gets the central columns', () => {
  expect(readCropPixel(coordinateFrame, CENTRAL_CROP, 0, 128, { inputWidth: 192 })).toEqual([25, 50, 255]);
});
