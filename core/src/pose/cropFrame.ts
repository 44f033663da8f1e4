import { toFramePoint, type Crop } from './crop';
import { INPUT_SIZE } from './model';
import type { PixelFrame } from './pixelFrame';

/**
 * Fills the model's `input` with the central columns of `crop`, black outside the frame. Phones interpret
 * this loop without a JIT, so it takes the nearest pixel and reads only local variables.
 */
export function cropFrame(frame: PixelFrame, crop: Crop, input: Float32Array): void {
  'worklet';
  const { bytes, width, height, origin, columnStride, rowStride } = frame;
  const redOffset = frame.channelOrder === 'rgba' ? 0 : 2;
  const blueOffset = 2 - redOffset;
  const rowLength = input.length / INPUT_SIZE;
  const firstColumn = (INPUT_SIZE - rowLength / 3) / 2;
  const stepX = (Math.cos(crop.angle) * crop.size) / INPUT_SIZE;
  const stepY = (Math.sin(crop.angle) * crop.size) / INPUT_SIZE;
  const scale = 1 / 255;

  input.fill(0);
  for (let row = 0; row < INPUT_SIZE; row++) {
    let { x, y } = toFramePoint(crop, firstColumn + 0.5, row + 0.5);
    const rowEnd = (row + 1) * rowLength;
    for (let target = row * rowLength; target < rowEnd; target += 3, x += stepX, y += stepY) {
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const source = origin + (x | 0) * columnStride + (y | 0) * rowStride;
      input[target] = bytes[source + redOffset] * scale;
      input[target + 1] = bytes[source + 1] * scale;
      input[target + 2] = bytes[source + blueOffset] * scale;
    }
  }
}
