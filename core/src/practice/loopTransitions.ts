import { getAdjacentBeatTime } from '../timing/beats';
import { clampValue } from '../scoring/statistics';
import { getSegmentAt } from './clip';
import type { Action, PracticeState } from './practiceState';
import { markAsPractice, requestSeek } from './runSteps';

const MIN_LOOP_MS = 500;

/** A and B, named by the loop's field that each sets. */
export type LoopMarker = 'startMs' | 'endMs';

/** Keeps A before B, both inside the clip, and the playhead between them. */
export function moveLoopMarker(
  state: PracticeState,
  { payload }: Action<{ marker: LoopMarker; positionMs: number }>,
): PracticeState {
  if (!state.loop) return state;
  const { startMs, endMs } = state.loop;
  const positionMs = Math.round(payload.positionMs);
  const loop =
    payload.marker === 'startMs'
      ? { ...state.loop, startMs: clampValue(positionMs, 0, endMs - MIN_LOOP_MS) }
      : {
          startMs,
          endMs: clampValue(positionMs, startMs + MIN_LOOP_MS, state.clip.durationMs),
          isEndSet: true,
        };
  const isPlayheadInside = state.positionMs >= loop.startMs && state.positionMs < loop.endMs;
  return isPlayheadInside ? { ...state, loop } : requestSeek({ ...state, loop }, loop.startMs);
}

export function stepLoopMarker(
  state: PracticeState,
  { payload: { marker, direction } }: Action<{ marker: LoopMarker; direction: 1 | -1 }>,
): PracticeState {
  if (!state.loop) return state;
  const markerMs = state.loop[marker];
  const positionMs = getAdjacentBeatTime(getSegmentAt(state.clip, markerMs), markerMs, direction);
  return moveLoopMarker(state, { payload: { marker, positionMs } });
}

/** The A–B button: sets A at the playhead, then B at the playhead, then clears the loop. */
export function cycleLoop(state: PracticeState): PracticeState {
  const { loop, positionMs, clip } = state;
  if (loop?.isEndSet) return { ...state, loop: null };
  if (loop) return moveLoopMarker(state, { payload: { marker: 'endMs', positionMs } });
  const wholeClipLoop = { startMs: 0, endMs: clip.durationMs, isEndSet: false };
  return moveLoopMarker(
    { ...markAsPractice(state), loop: wholeClipLoop },
    { payload: { marker: 'startMs', positionMs } },
  );
}
