const MAX_THREAD_COUNT = 4;

/** The model's threads. Half of the cores are left to the camera, the video and drawing. */
export function getThreadCount(coreCount: number): number {
  return Math.min(MAX_THREAD_COUNT, Math.max(1, Math.floor(coreCount / 2)));
}
