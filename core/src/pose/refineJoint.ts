import type { Point } from '../scoring/point';
import { JOINT_COUNT } from './joints';
import { HEATMAP_SIZE, INPUT_SIZE } from './model';
import { applySigmoid } from './sigmoid';

const WINDOW_RADIUS = 3;
const MIN_PEAK_PROBABILITY = 0.2;
const CELL_SIZE = INPUT_SIZE / HEATMAP_SIZE;

/** The weighted centre of the heatmap's window around `point`, or `point` if the window has no peak. */
function findWindowCenter(heatmap: Float32Array, jointIndex: number, point: Point): Point {
  'worklet';
  const centerColumn = Math.round(point.x / CELL_SIZE);
  const centerRow = Math.round(point.y / CELL_SIZE);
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
  if (peak < MIN_PEAK_PROBABILITY) return point;
  return { x: (columnSum / weightSum) * CELL_SIZE, y: (rowSum / weightSum) * CELL_SIZE };
}

/** Moves a joint, in input pixels, onto the nearby peak of its heatmap. */
export function refineJoint(heatmap: Float32Array, jointIndex: number, point: Point): Point {
  'worklet';
  // The first window may hold only one side of the peak.
  return findWindowCenter(heatmap, jointIndex, findWindowCenter(heatmap, jointIndex, point));
}
