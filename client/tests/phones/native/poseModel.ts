import {
  getInputShape,
  INPUT_SIZE,
  JOINT_LANDMARKS,
  OUTPUT_SHAPES,
  VALUES_PER_LANDMARK,
} from '@glowstep/core/pose/model';

const CERTAIN_LOGIT = 10;
const CENTER = INPUT_SIZE / 2;
/** With the hip centre and the body's top at these points, the tracker keeps its first crop. */
const CROP_LANDMARKS = { 33: [CENTER, CENTER], 34: [CENTER, 0.1 * INPUT_SIZE] };

/** What the model detects in every frame: 17 points in crop sides from the crop's centre, or null for nobody. */
export const detection = { points: null };

function runSync() {
  const outputs = OUTPUT_SHAPES.map(
    (shape) => new Float32Array(shape.reduce((length, size) => length * size)),
  );
  const [landmarks, presence, heatmap] = outputs;
  const setLandmark = (index, x, y) =>
    landmarks.set([x, y, 0, CERTAIN_LOGIT, CERTAIN_LOGIT], index * VALUES_PER_LANDMARK);

  heatmap.fill(-CERTAIN_LOGIT);
  if (detection.points) {
    presence[0] = 1;
    for (const [index, [x, y]] of Object.entries(CROP_LANDMARKS)) setLandmark(index, x, y);
    for (const [joint, { x, y }] of detection.points.entries())
      setLandmark(JOINT_LANDMARKS[joint], CENTER + x * INPUT_SIZE, CENTER + y * INPUT_SIZE);
  }
  return outputs.map(({ buffer }) => buffer);
}

export const fakeTfliteModule = {
  createModel: () => ({
    inputs: [{ shape: getInputShape('full') }],
    outputs: OUTPUT_SHAPES.map((shape) => ({ shape })),
    runSync,
  }),
};
