import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { CONTENT_WIDTH, Screen } from '../../../components/layout/Screen';
import { RecyclingList } from '../../../components/lists/RecyclingList';
import { DelayedSpinner } from '../../../components/states/DelayedSpinner';
import { QueryContent } from '../../../components/states/QueryContent';
import { StateMessage } from '../../../components/states/StateMessage';
import type { RootScreenProps } from '../../../routes/params';
import { useStudioRoutines } from '../../../services/studio';
import { ActionBar } from '../shared/ActionBar';
import { StudioNotices } from '../shared/StudioNotices';
import { RoutineListCard } from './RoutineListCard';

const MIN_COLUMN_WIDTH = 360;

export function StudioScreen({ navigation }: RootScreenProps<'Studio'>) {
  const { t } = useTranslation('studio');
  const { width } = useWindowDimensions();
  const query = useStudioRoutines();

  const footer = (
    <>
      <StudioNotices />
      <ActionBar>
        <Button
          icon="add"
          label={t('details.newTitle')}
          onPress={() => navigation.navigate('StudioRoutineForm')}
        />
      </ActionBar>
    </>
  );

  return (
    <Screen
      title={t('title')}
      hasBackButton
      width="wide"
      isScrollable={false}
      headerAction={query.isFetching && <DelayedSpinner />}
      footer={footer}
    >
      <QueryContent query={query}>
        {(routines) => (
          <RecyclingList
            data={routines}
            numColumns={Math.max(1, Math.floor(Math.min(width, CONTENT_WIDTH.wide) / MIN_COLUMN_WIDTH))}
            renderItem={({ item }) => (
              <View className="grow px-1.5 pb-3">
                <RoutineListCard routine={item} />
              </View>
            )}
            onEndReached={() => {
              if (query.hasNextPage) void query.fetchNextPage();
            }}
            ListEmptyComponent={
              <StateMessage
                icon="video-library"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
              />
            }
            contentContainerStyle={{ paddingHorizontal: 10, paddingTop: 8 }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
