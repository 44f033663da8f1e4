import type { GestureState } from '../coaching/gestureDetector';
import type { Action, Framing, PracticeState } from './practiceState';
import { requestPlayback, startPlayback } from './runSteps';

export function setFraming(state: PracticeState, { payload: framing }: Action<Framing>): PracticeState {
  return state.phase === 'framing' ? requestPlayback({ ...state, framing }) : { ...state, framing };
}

export function finishCountdown(state: PracticeState): PracticeState {
  return state.phase === 'countdown' ? startPlayback(state) : state;
}

export function setGesture(state: PracticeState, { payload }: Action<GestureState | null>): PracticeState {
  return state.phase === 'results' ? { ...state, gesture: payload } : state;
}

export function stopIdleCamera(state: PracticeState): PracticeState {
  if (state.phase !== 'results') return state;
  return { ...state, isCameraIdle: true, framing: 'unknown', gesture: null };
}

export function setGuideHidden(state: PracticeState, { payload }: Action<boolean>): PracticeState {
  const isReturning = state.isGuideHidden && !payload;
  return { ...state, isGuideHidden: payload, hasGuideReturned: state.hasGuideReturned || isReturning };
}
