import type { Operator, TfliteFile } from './TfliteFile';

const INPUT_NAME = 'input_1';
/** The layers after the first map of this size infer position from its borders, so they must stay square. */
const ENCODED_MAP_SIZE = 8;

/** Excludes the operators that only dequantise weights. */
function findImageOperators(operators: Operator[], inputIndex: number): Operator[] {
  const featureMaps = new Set([inputIndex]);
  for (const { inputs, output } of operators) if (featureMaps.has(inputs[0])) featureMaps.add(output);
  return operators.filter(({ output }) => featureMaps.has(output));
}

function splitAfterEncoder(
  model: TfliteFile,
  operators: Operator[],
): [encoder: Operator[], heads: Operator[]] {
  const lastIndex = operators.findIndex(
    ({ type, output }) => type === 'convolution' && model.getShape(output)[1] === ENCODED_MAP_SIZE,
  );
  return [operators.slice(0, lastIndex + 1), operators.slice(lastIndex + 1)];
}

function narrowFeatureMap(model: TfliteFile, featureMap: number, widthFraction: number): void {
  const shape = model.getShape(featureMap);
  // A map that was padded for a strided convolution is slightly wider than its power of two.
  const unpaddedWidth = 2 ** Math.floor(Math.log2(shape[2]));
  model.setShape(featureMap, shape.with(2, shape[2] - unpaddedWidth * (1 - widthFraction)));
}

/** The file cannot grow, so the padding takes over the operator, output and filter of `spareConvolution`. */
function padToSquare(model: TfliteFile, featureMap: number, spareConvolution: Operator): Operator {
  const [batchSize, height, width, channelCount] = model.getShape(featureMap);
  const margin = (height - width) / 2;
  const [paddings] = model.findProducer(spareConvolution.inputs[1]).inputs;
  model.setIntegers(paddings, [4, 2], [0, 0, 0, 0, margin, margin, 0, 0]);
  model.setShape(spareConvolution.output, [batchSize, height, height, channelCount]);
  model.convertToPad(spareConvolution);
  model.setInputs(spareConvolution, [featureMap, paddings]);
  return spareConvolution;
}

/**
 * Makes the encoder, which is most of the work, see only the central `widthFraction` of the square input.
 * Its feature maps are padded back to squares for the heads. Returns the new list of operators.
 */
export function narrowEncoder(model: TfliteFile, operators: Operator[], widthFraction: number): Operator[] {
  const inputIndex = model.findTensor(INPUT_NAME);
  const [encoder, heads] = splitAfterEncoder(model, findImageOperators(operators, inputIndex));
  const encoderMaps = [inputIndex, ...encoder.map(({ output }) => output)];
  for (const featureMap of encoderMaps) narrowFeatureMap(model, featureMap, widthFraction);

  const spareConvolutions = model
    .getOperators()
    .filter(
      ({ type, output }) => type === 'convolution' && !operators.some((used) => used.output === output),
    );
  const headInputs = encoderMaps.filter((featureMap) =>
    heads.some(({ inputs }) => inputs.includes(featureMap)),
  );
  const pads = new Map(
    headInputs.map((featureMap, index) => [
      featureMap,
      padToSquare(model, featureMap, spareConvolutions[index]),
    ]),
  );
  for (const head of heads)
    model.setInputs(
      head,
      head.inputs.map((input) => pads.get(input)?.output ?? input),
    );
  return operators.toSpliced(operators.indexOf(heads[0]), 0, ...pads.values());
}
