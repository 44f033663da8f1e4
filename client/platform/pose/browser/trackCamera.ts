import type { ModelSelector } from '@glowstep/core/pose/modelSelector';
import type { PoseSample, PoseSourceFailure } from '../../../src/interfaces/PoseSource';
import { captureFrame } from './captureFrame';
import { openCamera } from './openCamera';
import type { PoseWorker } from './startPoseWorker';
import type { TrackResult } from './workerMessages';

interface TrackingOptions {
  modelSelector: ModelSelector<PoseWorker>;
  onSample: (sample: PoseSample) => void;
  isRunActive: () => boolean;
  signal: AbortSignal;
}

/**
 * Shows the camera in `parent` and tracks one frame at a time; frames that arrive meanwhile are dropped.
 * Resolves to the part that failed, or to null once `signal` aborts.
 */
export async function trackCamera(
  parent: HTMLElement,
  { modelSelector, onSample, isRunActive, signal }: TrackingOptions,
): Promise<PoseSourceFailure | null> {
  const workerLoad = modelSelector.loadModel().catch(() => null);
  const video = await openCamera(parent, signal).catch(() => null);
  if (!video) return 'camera';
  let worker = await workerLoad;
  if (!worker) return 'model';

  while (!signal.aborted) {
    const frame = await captureFrame(video).catch(() => null);
    if (!frame) return 'camera';
    const { image, frameSize, capturedAtMs } = frame;
    const result: TrackResult | null = await worker.trackImage(image, capturedAtMs).catch(() => null);
    if (!result) {
      modelSelector.discardModel();
      return 'model';
    }
    if (signal.aborted) break;

    onSample({ pose: result.pose, frameSize, capturedAtMs });
    const liteWorker: PoseWorker | null =
      result.pose && modelSelector.recordFrame(result.processingMs, isRunActive());
    if (liteWorker) {
      worker.terminate();
      worker = liteWorker;
    }
  }
  return null;
}
