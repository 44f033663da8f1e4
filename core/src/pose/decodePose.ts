import { toFramePoint, type Crop } from './crop';
import { JOINT_LANDMARKS, VALUES_PER_LANDMARK } from './model';
import { refineJoint } from './refineJoint';
import { applySigmoid } from './sigmoid';
import type { Pose, Size } from './types';

/** Converts the model's outputs for `crop` to the 17 joints in frame coordinates. */
export function decodePose(
  landmarks: Float32Array,
  heatmap: Float32Array,
  crop: Crop,
  frameSize: Size,
): Pose {
  'worklet';
  return JOINT_LANDMARKS.map((landmarkIndex, jointIndex) => {
    const offset = landmarkIndex * VALUES_PER_LANDMARK;
    const refined = refineJoint(heatmap, jointIndex, { x: landmarks[offset], y: landmarks[offset + 1] });
    const point = toFramePoint(crop, refined.x, refined.y);
    const x = point.x / frameSize.width;
    const y = point.y / frameSize.height;
    // The model confidently extrapolates joints that are outside the frame.
    const isInsideFrame = x >= 0 && x <= 1 && y >= 0 && y <= 1;
    const confidence = applySigmoid(Math.min(landmarks[offset + 3], landmarks[offset + 4]));
    return [x, y, isInsideFrame ? confidence : 0];
  });
}
