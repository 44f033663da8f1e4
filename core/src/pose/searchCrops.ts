import type { Crop } from './crop';
import type { Size } from './types';

/** Centres as fractions of the frame, and sizes in frame heights, from the most likely. */
const SEARCH_REGIONS = [
  { x: 0.5, y: 0.55, size: 1 },
  // Close to the camera, with the hips at the bottom edge.
  { x: 0.5, y: 1, size: 2 },
  { x: 0.5, y: 0.55, size: 0.6 },
  // The model overlooks a body that is more than a fifth of the crop from its centre.
  ...[0.33, 0.67, 0.16, 0.84].map((x) => ({ x, y: 0.55, size: 1 })),
];

export const SEARCH_CROP_COUNT = SEARCH_REGIONS.length;

/** One of the fixed crops that take the place of a person detector. `searchIndex` wraps around. */
export function getSearchCrop(searchIndex: number, { width, height }: Size): Crop {
  'worklet';
  const { x, y, size } = SEARCH_REGIONS[searchIndex % SEARCH_CROP_COUNT];
  return { centerX: x * width, centerY: y * height, size: size * height, angle: 0 };
}
