import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SIGN_IN_CODE_LENGTH } from '@glowstep/core/contract/auth';
import { Button } from '../../components/buttons/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { CodeField } from '../../components/inputs/CodeField';
import { ErrorText } from '../../components/text/ErrorText';
import { useConfirmGrant, type PendingConfirmation } from '../../services/platformSignIn';
import { useSignInErrorMessage } from './useSignInErrorMessage';

interface EmailConfirmationDialogProps {
  confirmation: PendingConfirmation;
  onDismiss: () => void;
}

export function EmailConfirmationDialog({ confirmation, onDismiss }: EmailConfirmationDialogProps) {
  const { t } = useTranslation(['platformSignIn', 'common']);
  const { mutate: confirmGrant, error, isPending } = useConfirmGrant();
  const errorMessage = useSignInErrorMessage(error);
  const [code, setCode] = useState('');

  function submitCode(digits: string): void {
    confirmGrant({ ...confirmation.grant, code: digits });
  }

  return (
    <Dialog
      title={t('confirmation.title')}
      message={t('confirmation.message', { email: confirmation.email })}
      onDismiss={onDismiss}
    >
      <CodeField
        label={t('confirmation.codeLabel')}
        value={code}
        onChange={setCode}
        onComplete={submitCode}
      />
      <ErrorText message={errorMessage} />
      <Button
        label={t('confirmation.submit')}
        isBusy={isPending}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
