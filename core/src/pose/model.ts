/** The BlazePose landmark models, from fastest to most accurate. */
export type ModelVariant = 'lite' | 'full' | 'heavy';

/** The model's input is a square RGB image of this many pixels a side, as floats in 0–1. */
export const INPUT_SIZE = 256;
export const INPUT_SHAPE = [1, INPUT_SIZE, INPUT_SIZE, 3];
export const INPUT_LENGTH = INPUT_SIZE * INPUT_SIZE * 3;

const LANDMARK_COUNT = 39;
/** x and y in input pixels, z, a visibility logit and a presence logit. */
export const VALUES_PER_LANDMARK = 5;

/** The landmark index of each joint, in the order of `JOINT_NAMES`. */
export const JOINT_LANDMARKS = [0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28];

export const HEATMAP_SIZE = 64;

/** The outputs of a pruned model. `heatmap` holds logits, with one channel per joint. */
export type ModelOutputs = [landmarks: Float32Array, presence: Float32Array, heatmap: Float32Array];

export const OUTPUT_SHAPES = [
  [1, LANDMARK_COUNT * VALUES_PER_LANDMARK],
  [1, 1],
  [1, HEATMAP_SIZE, HEATMAP_SIZE, JOINT_LANDMARKS.length],
];

export function getModelFileName(variant: ModelVariant): string {
  return `pose_${variant}.tflite`;
}
