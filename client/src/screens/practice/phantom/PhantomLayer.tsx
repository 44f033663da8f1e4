import { useEffectEvent, useLayoutEffect, useRef, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Size } from '@glowstep/core/pose/types';
import { getCoverRect } from '@glowstep/core/practice/viewGeometry';
import { useAppSelector } from '../../../store/hooks';
import { FADE_OUT_MS, GuideFade, useIsGuideHidden } from '../GuideFade';
import { useEngine } from '../PracticeContext';
import { createFigure, type Figure } from './figure';
import type { PhantomProps } from './Phantom';

/** A figure appears at the display's next refresh, on average half a refresh after it is computed. */
const DISPLAY_LATENCY_MS = 8;

interface PhantomLayerProps extends Size {
  Phantom: ComponentType<PhantomProps>;
}

/** Moves the phantom with the video's clock, over a camera view of the given size. */
export function PhantomLayer({ Phantom, width, height }: PhantomLayerProps) {
  const { coach } = useEngine();
  const figure = useSharedValue<Figure | null>(null);
  const isGuideHidden = useIsGuideHidden();
  const lastShownAtMs = useRef(0);
  const isDrawn = useAppSelector(
    ({ practice }) => !practice.isProView && practice.phase !== 'framing' && practice.phase !== 'results',
  );

  const updateFigure = useEffectEvent(() => {
    const nowMs = Date.now();
    if (!isGuideHidden) lastShownAtMs.current = nowMs;
    // A browser does not throttle drawing to an invisible canvas, and stalls on the backlog when it shows again.
    const hasFadedOut = nowMs - lastShownAtMs.current > FADE_OUT_MS;
    const frame = isDrawn && !hasFadedOut ? coach.getPhantomFrame(nowMs + DISPLAY_LATENCY_MS) : null;
    figure.set(
      frame && createFigure(frame.points, frame.matches, getCoverRect(frame.frameSize, { width, height })),
    );
  });

  // As a layout effect, this loop starts before the browser canvas's own, which then draws each figure
  // in the frame that computed it instead of the next.
  useLayoutEffect(() => {
    let frameRequest = requestAnimationFrame(function handleFrame() {
      frameRequest = requestAnimationFrame(handleFrame);
      updateFigure();
    });
    return () => cancelAnimationFrame(frameRequest);
  }, []);

  return (
    <GuideFade testID="phantom" style={StyleSheet.absoluteFill}>
      <Phantom figure={figure} />
    </GuideFade>
  );
}
