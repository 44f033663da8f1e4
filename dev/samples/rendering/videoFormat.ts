import type { Size } from '@glowstep/core/pose/types';
import type { TimeRange } from '@glowstep/core/timing/types';

export const VIDEO_SIZE: Size = { width: 540, height: 960 };
export const VIDEO_FPS = 30;

/** The routine time of each frame in the range. */
export function getFrameTimes({ startMs, endMs }: TimeRange): number[] {
  const frameCount = Math.round(((endMs - startMs) * VIDEO_FPS) / 1000);
  return Array.from({ length: frameCount }, (_, index) => startMs + (index * 1000) / VIDEO_FPS);
}
