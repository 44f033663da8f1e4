/** The BlazePose landmark models, from fastest to most accurate. */
export type ModelVariant = 'lite' | 'full' | 'heavy';

/** A crop is scaled to a square of this many input pixels a side. */
export const INPUT_SIZE = 256;

/**
 * How many of the crop's central columns each model takes. The sides are nearly always background,
 * and `full` leaves them out for speed at almost no cost in accuracy.
 */
export const INPUT_WIDTHS: Record<ModelVariant, number> = { lite: INPUT_SIZE, full: 192, heavy: INPUT_SIZE };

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

/** RGB, as floats in 0–1. */
export function getInputShape(variant: ModelVariant): number[] {
  return [1, INPUT_SIZE, INPUT_WIDTHS[variant], 3];
}

export function getModelFileName(variant: ModelVariant): string {
  return `pose_${variant}.tflite`;
}
