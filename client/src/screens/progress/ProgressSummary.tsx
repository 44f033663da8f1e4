import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { WeeklyMinutes } from '@glowstep/core/progress/weeklyMinutes';
import { Icon, type IconName } from '../../components/icons/Icon';
import { Card } from '../../components/layout/Card';
import { Notice } from '../../components/states/Notice';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { AppText } from '../../components/text/AppText';
import type { ProgressStackParams } from '../../routes/params';
import { useCurrentUser } from '../../services/profile';
import { useFinishedRoutines } from './useFinishedRoutines';
import { WeeklyChart } from './WeeklyChart';

function StatisticCard({ icon, value, label }: { icon: IconName; value: number; label: string }) {
  return (
    <Card isTinted className="grow p-3.5">
      <Icon name={icon} />
      <AppText variant="numeral">{value}</AppText>
      <AppText variant="caption">{label}</AppText>
    </Card>
  );
}

export function ProgressSummary({
  streakDayCount,
  weeks,
}: {
  streakDayCount: number;
  weeks: WeeklyMinutes[];
}) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation<NavigationProp<ProgressStackParams>>();
  const { saveHistory } = useCurrentUser();
  const finishedCount = useFinishedRoutines().length;
  return (
    <View className="gap-5 pb-2">
      <OfflineNotice />
      {!saveHistory && <Notice icon="history-toggle-off" message={t('historyOff')} />}
      <View className="flex-row gap-3">
        <View className="flex-1" accessible>
          <StatisticCard
            icon="local-fire-department"
            value={streakDayCount}
            label={t('streak', { count: streakDayCount })}
          />
        </View>
        <Pressable
          role="button"
          onPress={() => navigation.navigate('FinishedRoutines')}
          className="flex-1 active:opacity-70"
        >
          <StatisticCard
            icon="emoji-events"
            value={finishedCount}
            label={t('finished.count', { count: finishedCount })}
          />
        </Pressable>
      </View>
      <View className="gap-2">
        <AppText variant="heading">{t('chart.title')}</AppText>
        <WeeklyChart weeks={weeks} />
      </View>
      <AppText variant="heading">{t('history.title')}</AppText>
    </View>
  );
}
