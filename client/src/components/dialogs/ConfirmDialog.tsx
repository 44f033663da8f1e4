import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { ErrorText } from '../text/ErrorText';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  dismissLabel?: string;
  onConfirm: () => void;
  isBusy?: boolean;
  /** Shown in the dialog, because a toast would appear behind it. */
  errorMessage?: string | null;
}

export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  onConfirm,
  isBusy,
  errorMessage,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <ErrorText message={errorMessage} />
      <Button label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
      <Button
        label={dismissLabel ?? t('actions.cancel')}
        variant="secondary"
        onPress={dialogProps.onDismiss}
      />
    </Dialog>
  );
}
