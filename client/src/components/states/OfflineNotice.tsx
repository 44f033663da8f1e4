import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../services/connectivity';
import { Notice } from './Notice';

export function OfflineNotice() {
  const { t } = useTranslation();
  return useIsOnline() ? null : <Notice icon="cloud-off" message={t('offlineNotice')} />;
}
