export const SERVICE_WORKER_PATH = '/service-worker.js';
export const RUNTIME_MANIFEST_PATH = '/runtime-manifest.json';
export const RUNTIME_CACHE_PREFIX = 'glowstep-runtime-';

/** Written by the production web build: its models and wasm, and the service worker's cache for them. */
export interface RuntimeManifest {
  cacheName: string;
  urls: string[];
}
