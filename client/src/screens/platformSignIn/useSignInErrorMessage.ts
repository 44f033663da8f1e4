import { isAxiosError } from 'axios';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { getApiError } from '../../services/apiErrors';

export function useSignInErrorMessage(error: Error | null): string | null {
  const { t } = useTranslation('platformSignIn');
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  const code = getApiError(error)?.code;
  if (code === 'invalidCode' || code === 'invalidGrant') return t(`errors.${code}`);
  return isAxiosError(error) ? getErrorMessage(error) : t('errors.failed');
}
