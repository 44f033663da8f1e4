import { clampValue } from '../scoring/statistics';
import type { Action, PracticeState } from './practiceState';
import { getPlayRange, markAsPractice, requestPlayback, requestSeek, restartRun } from './runSteps';

/** A browser restarts a video that is played from its very end, so seeks stop short of it. */
const END_MARGIN_MS = 100;

/** In the framing check, this starts the countdown whether or not the learner fits. */
export function togglePlayback(state: PracticeState): PracticeState {
  switch (state.phase) {
    case 'playing':
    case 'countdown':
      return { ...state, phase: 'paused' };
    case 'setup':
    case 'paused':
      return requestPlayback(state);
    case 'framing':
      return state.framing === 'unknown' ? state : { ...state, phase: 'countdown' };
    case 'results':
      return state;
  }
}

/** The app left the foreground, the system paused the video, or the video or camera failed. */
export function interruptPlayback(state: PracticeState): PracticeState {
  const isRunning = state.phase === 'playing' || state.phase === 'countdown';
  return { ...state, phase: isRunning ? 'paused' : state.phase, framing: 'unknown', gesture: null };
}

/** Holds the position, except on the Results sheet, where it starts a new run. */
export function setTempo(state: PracticeState, { payload: tempo }: Action<number>): PracticeState {
  if (state.phase === 'results') return restartRun({ ...state, tempo });
  if (tempo === state.tempo) return state;
  const isStudying = (state.mode === 'watch' || state.mode === 'match') && !state.drill;
  return { ...markAsPractice(state), tempo, studyTempo: isStudying ? tempo : state.studyTempo };
}

export function seekTo(state: PracticeState, { payload: positionMs }: Action<number>): PracticeState {
  if (state.phase === 'results' || state.phase === 'setup') return state;
  const { startMs, endMs } = getPlayRange(state);
  return requestSeek(
    markAsPractice(state),
    clampValue(Math.round(positionMs), startMs, endMs - END_MARGIN_MS),
  );
}

export function seekBy(state: PracticeState, { payload: offsetMs }: Action<number>): PracticeState {
  return seekTo(state, { payload: state.positionMs + offsetMs });
}

export function toggleRepeat(state: PracticeState): PracticeState {
  return { ...state, isRepeating: !state.isRepeating };
}

export function toggleView(state: PracticeState): PracticeState {
  return { ...state, isProView: !state.isProView };
}
