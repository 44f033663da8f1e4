import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Drill } from '@glowstep/core/practice/practiceState';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { DistanceText } from '../DistanceText';
import { usePracticeField } from '../PracticeContext';
import { useHasElapsed } from './useHasElapsed';

/** About as long as the next lap's lead-in. */
const LARGE_DISPLAY_MS = 2000;

const TRENDS = {
  better: { icon: 'arrow-upward', color: 'matched' },
  steady: { icon: 'drag-handle', color: 'ink' },
  lower: { icon: 'arrow-downward', color: 'unmatched' },
  unscored: { icon: 'repeat', color: 'ink' },
} as const;

type Lap = NonNullable<Drill['lastLap']>;

function getTrend({ score, change }: Lap): keyof typeof TRENDS {
  if (score === null) return 'unscored';
  if (!change) return 'steady';
  return change > 0 ? 'better' : 'lower';
}

/** A drill's last lap: large during the lead-in, then small and out of the way. */
export function LapResult(lap: Lap) {
  const { t } = useTranslation('practice');
  const isPlaying = usePracticeField('phase') === 'playing';
  const isSmall = useHasElapsed(LARGE_DISPLAY_MS) && isPlaying;
  const trend = getTrend(lap);
  const { icon, color } = TRENDS[trend];
  const summary = t(`drill.${trend}`, { number: lap.number });

  if (isSmall) {
    return (
      <View
        testID="lap"
        className="absolute top-16 flex-row items-center gap-1.5 rounded-full bg-badge px-3 py-1"
      >
        <Icon name={icon} size={18} color={color} />
        <AppText variant="label" color={color}>
          {lap.score}
        </AppText>
        <AppText variant="captionStrong">{summary}</AppText>
      </View>
    );
  }
  return (
    <View testID="lap" role="status" className="items-center rounded-3xl bg-badge px-6 py-3">
      <View className="flex-row items-center">
        <Icon name={icon} size={64} color={color} />
        <DistanceText size={72} color={color}>
          {lap.score}
        </DistanceText>
      </View>
      <AppText variant="heading">{summary}</AppText>
    </View>
  );
}
