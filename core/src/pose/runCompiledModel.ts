import type { ModelOutputs } from './model';

/** The part of LiteRT's `Tensor` that is used here. */
interface DeletableTensor {
  toTypedArray(): ArrayBufferView;
  delete(): void;
}

/** Runs a LiteRT model, then deletes `input` and the output tensors, which are not garbage-collected. */
export async function runCompiledModel<Tensor extends DeletableTensor>(
  run: (input: Tensor) => Promise<Tensor[]>,
  input: Tensor,
): Promise<ModelOutputs> {
  const outputs = await run(input).finally(() => input.delete());
  const values = outputs.map((output) => output.toTypedArray());
  for (const output of outputs) output.delete();
  return values as ModelOutputs;
}
