import type { Pose, Size } from '../pose/types';
import { getFramingHint, type FramingHint } from './framingHint';

/** The shown hint changes only after it has been out of date for this long. */
const DEBOUNCE_MS = 500;
/** Hysteresis: once she fits, standing on a limit does not bring a hint back. */
const FITTED_SLACK = 0.1;

interface FramingMonitor {
  /** Returns the hint to show, or null when she fits. `capturedAtMs` is real time. */
  addPose(capturedAtMs: number, pose: Pose | null, frameSize: Size): FramingHint | null;
}

/** Debounces `getFramingHint`, starting from "nobody". */
export function createFramingMonitor(): FramingMonitor {
  let shownHint: FramingHint | null = 'nobody';
  let outdatedSinceMs: number | null = null;
  let fittingSinceMs: number | null = null;

  return {
    addPose(capturedAtMs, pose, frameSize) {
      const hint = getFramingHint(pose, frameSize, shownHint === null ? FITTED_SLACK : 0);
      outdatedSinceMs = hint === shownHint ? null : (outdatedSinceMs ?? capturedAtMs);
      fittingSinceMs = hint === null ? (fittingSinceMs ?? capturedAtMs) : null;
      // Fitting starts a run, so it must itself have lasted; any current hint may replace a stale one.
      const sinceMs = hint === null ? fittingSinceMs : outdatedSinceMs;
      if (sinceMs !== null && capturedAtMs - sinceMs >= DEBOUNCE_MS) {
        shownHint = hint;
        outdatedSinceMs = null;
      }
      return shownHint;
    },
  };
}
