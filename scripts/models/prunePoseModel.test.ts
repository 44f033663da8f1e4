import { createRequire } from 'node:module';
import path from 'node:path';
import { expect, test } from 'vitest';
import { getInputShape, getModelFileName, JOINT_LANDMARKS, OUTPUT_SHAPES } from '@glowstep/core/pose/model';
import { loadPoseModel } from '@glowstep/server/pose/loadPoseModel';

const PUBLISHED_CHANNEL_COUNT = 39;

function countElements(shape) {
  return shape.reduce((product, size) => product * size);
}

async function runOnPattern(modelPath, variant) {
  const runModel = await loadPoseModel(modelPath);
  return runModel(
    Float32Array.from({ length: countElements(getInputShape(variant)) }, (_, index) => (index % 251) / 251),
  );
}

function getPrunedPath(variant) {
  return path.join(import.meta.dirname, '../../client/assets/models', getModelFileName(variant));
}

test('a model that keeps its width computes the published values, up to rounding', async () => {
  const publishedPath = createRequire(import.meta.url).resolve('@mediapipe/pose/pose_landmark_lite.tflite');
  const [landmarks, presence, , heatmap] = await runOnPattern(publishedPath, 'lite');
  const jointHeatmap = heatmap.filter((_, index) =>
    JOINT_LANDMARKS.includes(index % PUBLISHED_CHANNEL_COUNT),
  );
  const expected = [...landmarks, ...presence, ...jointHeatmap];
  const actual = (await runOnPattern(getPrunedPath('lite'), 'lite')).flatMap((output) => [...output]);
  const maxError = expected.reduce(
    (largest, value, index) => Math.max(largest, Math.abs(value - actual[index])),
    0,
  );
  expect(maxError).toBeLessThan(1e-4);
});

test('the narrowed model has outputs of OUTPUT_SHAPES', async () => {
  const outputs = await runOnPattern(getPrunedPath('full'), 'full');
  expect(outputs.map(({ length }) => length)).toEqual(OUTPUT_SHAPES.map(countElements));
});
