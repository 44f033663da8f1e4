import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Session } from '@glowstep/core/contract/sessions';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Screen } from '../../components/layout/Screen';
import { RecyclingList } from '../../components/lists/RecyclingList';
import { DelayedSpinner } from '../../components/states/DelayedSpinner';
import { QueryContent } from '../../components/states/QueryContent';
import { StateMessage } from '../../components/states/StateMessage';
import { useDeleteSession, useSessionHistory } from '../../services/sessions';
import { HistoryRow } from './HistoryRow';
import { ProgressSummary } from './ProgressSummary';
import { useActivity } from './useActivity';

function EmptyHistory() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="directions-run"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{
        label: t('history.emptyAction'),
        onPress: () => navigation.navigate('Tabs', { screen: 'ExploreTab' }),
      }}
    />
  );
}

export function ProgressScreen() {
  const { t } = useTranslation(['progress', 'common']);
  const historyQuery = useSessionHistory();
  const activity = useActivity(historyQuery);
  const deleteSession = useDeleteSession();
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);

  function loadNextPage() {
    if (historyQuery.hasNextPage && !historyQuery.isFetching) void historyQuery.fetchNextPage();
  }

  return (
    <Screen
      title={t('common:tabs.ProgressTab')}
      isScrollable={false}
      headerAction={historyQuery.isFetching && historyQuery.data && <DelayedSpinner />}
    >
      <QueryContent query={historyQuery}>
        {(sessions) => (
          <RecyclingList
            data={sessions}
            renderItem={({ item, index }) => (
              <HistoryRow
                session={item}
                isFirst={index === 0}
                isLast={index === sessions.length - 1}
                onDelete={setSessionToDelete}
              />
            )}
            ListHeaderComponent={<ProgressSummary {...activity} />}
            ListEmptyComponent={EmptyHistory}
            onEndReached={loadNextPage}
            contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom: 24 }}
          />
        )}
      </QueryContent>
      {sessionToDelete && (
        <ConfirmDialog
          title={t('history.deleteTitle')}
          message={t('history.deleteMessage', { title: sessionToDelete.chapterTitle })}
          confirmLabel={t('common:actions.delete')}
          onConfirm={() => {
            deleteSession(sessionToDelete.id);
            setSessionToDelete(null);
          }}
          onDismiss={() => setSessionToDelete(null)}
        />
      )}
    </Screen>
  );
}
