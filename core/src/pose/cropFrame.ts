import { toFramePoint, type Crop } from './crop';
import { INPUT_SIZE } from './model';
import type { PixelFrame } from './pixelFrame';

/** `bilinear` gives steadier joints in a noisy picture, but is too slow on phones, which have no JIT. */
export type Sampling = 'nearest' | 'bilinear';

/** The value of one channel at (x, y), blended from the four pixels around that point. */
function interpolateChannel(frame: PixelFrame, x: number, y: number, channelOffset: number): number {
  'worklet';
  const { bytes, columnStride, rowStride } = frame;
  // Pixel centres are at half coordinates.
  const column = Math.min(frame.width - 2, (x - 0.5) | 0);
  const row = Math.min(frame.height - 2, (y - 0.5) | 0);
  const fractionX = x - 0.5 - column;
  const above = frame.origin + column * columnStride + row * rowStride + channelOffset;
  const below = above + rowStride;
  const top = bytes[above] + (bytes[above + columnStride] - bytes[above]) * fractionX;
  const bottom = bytes[below] + (bytes[below + columnStride] - bytes[below]) * fractionX;
  return top + (bottom - top) * (y - 0.5 - row);
}

/** Fills the model's `input` with the central columns of `crop`, black outside the frame. */
export function cropFrame(frame: PixelFrame, crop: Crop, sampling: Sampling, input: Float32Array): void {
  'worklet';
  const { bytes, width, height, origin, columnStride, rowStride } = frame;
  const redOffset = frame.channelOrder === 'rgba' ? 0 : 2;
  const blueOffset = 2 - redOffset;
  const rowLength = input.length / INPUT_SIZE;
  const firstColumn = (INPUT_SIZE - rowLength / 3) / 2;
  const stepX = (Math.cos(crop.angle) * crop.size) / INPUT_SIZE;
  const stepY = (Math.sin(crop.angle) * crop.size) / INPUT_SIZE;
  const scale = 1 / 255;
  const isNearest = sampling === 'nearest';

  input.fill(0);
  for (let row = 0; row < INPUT_SIZE; row++) {
    let { x, y } = toFramePoint(crop, firstColumn + 0.5, row + 0.5);
    const rowEnd = (row + 1) * rowLength;
    for (let target = row * rowLength; target < rowEnd; target += 3, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      if (isNearest) {
        const source = origin + (x | 0) * columnStride + (y | 0) * rowStride;
        input[target] = bytes[source + redOffset] * scale;
        input[target + 1] = bytes[source + 1] * scale;
        input[target + 2] = bytes[source + blueOffset] * scale;
      } else {
        input[target] = interpolateChannel(frame, x, y, redOffset) * scale;
        input[target + 1] = interpolateChannel(frame, x, y, 1) * scale;
        input[target + 2] = interpolateChannel(frame, x, y, blueOffset) * scale;
      }
    }
  }
}
