import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';
import type { ModelOutputs } from '@glowstep/core/pose/model';
import { createTracker, readModelOutputs, startFrame, writeModelInput } from '@glowstep/core/pose/tracker';
import type { PoseSample } from '../../../src/interfaces/PoseSource';
import { createCaptureClock, getCaptureTime } from './captureTime';
import { toUprightFrame } from './toUprightFrame';

export type FrameResult = { sample: PoseSample; processingMs: number } | { error: string };

/** The outputs are views of buffers that the next run overwrites. */
function runModel(model: TfliteModel, input: Float32Array<ArrayBuffer>): ModelOutputs {
  'worklet';
  const buffers = model.runSync([input.buffer]);
  return [new Float32Array(buffers[0]), new Float32Array(buffers[1]), new Float32Array(buffers[2])];
}

/** Returns the worklet that tracks frames on the camera's thread, and calls `onResult` on the JavaScript thread. */
export function createFrameProcessor(
  model: TfliteModel,
  platform: string,
  onResult: (result: FrameResult) => void,
): (frame: Frame) => void {
  const inputWidth = model.inputs[0].shape[2];
  // The camera's runtime gets one copy of this with the worklet, and keeps it from frame to frame.
  const state = { tracker: createTracker(inputWidth, 'nearest'), clock: createCaptureClock(platform) };

  return (frame) => {
    'worklet';
    try {
      const arrivedAtMs = Date.now();
      const { capturedAtMs, clock } = getCaptureTime(state.clock, frame.timestamp, arrivedAtMs);
      state.clock = clock;
      const { tracker } = state;
      const task = startFrame(tracker, toUprightFrame(frame), capturedAtMs);
      while (writeModelInput(tracker, task)) readModelOutputs(tracker, task, runModel(model, tracker.input));

      const frameSize = { width: task.frame.width, height: task.frame.height };
      const sample = { pose: task.pose, frameSize, capturedAtMs };
      scheduleOnRN(onResult, { sample, processingMs: Date.now() - arrivedAtMs });
    } catch (error) {
      scheduleOnRN(onResult, { error: String(error) });
    } finally {
      // The camera stalls when its few buffers are not returned.
      frame.dispose();
    }
  };
}
