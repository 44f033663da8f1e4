import { INPUT_SIZE, JOINT_LANDMARKS } from '@glowstep/core/pose/model';
import { narrowEncoder } from './narrowEncoder';
import { TfliteFile, type Operator } from './TfliteFile';

const LANDMARKS_NAME = 'Identity';
const PRESENCE_NAME = 'Identity_1';
const HEATMAP_NAME = 'Identity_3';

function findRequiredOperators(model: TfliteFile, outputIndices: number[]): Operator[] {
  const requiredTensors = new Set(outputIndices);
  const operators = model.getOperators();
  for (const { inputs, output } of operators.toReversed()) {
    if (requiredTensors.has(output)) inputs.forEach((input) => requiredTensors.add(input));
  }
  return operators.filter(({ output }) => requiredTensors.has(output));
}

/** Makes the convolution that produces `outputIndex` compute only `channels`. */
function keepChannels(model: TfliteFile, outputIndex: number, channels: number[]): void {
  const [, filterIndex, biasIndex] = model.findProducer(outputIndex).inputs;
  for (const parameterIndex of [filterIndex, biasIndex]) {
    // Parameters are stored as float16 behind a dequantise operator, with one row per output channel.
    const [storedIndex] = model.findProducer(parameterIndex).inputs;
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

/** Returns a copy of a BlazePose landmark model that computes only `ModelOutputs`. No weight is changed. */
export function prunePoseModel(publishedModel: Uint8Array, inputWidth: number): Uint8Array {
  const bytes = new Uint8Array(publishedModel);
  const model = new TfliteFile(bytes);
  const outputs = [LANDMARKS_NAME, PRESENCE_NAME, HEATMAP_NAME].map((name) => model.findTensor(name));
  const operators = findRequiredOperators(model, outputs);

  const widthFraction = inputWidth / INPUT_SIZE;
  keepChannels(model, model.findTensor(HEATMAP_NAME), JOINT_LANDMARKS);
  model.setOperators(widthFraction === 1 ? operators : narrowEncoder(model, operators, widthFraction));
  model.setOutputs(outputs);
  return bytes;
}
