import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Routine } from '@glowstep/core/contract/routines';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { IconButton } from '../../components/buttons/IconButton';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { RoutineCard } from '../../components/routines/RoutineCard';
import { AppText } from '../../components/text/AppText';
import { useIsSubscribed } from '../../services/entitlement';

const CELL_WIDTH = 168;

/** Explore lists the rest. */
const MAX_ROUTINE_COUNT = 20;

interface RoutineRowProps {
  title: string;
  routines: Routine[];
  onSeeAll: () => void;
}

export function RoutineRow({ title, routines, onSeeAll }: RoutineRowProps) {
  const { t } = useTranslation('catalogue');
  const { fontScale } = useWindowDimensions();
  const isSubscribed = useIsSubscribed();
  return (
    <View role="region" aria-label={title} className="-mt-2">
      <View className="flex-row items-center">
        <AppText variant="heading" className="flex-1">
          {title}
        </AppText>
        <IconButton icon="chevron-right" label={t('home.seeAll', { title })} onPress={onSeeAll} />
      </View>
      {routines.length === 0 ? (
        <AppText color="quiet">{t('home.emptyStyle')}</AppText>
      ) : (
        <View className="-mx-4">
          <RecyclingList
            horizontal
            data={routines.slice(0, MAX_ROUTINE_COUNT)}
            renderItem={({ item }) => (
              <View className="px-1.5" style={{ width: CELL_WIDTH * clampValue(fontScale, 1, 1.5) }}>
                <RoutineCard routine={item} hasBadge={!isSubscribed} />
              </View>
            )}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={{ paddingHorizontal: 10 }}
          />
        </View>
      )}
    </View>
  );
}
