import { toFramePoint, type Crop } from './crop';
import { VALUES_PER_LANDMARK } from './model';

/** Landmark 33 is the hip centre; landmark 34 is above the head, on the circle that encloses the body. */
const CENTER_OFFSET = 33 * VALUES_PER_LANDMARK;
const TOP_OFFSET = 34 * VALUES_PER_LANDMARK;
const CROP_SIZE_PER_RADIUS = 2.5;

/** The crop that shows the body found in `inputCrop` as the model expects it: centred and upright. */
export function getBodyCrop(landmarks: Float32Array, inputCrop: Crop): Crop {
  'worklet';
  const center = toFramePoint(inputCrop, landmarks[CENTER_OFFSET], landmarks[CENTER_OFFSET + 1]);
  const top = toFramePoint(inputCrop, landmarks[TOP_OFFSET], landmarks[TOP_OFFSET + 1]);
  return {
    centerX: center.x,
    centerY: center.y,
    size: CROP_SIZE_PER_RADIUS * Math.hypot(top.x - center.x, top.y - center.y),
    angle: Math.atan2(top.x - center.x, center.y - top.y),
  };
}
