import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../components/states/StateMessage';
import type { PoseSourceFailure } from '../../interfaces/PoseSource';
import { StageBar } from './controls/StageBar';
import { MessagePage } from './MessagePage';

interface FailurePageProps {
  part: PoseSourceFailure | 'phantom' | 'video';
  onRetry: () => void;
}

export function FailurePage({ part, onRetry }: FailurePageProps) {
  const { t } = useTranslation(['practice', 'common']);
  return (
    <MessagePage header={<StageBar />}>
      <StateMessage
        icon={part === 'camera' ? 'no-photography' : 'error-outline'}
        title={t(`failure.${part}.title`)}
        message={t(`failure.${part}.message`)}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    </MessagePage>
  );
}
