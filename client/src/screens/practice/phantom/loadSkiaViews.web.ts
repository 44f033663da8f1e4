import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

const CANVASKIT_URL = '/runtime/canvaskit.wasm';

export async function loadSkiaViews() {
  // `LoadSkiaWeb` keeps a failed download for good, so it is given the file only once that has arrived.
  const response = await fetch(CANVASKIT_URL);
  if (!response.ok) throw new Error(`${CANVASKIT_URL} responded with status ${response.status}.`);
  const objectUrl = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => objectUrl });
  URL.revokeObjectURL(objectUrl);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia reads CanvasKit when it is evaluated, and `import()` would split the deferred chunk.
  return require('./skiaViews') as typeof import('./skiaViews');
}
