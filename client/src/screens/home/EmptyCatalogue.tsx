import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/states/StateMessage';

export function EmptyCatalogue() {
  const { t } = useTranslation('catalogue');
  return <StateMessage icon="auto-awesome" title={t('empty.title')} message={t('empty.message')} />;
}
