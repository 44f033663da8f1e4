import { loadAndCompile, loadLiteRt, supportsFeature, Tensor } from '@litertjs/core';
import { getInputShape, getModelFileName, INPUT_WIDTHS } from '@glowstep/core/pose/model';
import { createRgbaFrame, type PixelFrame } from '@glowstep/core/pose/pixelFrame';
import { runCompiledModel } from '@glowstep/core/pose/runCompiledModel';
import { createTracker, type Tracker } from '@glowstep/core/pose/tracker';
import { trackFrame, type ModelRunner } from '@glowstep/core/pose/trackFrame';
import type { LoadRequest, TrackRequest, TrackResult, WorkerRequest } from './workerMessages';

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
let runModel: ModelRunner;
let tracker: Tracker;

async function loadModel({ runtimeUrl, variant, threadCount }: LoadRequest): Promise<void> {
  const threads = threadCount > 1 && crossOriginIsolated && (await supportsFeature('relaxedSimd'));
  // Emscripten would otherwise look for LiteRT's files beside this worker's script.
  const emscriptenOptions = {
    locateFile: (fileName: string) => runtimeUrl + fileName,
    mainScriptUrlOrBlob: `${runtimeUrl}litert_wasm_threaded_internal.js`,
    printErr: console.debug,
  };
  Object.assign(self, { Module: emscriptenOptions });
  const [response] = await Promise.all([
    fetch(runtimeUrl + getModelFileName(variant)),
    loadLiteRt(runtimeUrl, { threads }),
  ]);
  if (!response.ok) throw new Error(`${response.url} responded with status ${response.status}.`);

  const model = await loadAndCompile(new Uint8Array(await response.arrayBuffer()), {
    accelerator: 'wasm',
    cpuOptions: { numThreads: threads ? threadCount : 1 },
  });
  runModel = (input) =>
    runCompiledModel((tensor) => model.run(tensor), new Tensor(input, getInputShape(variant)));
  tracker = createTracker(INPUT_WIDTHS[variant]);
  // The first run allocates memory and is several times slower, so it happens before the camera opens.
  await runModel(tracker.input);
}

function readPixels(image: ImageBitmap): PixelFrame {
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');
  const { width, height } = image;
  if (context.canvas.width !== width || context.canvas.height !== height)
    Object.assign(context.canvas, { width, height });
  context.drawImage(image, 0, 0);
  image.close();
  return createRgbaFrame(context.getImageData(0, 0, width, height).data, { width, height });
}

async function trackImage({ image, timeMs }: TrackRequest): Promise<TrackResult> {
  const startMs = performance.now();
  const pose = await trackFrame(tracker, runModel, readPixels(image), timeMs);
  return { pose, processingMs: performance.now() - startMs };
}

self.addEventListener('message', async ({ data: request }: MessageEvent<WorkerRequest>) => {
  try {
    self.postMessage({ result: await (request.type === 'load' ? loadModel(request) : trackImage(request)) });
  } catch (error) {
    self.postMessage({ error: String(error) });
  }
});
