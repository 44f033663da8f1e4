import { JOINT_LANDMARKS } from '@glowstep/core/pose/model';
import { TfliteFile, type Operator } from './TfliteFile';

/** In the order of `ModelOutputs`. The segmentation mask and the world coordinates are left out. */
const OUTPUT_NAMES = ['Identity', 'Identity_1', 'Identity_3'];
const HEATMAP_NAME = 'Identity_3';

function findProducer(model: TfliteFile, tensorIndex: number): Operator {
  const producer = model.getOperators().find(({ outputs }) => outputs.includes(tensorIndex));
  if (!producer) throw new Error(`No operator produces tensor ${tensorIndex}.`);
  return producer;
}

/** Removes every other output, and the operators that only those need. */
function keepOutputs(model: TfliteFile, outputIndices: number[]): void {
  const requiredTensors = new Set(outputIndices);
  const requiredOperators: Operator[] = [];
  for (const operator of model.getOperators().toReversed()) {
    if (!operator.outputs.some((output) => requiredTensors.has(output))) continue;
    requiredOperators.unshift(operator);
    for (const input of operator.inputs) requiredTensors.add(input);
  }
  model.setOperators(requiredOperators);
  model.setOutputs(outputIndices);
}

/** Makes the convolution that produces `outputIndex` compute only `channels`. */
function keepChannels(model: TfliteFile, outputIndex: number, channels: number[]): void {
  const [, filterIndex, biasIndex] = findProducer(model, outputIndex).inputs;
  for (const parameterIndex of [filterIndex, biasIndex]) {
    // Parameters are stored as float16 behind a dequantise operator, with one row per output channel.
    const [storedIndex] = findProducer(model, parameterIndex).inputs;
    const [channelCount, ...rowShape] = model.getShape(storedIndex);
    const data = model.getData(storedIndex);
    const rowBytes = data.length / channelCount;
    const rows = channels.map((channel) => data.subarray(channel * rowBytes, (channel + 1) * rowBytes));
    model.setData(storedIndex, Buffer.concat(rows));
    model.setShape(storedIndex, [channels.length, ...rowShape]);
    model.setShape(parameterIndex, [channels.length, ...rowShape]);
  }
  model.setShape(outputIndex, model.getShape(outputIndex).with(-1, channels.length));
}

/** Returns a copy of a BlazePose landmark model that computes only `ModelOutputs`, with unchanged values. */
export function prunePoseModel(publishedModel: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(publishedModel);
  const model = new TfliteFile(bytes);
  keepOutputs(
    model,
    OUTPUT_NAMES.map((name) => model.findTensor(name)),
  );
  keepChannels(model, model.findTensor(HEATMAP_NAME), JOINT_LANDMARKS);
  return bytes;
}
