// Everything that imports Skia. In browsers it may be evaluated only after CanvasKit has loaded.
export { Celebration } from './Celebration';
export { Phantom } from './Phantom';
