// Everything that imports Skia. In browsers this is one chunk, which may be evaluated only after CanvasKit has loaded.
export { Celebration } from './Celebration';
export { Phantom } from './Phantom';
