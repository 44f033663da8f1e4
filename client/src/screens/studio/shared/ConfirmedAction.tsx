import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { showToast } from '../../../components/toast/showToast';
import { useStudioMessages } from './useStudioMessages';

interface ConfirmedActionProps {
  action: 'unpublish' | 'deleteRoutine' | 'deleteChapter' | 'removeClip' | 'removePoseTrack';
  /** The title of the routine or chapter that the action applies to. */
  title: string;
  mutation: { mutateAsync(): Promise<unknown>; reset(): void; isPending: boolean; error: unknown };
  onDone?: () => void;
  /** Renders the control that opens the question. */
  children: (control: { label: string; onPress: () => void }) => ReactNode;
}

/** Asks before running `mutation`, and shows its refusal in the dialog. */
export function ConfirmedAction({ action, title, mutation, onDone, children }: ConfirmedActionProps) {
  const { t } = useTranslation('studio');
  const { describeError } = useStudioMessages();
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    mutation.reset();
    setIsOpen(true);
  }

  function finishAction() {
    setIsOpen(false);
    showToast('success', t(`action.${action}.done`));
    onDone?.();
  }

  return (
    <>
      {children({ label: t(`action.${action}.label`), onPress: openDialog })}
      {isOpen && (
        <ConfirmDialog
          title={t(`action.${action}.question`, { title })}
          message={t(`action.${action}.consequence`)}
          confirmLabel={t(`action.${action}.label`)}
          isBusy={mutation.isPending}
          errorMessage={describeError(mutation.error)}
          // Success usually unmounts this component, and `mutate` would then drop its callback.
          onConfirm={() => void mutation.mutateAsync().then(finishAction, () => undefined)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
