import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getLengthMs } from '@glowstep/core/studio/chapterTimes';
import type { TimeRange } from '@glowstep/core/timing/types';
import { formatDuration } from '../../../locales/formatDuration';
import type { Playback } from './playback';
import { Playhead } from './Playhead';
import { usePlaybackValue } from './usePlayback';

const THUMB_SIZE = 16;
const ACCESSIBILITY_STEP_MS = 1000;

/** Seeks by touch or drag. `markedRanges` are highlighted. */
export function Scrubber({ playback, markedRanges }: { playback: Playback; markedRanges: TimeRange[] }) {
  const { t } = useTranslation('studio');
  const positionSec = usePlaybackValue(playback, ({ positionMs }) => Math.floor(positionMs / 1000));
  const [trackWidth, setTrackWidth] = useState(0);
  const pixelsPerMs = trackWidth / playback.durationMs;
  const gesture = useMemo(() => {
    const seekToTouch = ({ x }: { x: number }) => playback.seekTo((x - THUMB_SIZE / 2) / pixelsPerMs);
    return Gesture.Pan().runOnJS(true).minDistance(0).onBegin(seekToTouch).onUpdate(seekToTouch);
  }, [playback, pixelsPerMs]);

  function handleAccessibilityAction(actionName: string) {
    playback.seekTo(playback.getPosition() + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP_MS);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('preview.position')}
        aria-valuenow={positionSec}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(playback.durationMs / 1000)}
        aria-valuetext={formatDuration(positionSec * 1000)}
        onAccessibilityAction={({ nativeEvent }) => handleAccessibilityAction(nativeEvent.actionName)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        className="h-11 justify-center"
        style={{ paddingHorizontal: THUMB_SIZE / 2 }}
      >
        <View
          className="h-2 rounded-full bg-line"
          onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        >
          {markedRanges.map((range) => (
            <View
              key={range.startMs}
              className="absolute h-2 rounded-full bg-unmatched"
              style={{ left: range.startMs * pixelsPerMs, width: getLengthMs(range) * pixelsPerMs }}
            />
          ))}
          <Playhead playback={playback} pixelsPerMs={pixelsPerMs} width={THUMB_SIZE}>
            <View className="rounded-full bg-ink" style={{ height: THUMB_SIZE }} />
          </Playhead>
        </View>
      </View>
    </GestureDetector>
  );
}
