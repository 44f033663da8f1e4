import { useEffect, useEffectEvent } from 'react';
import type { Gesture } from '@glowstep/core/coaching/gestureDetector';
import { useAppSelector } from '../../../store/hooks';
import { practiceActions } from '../../../store/practiceSlice';
import { useEngine } from '../PracticeContext';
import type { NextSteps } from './useNextSteps';

const IDLE_TIMEOUT_MS = 60_000;

/** Acts on a confirmed gesture, and turns the camera off when none has begun for a minute. */
export function useHandsFree({ retry, onward }: NextSteps): void {
  const { sendAction } = useEngine();
  const isGestureHeld = useAppSelector(({ practice }) => practice.gesture !== null);
  const confirmedGesture = useAppSelector(({ practice }) =>
    practice.gesture?.progress === 1 ? practice.gesture.gesture : null,
  );
  const performGesture = useEffectEvent((gesture: Gesture) =>
    (gesture === 'oneHand' ? retry : onward).onPress(),
  );

  useEffect(() => {
    if (confirmedGesture) performGesture(confirmedGesture);
  }, [confirmedGesture]);

  useEffect(() => {
    if (isGestureHeld) return;
    const timer = setTimeout(() => sendAction(practiceActions.stopIdleCamera()), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isGestureHeld, sendAction]);
}
