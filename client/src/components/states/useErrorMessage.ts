import { useTranslation } from 'react-i18next';
import { getApiError, isNetworkError } from '../../services/apiErrors';
import { StorageFullError } from '../../storage/StorageFullError';

/** Returns a function that puts any failed request into the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (error instanceof StorageFullError) return t('errors.storageFull');
    if (isNetworkError(error)) return t('errors.offline');
    const apiError = getApiError<{ retryAfterSec: number }>(error);
    switch (apiError?.code) {
      case 'rateLimited':
        return t('errors.rateLimited', { count: Math.ceil((apiError.details?.retryAfterSec ?? 60) / 60) });
      case 'unavailable':
      case 'notFound':
      case 'forbidden':
      case 'invalidCode':
      case 'mailUnavailable':
        return t(`errors.${apiError.code}`);
      default:
        return t('errors.failed');
    }
  };
}
