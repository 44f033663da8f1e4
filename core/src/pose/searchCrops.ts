import type { Crop } from './crop';
import type { Size } from './types';

/** Centres as fractions of the frame, and sizes in frame heights, from the most likely. */
const SEARCH_REGIONS = [
  { x: 0.5, y: 0.55, size: 1 },
  { x: 0.5, y: 0.55, size: 0.6 },
  { x: 0.3, y: 0.55, size: 0.85 },
  { x: 0.7, y: 0.55, size: 0.85 },
  // Close to the camera, with the hips at the bottom edge.
  { x: 0.5, y: 1, size: 2 },
  { x: 0.14, y: 0.55, size: 0.75 },
  { x: 0.86, y: 0.55, size: 0.75 },
];

export const SEARCH_CROP_COUNT = SEARCH_REGIONS.length;

/** One of the fixed crops that take the place of a person detector. `searchIndex` wraps around. */
export function getSearchCrop(searchIndex: number, { width, height }: Size): Crop {
  'worklet';
  const { x, y, size } = SEARCH_REGIONS[searchIndex % SEARCH_CROP_COUNT];
  return { centerX: x * width, centerY: y * height, size: size * height, angle: 0 };
}
