import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '../../../components/text/AppText';
import { formatDuration } from '../../../locales/formatDuration';
import { useAppStore } from '../../../store/hooks';
import { practiceActions } from '../../../store/practiceSlice';
import { SEEK_STEP_MS } from '../device/usePlayerKeys';
import { useEngine, usePracticeField } from '../PracticeContext';
import { LOOP_MARKERS } from './loopMarkers';
import { createTimelineGesture, MARKER_SIZE } from './timelineGesture';

function Playhead({ pixelsPerMs }: { pixelsPerMs: number }) {
  const { subscribeToPosition, getReportedPosition } = useEngine();
  const positionMs = useSharedValue(getReportedPosition());
  useEffect(
    () => subscribeToPosition(() => positionMs.set(getReportedPosition())),
    [subscribeToPosition, getReportedPosition, positionMs],
  );
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: positionMs.get() * pixelsPerMs }],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', left: 0, width: MARKER_SIZE, alignItems: 'center' }, positionStyle]}
    >
      <View className="h-4 w-4 rounded-full bg-white" />
    </Animated.View>
  );
}

/** The playhead and the loop's markers, each of which can be dragged to any time. */
export function Timeline() {
  const { t } = useTranslation('practice');
  const store = useAppStore();
  const { sendAction, subscribeToPosition, getReportedPosition } = useEngine();
  const { durationMs } = usePracticeField('clip');
  const loop = usePracticeField('loop');
  const positionSec = useSyncExternalStore(subscribeToPosition, () =>
    Math.floor(getReportedPosition() / 1000),
  );
  const [width, setWidth] = useState(MARKER_SIZE);
  const pixelsPerMs = (width - MARKER_SIZE) / durationMs;
  const gesture = useMemo(
    () => createTimelineGesture({ pixelsPerMs, sendAction, getLoop: () => store.getState().practice.loop }),
    [pixelsPerMs, sendAction, store],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        role="slider"
        aria-label={t('controls.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationMs / 1000)}
        aria-valuenow={positionSec}
        aria-valuetext={formatDuration(positionSec * 1000)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          sendAction(
            practiceActions.seekBy(nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS),
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="h-11 justify-center"
      >
        <View className="mx-1.5 h-2 rounded-full bg-line" />
        {loop && (
          <View
            className="absolute h-2 bg-action"
            style={{
              left: MARKER_SIZE / 2 + loop.startMs * pixelsPerMs,
              width: (loop.endMs - loop.startMs) * pixelsPerMs,
            }}
          />
        )}
        <Playhead pixelsPerMs={pixelsPerMs} />
        {loop &&
          LOOP_MARKERS.map(({ marker, letter }) => (
            <View
              key={marker}
              className="absolute items-center justify-center rounded-lg bg-white"
              style={{ left: loop[marker] * pixelsPerMs, width: MARKER_SIZE, height: MARKER_SIZE }}
            >
              <AppText variant="label" color="black" allowFontScaling={false}>
                {letter}
              </AppText>
            </View>
          ))}
      </View>
    </GestureDetector>
  );
}
