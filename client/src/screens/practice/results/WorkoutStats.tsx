import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { estimateCalories } from '@glowstep/core/progress/calories';
import { AppText } from '../../../components/text/AppText';
import { formatDuration } from '../../../locales/formatDuration';
import { useCurrentUser } from '../../../services/profile';
import { useChapterId, useLesson, usePracticeField } from '../PracticeContext';

/** A short workout shows its seconds too, so that the first run is not "0 minutes". */
const WHOLE_MINUTES_FROM_MS = 10 * 60_000;

function Stat({ name, value }: { name: 'best' | 'minutes' | 'calories'; value: number | string }) {
  const { t } = useTranslation('practice');
  return (
    <View accessible className="flex-1 items-center">
      <AppText
        testID={name}
        variant="label"
        style={{ fontSize: 22, lineHeight: 28 }}
        maxFontSizeMultiplier={1.5}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="quiet" maxFontSizeMultiplier={1.5}>
        {t(`results.${name}`)}
      </AppText>
    </View>
  );
}

/** The chapter's best score, and the minutes and calories since the routine was opened. */
export function WorkoutStats() {
  const { routine, progress } = useLesson();
  const { weightKg } = useCurrentUser();
  const isWholeRoutine = usePracticeField('mode') === 'whole';
  const { playedMs } = usePracticeField('workout');
  const bestScore = progress.get(useChapterId())?.bestScore;
  const calories = estimateCalories({ metValue: routine.metValue, weightKg, durationSec: playedMs / 1000 });
  return (
    <View className="flex-row">
      {!isWholeRoutine && <Stat name="best" value={bestScore || '–'} />}
      <Stat
        name="minutes"
        value={playedMs < WHOLE_MINUTES_FROM_MS ? formatDuration(playedMs) : Math.round(playedMs / 60_000)}
      />
      {calories !== null && <Stat name="calories" value={Math.round(calories)} />}
    </View>
  );
}
