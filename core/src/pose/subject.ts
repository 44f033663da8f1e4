import { compareCrops, type Crop } from './crop';
import type { Size } from './types';

/** The body that the tracker follows. */
export interface Subject {
  crop: Crop;
  seenAtMs: number;
  /** It has stood where a dancer stands, so it is not a bystander or a poster. */
  isDancer: boolean;
}

/** How far one body's crop may change, in the units of `compareCrops`: at once, and per second unseen. */
const MAX_SHIFT = 0.15;
const MAX_SHIFT_PER_SECOND = 0.6;
const MAX_ZOOM = 0.25;
const MAX_ZOOM_PER_SECOND = 0.5;

const MAX_DANCER_OFFSET_IN_WIDTHS = 0.2;
const MIN_DANCER_CROP_IN_HEIGHTS = 0.45;

function isSameBody(subject: Subject, crop: Crop, timeMs: number): boolean {
  'worklet';
  const elapsedSeconds = Math.abs(timeMs - subject.seenAtMs) / 1000;
  const { shift, zoom } = compareCrops(subject.crop, crop);
  return (
    shift <= MAX_SHIFT + MAX_SHIFT_PER_SECOND * elapsedSeconds &&
    zoom <= MAX_ZOOM + MAX_ZOOM_PER_SECOND * elapsedSeconds
  );
}

function isInDancerPosition(crop: Crop, { width, height }: Size): boolean {
  'worklet';
  const isCentral = Math.abs(crop.centerX / width - 0.5) <= MAX_DANCER_OFFSET_IN_WIDTHS;
  return isCentral && crop.size / height >= MIN_DANCER_CROP_IN_HEIGHTS;
}

/** The subject after a body was found in `crop`, or null if that body is somebody else and is to be ignored. */
export function matchSubject(
  subject: Subject | null,
  crop: Crop,
  frameSize: Size,
  timeMs: number,
): Subject | null {
  'worklet';
  const found = { crop, seenAtMs: timeMs, isDancer: isInDancerPosition(crop, frameSize) };
  if (!subject) return found;
  if (isSameBody(subject, crop, timeMs)) return { ...found, isDancer: found.isDancer || subject.isDancer };
  return found.isDancer && !subject.isDancer ? found : null;
}
