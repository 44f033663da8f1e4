import type { ModelOutputs } from './model';
import type { PixelFrame } from './pixelFrame';
import { readModelOutputs, startFrame, writeModelInput, type Tracker } from './tracker';
import type { Pose } from './types';

export type ModelRunner = (input: Float32Array<ArrayBuffer>) => Promise<ModelOutputs>;

/** Runs the tracker on one frame with an asynchronous model, as LiteRT is in browsers and in Node. */
export async function trackFrame(
  tracker: Tracker,
  runModel: ModelRunner,
  frame: PixelFrame,
  timeMs: number,
): Promise<Pose | null> {
  const task = startFrame(tracker, frame, timeMs);
  while (writeModelInput(tracker, task)) readModelOutputs(tracker, task, await runModel(tracker.input));
  return task.pose;
}
