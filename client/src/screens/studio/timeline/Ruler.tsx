import { memo } from 'react';
import { View } from 'react-native';
import { listIntegers } from '@glowstep/core/scoring/statistics';
import { shiftBeatGrid } from '@glowstep/core/studio/beatGrid';
import { COUNTS_PER_PHRASE } from '@glowstep/core/timing/beats';
import type { BeatGrid } from '@glowstep/core/timing/types';
import { AppText } from '../../../components/text/AppText';
import { formatDuration } from '../../../locales/formatDuration';

const LABEL_WIDTH = 40;

interface RulerProps extends BeatGrid {
  durationMs: number;
  pixelsPerMs: number;
}

/** A tick and its time on each count 1, or on fewer where their labels would collide. */
export const Ruler = memo(function Ruler({ durationMs, pixelsPerMs, ...grid }: RulerProps) {
  const phraseMs = COUNTS_PER_PHRASE * grid.beatMs;
  const intervalMs = phraseMs * Math.ceil(LABEL_WIDTH / (phraseMs * pixelsPerMs));
  const firstTickMs = shiftBeatGrid(grid, 0).firstCountMs;
  const lastIndex = Math.floor((durationMs - LABEL_WIDTH / pixelsPerMs - firstTickMs) / intervalMs);
  return (
    <View className="h-6">
      {listIntegers(0, lastIndex).map((index) => {
        const tickMs = firstTickMs + index * intervalMs;
        return (
          <View
            key={index}
            className="absolute h-5 border-l border-outline pl-1"
            style={{ left: tickMs * pixelsPerMs }}
          >
            <AppText variant="small" color="quiet" allowFontScaling={false}>
              {formatDuration(tickMs)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});
