/** Relates the camera's clock, whose zero is unknown, to `Date.now()`. */
export interface CaptureClock {
  millisecondsPerTick: number;
  /** The smallest difference between a frame's arrival and its timestamp so far. */
  offsetMs: number;
}

/** A frame cannot have waited this long, so one of the two clocks has jumped. */
const MAX_FRAME_AGE_MS = 500;

/** `Frame.timestamp` counts seconds on iOS and nanoseconds on Android. */
export function createCaptureClock(platform: string): CaptureClock {
  return { millisecondsPerTick: platform === 'ios' ? 1e3 : 1e-6, offsetMs: Number.MAX_VALUE };
}

/**
 * The capture time on the `Date.now()` clock, taking the fastest frame so far to have arrived at once.
 * The camera's constant latency remains, and scoring absorbs it as part of the learner's lag.
 */
export function getCaptureTime(
  clock: CaptureClock,
  timestamp: number,
  arrivedAtMs: number,
): { capturedAtMs: number; clock: CaptureClock } {
  'worklet';
  const timestampMs = timestamp * clock.millisecondsPerTick;
  const frameOffsetMs = arrivedAtMs - timestampMs;
  const hasClockJumped = frameOffsetMs - clock.offsetMs > MAX_FRAME_AGE_MS;
  const offsetMs = hasClockJumped ? frameOffsetMs : Math.min(clock.offsetMs, frameOffsetMs);
  return { capturedAtMs: timestampMs + offsetMs, clock: { ...clock, offsetMs } };
}
