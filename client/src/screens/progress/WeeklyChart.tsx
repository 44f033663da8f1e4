import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeeklyMinutes } from '@glowstep/core/progress/weeklyMinutes';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useFormatters } from '../../locales/useFormatters';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 4;

export function WeeklyChart({ weeks }: { weeks: WeeklyMinutes[] }) {
  const { t } = useTranslation('progress');
  const { formatDate } = useFormatters();
  const maxMinutes = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  return (
    <Card className="flex-row px-2.5 py-3.5">
      {weeks.map(({ weekStart, minutes }, index) => (
        <View
          key={weekStart.getTime()}
          accessible
          role="img"
          aria-label={t('chart.week', { date: formatDate(weekStart), count: minutes })}
          className="flex-1 gap-1"
        >
          <View className="justify-end gap-1 px-1" style={{ height: MAX_BAR_HEIGHT + 24 }}>
            <AppText variant="smallStrong" className="text-center" maxFontSizeMultiplier={1.25}>
              {minutes}
            </AppText>
            <View
              className={`rounded-md ${index === weeks.length - 1 ? 'bg-action' : 'bg-tint'}`}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT) }}
            />
          </View>
          <AppText variant="small" className="text-center" maxFontSizeMultiplier={1.4}>
            {formatDate(weekStart, 'short')}
          </AppText>
        </View>
      ))}
    </Card>
  );
}
