import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNetworkError } from '../../services/apiErrors';
import { LoadingState } from './LoadingState';
import { StateMessage } from './StateMessage';
import { useErrorMessage } from './useErrorMessage';

/** The part of a react-query result that decides which state to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, cached or fresh; without data, its loading, offline or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) return children(query.data);

  const action = { label: t('actions.retry'), onPress: () => void query.refetch() };
  if (query.isPaused || isNetworkError(query.error)) {
    return (
      <StateMessage
        icon="cloud-off"
        title={t('errors.offlineTitle')}
        message={t('errors.offline')}
        action={action}
      />
    );
  }
  if (query.error) {
    return (
      <StateMessage
        icon="error-outline"
        title={t('errors.failedTitle')}
        message={getErrorMessage(query.error)}
        action={action}
      />
    );
  }
  return <LoadingState />;
}
