import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UploadKind } from '@glowstep/core/studio/limits';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import { ErrorText } from '../../../components/text/ErrorText';
import { useIsFfmpegMissing } from '../../../services/studio';
import type { NamedFile } from '../../../services/studioUploads';
import { useStudioMessages } from '../shared/useStudioMessages';
import { pickFile } from './pickFile';

const ICONS = { cover: 'add-photo-alternate', video: 'upload', poseTrack: 'upload-file' } as const;

export interface FilePickerProps {
  kind: UploadKind;
  label: string;
  variant?: 'primary' | 'secondary' | 'text';
  onPick: (file: NamedFile) => void;
  /** What became of the file picked before. The refusal of a newer file replaces it. */
  children?: ReactNode;
}

/** A button that opens the picker for `kind`, with the limits stated beneath it. */
export function FilePicker({ kind, label, variant = 'secondary', onPick, children }: FilePickerProps) {
  const { t } = useTranslation('studio');
  const { describeRefusal, describeLimit } = useStudioMessages();
  const isFfmpegMissing = useIsFfmpegMissing();
  const {
    mutate: openPicker,
    isPending,
    isError,
    data,
  } = useMutation({
    mutationFn: pickFile,
    onSuccess: (selection) => {
      if (selection && !selection.refusal) onPick(selection.file);
    },
  });
  const errorMessage = isError ? t('upload.unopenable') : data?.refusal && describeRefusal(data.refusal);

  return (
    <View className="gap-2">
      {errorMessage ? <ErrorText message={errorMessage} /> : children}
      <Button
        variant={variant}
        icon={ICONS[kind]}
        label={label}
        isBusy={isPending}
        isDisabled={kind === 'video' && isFfmpegMissing}
        onPress={() => openPicker(kind)}
      />
      <AppText variant="small" color="quiet" className="text-center">
        {describeLimit(kind)}
      </AppText>
    </View>
  );
}
