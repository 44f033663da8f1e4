import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { useSignOut } from '../../services/auth';
import { useCurrentUser, useDeleteAccount } from '../../services/profile';

export function AccountSection() {
  const { t } = useTranslation('profile');
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup title={t('account.title')}>
        <Row
          icon="logout"
          label={t('account.signOut')}
          detail={email ?? undefined}
          trailing={null}
          onPress={() => signOut.mutate()}
        />
        <Row
          icon="delete"
          label={t('account.delete')}
          color="accent"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.deleteConfirm')}
          onConfirm={() => deleteAccount.mutate()}
          onDismiss={() => setIsConfirming(false)}
          isBusy={deleteAccount.isPending}
          errorMessage={deleteAccount.error && getErrorMessage(deleteAccount.error)}
        />
      )}
    </>
  );
}
