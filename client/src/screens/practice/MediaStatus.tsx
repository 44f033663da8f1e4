import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { StateMessage } from '../../components/states/StateMessage';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { AppText } from '../../components/text/AppText';
import type { usePracticeMedia } from '../../services/media';
import { MessagePage } from './MessagePage';
import { Ring } from './Ring';

type MediaStatusProps = ReturnType<typeof usePracticeMedia>;

function StatusContent({ unavailableReason, error, refetch, downloadProgress }: MediaStatusProps) {
  const { t } = useTranslation(['practice', 'common']);
  const getErrorMessage = useErrorMessage();
  const action = { label: t('common:actions.retry'), onPress: () => void refetch() };

  if (unavailableReason === 'offline') {
    return (
      <StateMessage
        icon="cloud-off"
        title={t('media.offlineTitle')}
        message={t('media.offline')}
        action={action}
      />
    );
  }
  if (unavailableReason === 'notFound') {
    return (
      <StateMessage
        icon="videocam-off"
        title={t('media.missingTitle')}
        message={t('media.missing')}
        action={action}
      />
    );
  }
  if (error) {
    return (
      <StateMessage
        icon="error-outline"
        title={t('failure.video.title')}
        message={getErrorMessage(error)}
        action={action}
      />
    );
  }
  return (
    <View className="grow items-center justify-center gap-4" role="status" aria-busy>
      <Ring size={80} progress={downloadProgress} color="accent">
        <Icon name="music-note" size={36} />
      </Ring>
      <AppText color="quiet">{t('media.loading')}</AppText>
    </View>
  );
}

/** Shown instead of the player while the video downloads, or when it cannot be had. */
export function MediaStatus(props: MediaStatusProps) {
  return (
    <MessagePage>
      <StatusContent {...props} />
    </MessagePage>
  );
}
