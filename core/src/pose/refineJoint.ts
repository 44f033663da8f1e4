import { JOINT_COUNT } from './joints';
import { HEATMAP_SIZE, INPUT_SIZE } from './model';
import { applySigmoid } from './sigmoid';

const WINDOW_RADIUS = 3;
const MIN_PEAK_PROBABILITY = 0.5;
const CELL_SIZE = INPUT_SIZE / HEATMAP_SIZE;

/** Moves a joint, in input pixels, to the weighted centre of the heatmap around it if that has a clear peak. */
export function refineJoint(
  heatmap: Float32Array,
  jointIndex: number,
  x: number,
  y: number,
): { x: number; y: number } {
  'worklet';
  const centerColumn = Math.floor(x / CELL_SIZE);
  const centerRow = Math.floor(y / CELL_SIZE);
  const lastColumn = Math.min(HEATMAP_SIZE - 1, centerColumn + WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIZE - 1, centerRow + WINDOW_RADIUS);
  let peak = 0;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = Math.max(0, centerRow - WINDOW_RADIUS); row <= lastRow; row++) {
    for (let column = Math.max(0, centerColumn - WINDOW_RADIUS); column <= lastColumn; column++) {
      const weight = applySigmoid(heatmap[(row * HEATMAP_SIZE + column) * JOINT_COUNT + jointIndex]);
      peak = Math.max(peak, weight);
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  if (peak < MIN_PEAK_PROBABILITY) return { x, y };
  return { x: (columnSum / weightSum) * CELL_SIZE, y: (rowSum / weightSum) * CELL_SIZE };
}
