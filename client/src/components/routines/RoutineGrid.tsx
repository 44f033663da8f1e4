import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Routine } from '@glowstep/core/contract/routines';
import { useIsSubscribed } from '../../services/entitlement';
import { CONTENT_WIDTH } from '../layout/Screen';
import { RecyclingList } from '../lists/RecyclingList';
import { RoutineCard } from './RoutineCard';

const MIN_COLUMN_WIDTH = 190;

interface RoutineGridProps {
  routines: Routine[];
  header?: ReactElement;
  emptyState: ReactElement;
}

export function RoutineGrid({ routines, header, emptyState }: RoutineGridProps) {
  const { width } = useWindowDimensions();
  const isSubscribed = useIsSubscribed();
  return (
    <RecyclingList
      data={routines}
      numColumns={Math.max(2, Math.floor(Math.min(width, CONTENT_WIDTH.wide) / MIN_COLUMN_WIDTH))}
      renderItem={({ item }) => (
        <View className="px-1.5 pb-4">
          <RoutineCard routine={item} hasBadge={!isSubscribed} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: 10, paddingTop: 8 }}
    />
  );
}
