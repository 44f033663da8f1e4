/** A player that stops reporting has stalled, so its position is not extrapolated any further. */
const MAX_EXTRAPOLATION_MS = 250;
/** How far a report may lie from a seek's target and still confirm the seek. */
const SEEK_TOLERANCE_MS = 150;
const SEEK_TIMEOUT_MS = 1000;
/** Enough reports to reach back to the capture time of a pose from a slow device. */
const HISTORY_LENGTH = 100;

interface Report {
  positionMs: number;
  atMs: number;
}

/** Interpolates between a player's position reports. Every `atMs` is real time, on one clock. */
export interface VideoClock {
  /** Returns false for a stale report, which phones still deliver after a seek was requested. */
  reportPosition(positionMs: number, atMs: number): boolean;
  reportSeek(positionMs: number, atMs: number): void;
  /** `rate` is 0 while the player is paused. */
  setRate(rate: number): void;
  getReportedPosition(): number;
  /** `atMs` may lie in the past, but the result never precedes the last seek. */
  getPosition(atMs: number): number;
}

export function createVideoClock(): VideoClock {
  /** The reports since the last seek, newest first. */
  let reports: Report[] = [{ positionMs: 0, atMs: 0 }];
  let rate = 0;
  let isSeeking = false;

  function isStale(positionMs: number, atMs: number): boolean {
    const elapsedMs = atMs - reports[0].atMs;
    if (!isSeeking || elapsedMs > SEEK_TIMEOUT_MS) return false;
    const offsetMs = positionMs - reports[0].positionMs;
    return offsetMs < -SEEK_TOLERANCE_MS || offsetMs > elapsedMs * rate + SEEK_TOLERANCE_MS;
  }

  function extrapolatePosition(atMs: number): number {
    const latest = reports[0];
    // A player takes a moment to start, and may stall; only its reports show that it is moving.
    const isAdvancing = reports.length > 1 && latest.positionMs > reports[1].positionMs;
    return latest.positionMs + (isAdvancing ? Math.min(atMs - latest.atMs, MAX_EXTRAPOLATION_MS) * rate : 0);
  }

  return {
    reportPosition(positionMs, atMs) {
      if (isStale(positionMs, atMs)) return false;
      isSeeking = false;
      reports.unshift({ positionMs, atMs });
      if (reports.length > HISTORY_LENGTH) reports.pop();
      return true;
    },
    reportSeek(positionMs, atMs) {
      isSeeking = true;
      reports = [{ positionMs, atMs }];
    },
    setRate(newRate) {
      rate = newRate;
    },
    getReportedPosition: () => reports[0].positionMs,
    getPosition(atMs) {
      const index = reports.findIndex((report) => report.atMs <= atMs);
      if (index === 0) return extrapolatePosition(atMs);
      if (index === -1) return reports[reports.length - 1].positionMs;
      const before = reports[index];
      const after = reports[index - 1];
      const fraction = (atMs - before.atMs) / (after.atMs - before.atMs);
      return before.positionMs + fraction * (after.positionMs - before.positionMs);
    },
  };
}
