import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { LoopMarker } from '@glowstep/core/practice/loopTransitions';
import type { Loop } from '@glowstep/core/practice/practiceState';
import { practiceActions } from '../../../store/practiceSlice';
import type { Engine } from '../engine/createEngine';

export const MARKER_SIZE = 28;
/** Gives each marker a touch target of 44. */
const GRAB_DISTANCE = 22;

interface TimelineGestureOptions extends Pick<Engine, 'sendAction'> {
  pixelsPerMs: number;
  getLoop: () => Loop | null;
}

/** A touch on a marker drags it; a touch anywhere else moves the playhead. */
export function createTimelineGesture({
  pixelsPerMs,
  sendAction,
  getLoop,
}: TimelineGestureOptions): PanGesture {
  let grab: { marker: LoopMarker; offsetMs: number } | null = null;
  const getTime = (x: number) => (x - MARKER_SIZE / 2) / pixelsPerMs;

  function findGrab(touchMs: number): typeof grab {
    const loop = getLoop();
    if (!loop) return null;
    const marker = touchMs < (loop.startMs + loop.endMs) / 2 ? 'startMs' : 'endMs';
    const offsetMs = loop[marker] - touchMs;
    return Math.abs(offsetMs) * pixelsPerMs <= GRAB_DISTANCE ? { marker, offsetMs } : null;
  }

  function dragTo(touchMs: number): void {
    sendAction(
      grab
        ? practiceActions.moveLoopMarker({ marker: grab.marker, positionMs: touchMs + grab.offsetMs })
        : practiceActions.seekTo(touchMs),
    );
  }

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ x }) => {
      grab = findGrab(getTime(x));
      dragTo(getTime(x));
    })
    .onUpdate(({ x }) => dragTo(getTime(x)));
}
