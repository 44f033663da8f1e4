import type { ModelVariant } from './model';

export type LiveModelVariant = Exclude<ModelVariant, 'heavy'>;

/** Holds a device's pose model: `full`, or `lite` once the device has proved too slow for it. */
export interface ModelSelector<Model> {
  /** Resolves to the selected model, which is loaded once. A failed load is repeated by the next call. */
  loadModel(): Promise<Model>;
  /** Records how long a frame with a dancer took. Returns `lite` when it is time to switch to it. */
  recordFrame(processingMs: number, isRunActive: boolean): Model | null;
  /** Forgets a model that has stopped working, so that `loadModel` loads it again. */
  discardModel(): void;
}

/** Scoring needs about ten poses a second. */
const MAX_PROCESSING_MS = 100;
const WINDOW_FRAME_COUNT = 30;

export function createModelSelector<Model>(
  loadVariant: (variant: LiveModelVariant) => Promise<Model>,
): ModelSelector<Model> {
  let variant: LiveModelVariant = 'full';
  let selectedModel: Promise<Model> | null = null;
  let recentTimesMs: number[] = [];
  let isLiteRequested = false;
  let pendingLiteModel: Model | null = null;

  function isTooSlow(): boolean {
    const slowCount = recentTimesMs.filter((timeMs) => timeMs > MAX_PROCESSING_MS).length;
    return slowCount > WINDOW_FRAME_COUNT / 2;
  }

  async function requestLiteModel(): Promise<void> {
    isLiteRequested = true;
    // If `lite` cannot be loaded, as when offline, tracking continues with `full`.
    pendingLiteModel = await loadVariant('lite').catch(() => null);
  }

  return {
    loadModel() {
      selectedModel ??= loadVariant(variant);
      selectedModel.catch(() => (selectedModel = null));
      return selectedModel;
    },
    recordFrame(processingMs, isRunActive) {
      recentTimesMs = [...recentTimesMs, processingMs].slice(-WINDOW_FRAME_COUNT);
      if (!isLiteRequested && isTooSlow()) void requestLiteModel();
      if (isRunActive || !pendingLiteModel) return null;

      const liteModel = pendingLiteModel;
      pendingLiteModel = null;
      variant = 'lite';
      selectedModel = Promise.resolve(liteModel);
      return liteModel;
    },
    discardModel() {
      selectedModel = null;
    },
  };
}
