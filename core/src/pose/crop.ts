import type { Point } from '../scoring/point';
import { INPUT_SIZE } from './model';

/** A square region in frame pixels. `angle` is its clockwise rotation, in radians. */
export interface Crop {
  centerX: number;
  centerY: number;
  size: number;
  angle: number;
}

/** Converts a point from model input pixels to frame pixels. */
export function toFramePoint(crop: Crop, inputX: number, inputY: number): Point {
  'worklet';
  const offsetX = (inputX / INPUT_SIZE - 0.5) * crop.size;
  const offsetY = (inputY / INPUT_SIZE - 0.5) * crop.size;
  const cos = Math.cos(crop.angle);
  const sin = Math.sin(crop.angle);
  return { x: crop.centerX + offsetX * cos - offsetY * sin, y: crop.centerY + offsetX * sin + offsetY * cos };
}

/** `shift` is the distance between the centres over `from.size`; `zoom` is the absolute log of the size ratio. */
export function compareCrops(from: Crop, to: Crop): { shift: number; zoom: number } {
  'worklet';
  return {
    shift: Math.hypot(to.centerX - from.centerX, to.centerY - from.centerY) / from.size,
    zoom: Math.abs(Math.log(to.size / from.size)),
  };
}
