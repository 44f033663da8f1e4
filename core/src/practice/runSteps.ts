import type { TimeRange } from '../timing/types';
import type { PracticeState } from './practiceState';

/** The loop, or else the whole clip. */
export function getPlayRange({ loop, clip }: PracticeState): TimeRange {
  return loop ?? { startMs: 0, endMs: clip.durationMs };
}

export function requestSeek(state: PracticeState, positionMs: number): PracticeState {
  return { ...state, positionMs, seekCount: state.seekCount + 1 };
}

/** A loop, a seek, or a change of speed or mirror makes a started run a practice run. */
export function markAsPractice(state: PracticeState): PracticeState {
  return state.runKind === 'whole' ? { ...state, runKind: 'practice' } : state;
}

export function startPlayback(state: PracticeState): PracticeState {
  if (state.runKind !== 'notStarted') return { ...state, phase: 'playing' };
  const isAtStart = state.positionMs === getPlayRange(state).startMs;
  const isWhole = isAtStart && (state.loop === null || state.drill !== null);
  return { ...state, phase: 'playing', runKind: isWhole ? 'whole' : 'practice' };
}

/** Watch plays at once. With the camera, the learner first gets into the frame and is counted in. */
export function requestPlayback(state: PracticeState): PracticeState {
  if (state.mode === 'watch') return startPlayback(state);
  return { ...state, phase: state.framing === 'fits' ? 'countdown' : 'framing' };
}

/** Rewinds for a new run or lap. */
export function resetRun(state: PracticeState): PracticeState {
  return {
    ...requestSeek(state, getPlayRange(state).startMs),
    runIndex: state.runIndex + 1,
    runKind: 'notStarted',
    results: [],
    gesture: null,
    isCameraIdle: false,
    isGuideHidden: false,
    hasGuideReturned: false,
  };
}

export function restartRun(state: PracticeState): PracticeState {
  return requestPlayback(resetRun(state));
}
