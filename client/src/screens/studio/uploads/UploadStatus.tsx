import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import { ErrorText } from '../../../components/text/ErrorText';
import { getRefusal, isEditConflict } from '../../../services/studioRefusals';
import { useUploadFile, useUploadState, type UploadTarget } from '../../../services/studioUploads';
import { ProgressRow } from '../shared/ProgressRow';
import { useStudioMessages } from '../shared/useStudioMessages';

/** The progress or the failure of the upload to `target`. Renders nothing without either. */
export function UploadStatus({ target }: { target: UploadTarget }) {
  const { t } = useTranslation(['studio', 'common']);
  const { describeError } = useStudioMessages();
  const upload = useUploadState(target);
  const uploadFile = useUploadFile();
  if (!upload) return null;

  const { name } = upload.file;
  if (upload.status === 'sending') {
    return (
      <ProgressRow
        label={t(upload.progress < 1 ? 'upload.sending' : 'upload.checking', { name })}
        detail={t('upload.keepOpen')}
        progress={upload.progress}
        onCancel={upload.cancel}
      />
    );
  }

  const isRetryable = !getRefusal(upload.error) || isEditConflict(upload.error);
  return (
    <View className="gap-1">
      <AppText variant="label">{t('upload.failed', { name })}</AppText>
      <ErrorText message={describeError(upload.error)} />
      {isRetryable && (
        <Button
          variant="text"
          icon="refresh"
          label={t('common:actions.retry')}
          onPress={() => uploadFile(target, upload.file)}
        />
      )}
    </View>
  );
}
