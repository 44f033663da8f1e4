import { clampValue } from '@glowstep/core/scoring/statistics';

const MAX_THREAD_COUNT = 4;

/** The model's threads. Half of the cores are left to the camera, the video and drawing. */
export function getThreadCount(coreCount: number): number {
  return clampValue(Math.floor(coreCount / 2), 1, MAX_THREAD_COUNT);
}
