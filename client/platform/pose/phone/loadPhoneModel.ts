import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { getInputShape, OUTPUT_SHAPES } from '@glowstep/core/pose/model';
import type { LiveModelVariant } from '@glowstep/core/pose/modelSelector';
import fullModelAsset from '../../../assets/models/pose_full.tflite';
import liteModelAsset from '../../../assets/models/pose_lite.tflite';

const MODEL_ASSETS = { full: fullModelAsset, lite: liteModelAsset };

/** fast-tflite silently ignores an input of the wrong length. */
function assertTensorShapes(model: TfliteModel, variant: LiveModelVariant): void {
  const actual = JSON.stringify([...model.inputs, ...model.outputs].map(({ shape }) => shape));
  const expected = JSON.stringify([getInputShape(variant), ...OUTPUT_SHAPES]);
  if (actual !== expected)
    throw new Error(`The pose model's tensor shapes are ${actual}; expected ${expected}.`);
}

export async function loadPhoneModel(variant: LiveModelVariant): Promise<TfliteModel> {
  // An Android release bundles the model as a resource, which fast-tflite can open only as a local copy.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[variant]).downloadAsync();
  if (!localUri) throw new Error(`The ${variant} pose model has no localUri.`);
  const model = await loadTensorflowModel({ url: localUri }, []);
  assertTensorShapes(model, variant);
  return model;
}
