import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Row } from '../../components/rows/Row';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { useFormatters } from '../../locales/useFormatters';
import { useClearStoredMedia, useStoredMediaSize } from '../../services/media';

export function StorageRow() {
  const { t } = useTranslation('profile');
  const { formatNumber } = useFormatters();
  const { data: byteCount = 0, refetch } = useStoredMediaSize();
  const clearStoredMedia = useClearStoredMedia();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  const megabytes = formatNumber(Math.round(byteCount / 100_000) / 10);

  // The tab stays mounted while chapters are downloaded.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return (
    <>
      <Row
        icon="download-for-offline"
        label={t('storage.label')}
        detail={t('storage.size', { megabytes })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('storage.confirmTitle')}
          message={t('storage.confirmMessage', { megabytes })}
          confirmLabel={t('storage.confirm')}
          onConfirm={() => clearStoredMedia.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
          onDismiss={() => setIsConfirming(false)}
          isBusy={clearStoredMedia.isPending}
          errorMessage={clearStoredMedia.error && getErrorMessage(clearStoredMedia.error)}
        />
      )}
    </>
  );
}
