import { useUploadFile, useUploadState, type UploadTarget } from '../../../services/studioUploads';
import { FilePicker, type FilePickerProps } from './FilePicker';
import { UploadStatus } from './UploadStatus';

interface UploadControlProps extends Pick<FilePickerProps, 'label' | 'variant'> {
  target: UploadTarget;
}

/** Picks a file and uploads it at once. */
export function UploadControl({ target, ...buttonProps }: UploadControlProps) {
  const upload = useUploadState(target);
  const uploadFile = useUploadFile();
  if (upload?.status === 'sending') return <UploadStatus target={target} />;
  return (
    <FilePicker {...buttonProps} kind={target.kind} onPick={(file) => void uploadFile(target, file)}>
      <UploadStatus target={target} />
    </FilePicker>
  );
}
