import type { Size } from './types';

/** Four bytes per pixel, as a camera or a decoder stores them. */
export interface PixelBuffer extends Size {
  bytes: Uint8Array | Uint8ClampedArray;
  bytesPerRow: number;
  channelOrder: 'rgba' | 'bgra';
}

/**
 * A view of a pixel buffer: pixel (x, y) starts at byte `origin + x * columnStride + y * rowStride`.
 * Rotating or flipping the view changes only these three numbers, and copies nothing.
 */
export interface PixelFrame extends Size {
  bytes: PixelBuffer['bytes'];
  channelOrder: PixelBuffer['channelOrder'];
  origin: number;
  columnStride: number;
  rowStride: number;
}

export const BYTES_PER_PIXEL = 4;

export function createPixelFrame({
  bytes,
  width,
  height,
  bytesPerRow,
  channelOrder,
}: PixelBuffer): PixelFrame {
  'worklet';
  return {
    bytes,
    channelOrder,
    width,
    height,
    origin: 0,
    columnStride: BYTES_PER_PIXEL,
    rowStride: bytesPerRow,
  };
}

/** For RGBA rows without padding. */
export function createRgbaFrame(bytes: PixelBuffer['bytes'], { width, height }: Size): PixelFrame {
  return createPixelFrame({
    bytes,
    width,
    height,
    bytesPerRow: width * BYTES_PER_PIXEL,
    channelOrder: 'rgba',
  });
}

export function flipHorizontally(frame: PixelFrame): PixelFrame {
  'worklet';
  return {
    ...frame,
    origin: frame.origin + (frame.width - 1) * frame.columnStride,
    columnStride: -frame.columnStride,
  };
}

export function rotateClockwise(frame: PixelFrame): PixelFrame {
  'worklet';
  return {
    ...frame,
    width: frame.height,
    height: frame.width,
    origin: frame.origin + (frame.height - 1) * frame.rowStride,
    columnStride: -frame.rowStride,
    rowStride: frame.columnStride,
  };
}
