import { useTranslation } from 'react-i18next';
import { Screen } from '../components/layout/Screen';
import { StateMessage } from '../components/states/StateMessage';

export function ErrorScreen({ hasBackButton, onRetry }: { hasBackButton?: boolean; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} hasBackButton={hasBackButton}>
      <StateMessage
        icon="sports-gymnastics"
        title={t('errorScreen.title')}
        message={t('errorScreen.message')}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}
