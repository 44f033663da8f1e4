import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Routine } from '@glowstep/core/contract/routines';
import { Icon } from '../icons/Icon';
import { AppText } from '../text/AppText';
import { Cover } from './Cover';

interface RoutineCardProps {
  routine: Routine;
  /** Marks the routine as free or locked. For a subscriber neither applies. */
  hasBadge: boolean;
}

export const RoutineCard = memo(function RoutineCard({ routine, hasBadge }: RoutineCardProps) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useNavigation();
  const badgeLabel = t(routine.isFree ? 'card.free' : 'card.locked');
  const summary = `${t(`common:style.${routine.style}`)} · ${t(`common:difficulty.${routine.difficulty}`)}`;
  return (
    <Pressable
      role="button"
      aria-label={[routine.title, summary, ...(hasBadge ? [badgeLabel] : [])].join(', ')}
      onPress={() => navigation.navigate('RoutineDetail', { routineId: routine.id })}
      className="active:opacity-70"
    >
      <Cover coverUrl={routine.coverUrl} className="mb-1.5 aspect-[9/10] w-full rounded-xl" />
      {hasBadge && (
        <View className="absolute right-2 top-2 min-h-[24px] justify-center rounded-full bg-badge px-2.5">
          {routine.isFree ? (
            <AppText variant="smallStrong" color="white">
              {badgeLabel}
            </AppText>
          ) : (
            <Icon name="lock" size={15} color="white" />
          )}
        </View>
      )}
      <AppText variant="label" numberOfLines={2}>
        {routine.title}
      </AppText>
      <AppText variant="caption" color="quiet">
        {summary}
      </AppText>
    </Pressable>
  );
});
