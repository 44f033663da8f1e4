import { expect, test, vi } from 'vitest';
import { createModelSelector } from './modelSelector';

function createSelector() {
  const loadVariant = vi.fn(async (variant) => variant);
  return { loadVariant, selector: createModelSelector(loadVariant) };
}

/** Returns the models that the selector switched to. */
async function recordFrames(selector, frameCount, processingMs, isRunActive = false) {
  const switches = [];
  for (let index = 0; index < frameCount; index++) {
    switches.push(selector.recordFrame(processingMs, isRunActive));
    await new Promise(setImmediate);
  }
  return switches.filter(Boolean);
}

test('loads the full model once', async () => {
  const { selector, loadVariant } = createSelector();
  await Promise.all([selector.loadModel(), selector.loadModel()]);
  expect(loadVariant.mock.calls).toEqual([['full']]);
});

test('repeats a failed load', async () => {
  const { selector, loadVariant } = createSelector();
  loadVariant.mockRejectedValueOnce(new Error('offline'));
  await expect(selector.loadModel()).rejects.toThrow('offline');
  expect(await selector.loadModel()).toBe('full');
});

test('a short stall does not change the model', async () => {
  const { selector } = createSelector();
  await recordFrames(selector, 10, 400, true);
  expect(await recordFrames(selector, 40, 40)).toEqual([]);
});

test('a slow device switches to lite once, and not before the run has ended', async () => {
  const { selector } = createSelector();
  expect(await recordFrames(selector, 40, 150, true)).toEqual([]);
  expect(await selector.loadModel()).toBe('full');
  expect(await recordFrames(selector, 40, 150)).toEqual(['lite']);
  expect(await selector.loadModel()).toBe('lite');
});

test('keeps the full model when lite cannot be loaded', async () => {
  const { selector, loadVariant } = createSelector();
  await selector.loadModel();
  loadVariant.mockRejectedValue(new Error('offline'));
  expect(await recordFrames(selector, 40, 150)).toEqual([]);
  expect(await selector.loadModel()).toBe('full');
});
