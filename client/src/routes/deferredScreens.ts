import { lazy } from 'react';

type DeferredChunk = Awaited<ReturnType<typeof importDeferredChunk>>;

function importDeferredChunk() {
  return import('./deferredChunk');
}

/** Only a prefetch: opening a deferred screen imports the chunk again and reports a failure. */
export function prefetchDeferredScreens(): void {
  importDeferredChunk().catch(() => undefined);
}

export function deferScreen<Name extends keyof DeferredChunk>(name: Name) {
  return lazy(async () => ({ default: (await importDeferredChunk())[name] }));
}
