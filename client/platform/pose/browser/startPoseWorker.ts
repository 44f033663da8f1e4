import type { ModelVariant } from '@glowstep/core/pose/model';
import type { TrackResult, WorkerRequest, WorkerResponse } from './workerMessages';

export interface PoseWorker {
  /** Takes ownership of `image`. After one rejection the worker is terminated, and every call rejects. */
  trackImage(image: ImageBitmap, timeMs: number): Promise<TrackResult>;
  terminate(): void;
}

/** Resolves once the worker has loaded the model. */
export async function startPoseWorker(variant: ModelVariant, threadCount: number): Promise<PoseWorker> {
  // Metro recognises exactly this expression, and bundles the worker separately.
  const worker = new Worker(new URL('./pose.worker', window.location.href));
  let lastResult: Promise<unknown> = Promise.resolve();

  function sendRequest<Result>(request: WorkerRequest, transfer: Transferable[]): Promise<Result> {
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data }: MessageEvent<WorkerResponse<Result>>) =>
        'error' in data ? reject(new Error(data.error)) : resolve(data.result);
      worker.onerror = (event) => {
        event.preventDefault();
        reject(new Error(`The pose worker failed: ${event.message}`));
      };
      worker.postMessage(request, transfer);
    });
  }

  /** A remounted camera can send a frame while its predecessor's last one is still in the worker. */
  function enqueueRequest<Result>(request: WorkerRequest, transfer: Transferable[] = []): Promise<Result> {
    const result = lastResult.then(() => sendRequest<Result>(request, transfer));
    result.catch(() => worker.terminate());
    lastResult = result;
    return result;
  }

  await enqueueRequest({
    type: 'load',
    runtimeUrl: `${window.location.origin}/runtime/`,
    variant,
    threadCount,
  });
  return {
    trackImage: (image, timeMs) => enqueueRequest({ type: 'track', image, timeMs }, [image]),
    terminate: () => worker.terminate(),
  };
}
