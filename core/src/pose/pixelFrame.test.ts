import { expect, test } from 'vitest';
import { createPixelFrame, flipHorizontally, rotateClockwise } from './pixelFrame';

const PADDING = 99;
const frame = createPixelFrame({
  bytes: Uint8Array.from([1, 2, 3, PADDING, 4, 5, 6, PADDING].flatMap((value) => [value, 0, 0, 0])),
  width: 3,
  height: 2,
  bytesPerRow: 16,
  channelOrder: 'rgba',
});

function readRows({ bytes, width, height, origin, columnStride, rowStride }) {
  return Array.from({ length: height }, (_, y) =>
    Array.from({ length: width }, (_, x) => bytes[origin + x * columnStride + y * rowStride]).join(''),
  );
}

test('a frame skips the padding of each row', () => {
  expect(readRows(frame)).toEqual(['123', '456']);
});

test('flipHorizontally reverses each row', () => {
  expect(readRows(flipHorizontally(frame))).toEqual(['321', '654']);
});

test('rotateClockwise makes the bottom row the left column', () => {
  expect(readRows(rotateClockwise(frame))).toEqual(['41', '52', '63']);
});
