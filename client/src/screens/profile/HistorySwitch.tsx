import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { showToast } from '../../components/toast/showToast';
import { useCurrentUser, useUpdateProfile } from '../../services/profile';
import { useDeleteHistory } from '../../services/sessions';

export function HistorySwitch() {
  const { t } = useTranslation(['profile', 'common']);
  const { saveHistory } = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const deleteHistory = useDeleteHistory();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  function setSaveHistory(value: boolean, onSuccess?: () => void) {
    setIsConfirming(false);
    updateProfile.mutate(
      { saveHistory: value },
      { onSuccess, onError: (error) => showToast('error', getErrorMessage(error)) },
    );
  }

  return (
    <>
      <SwitchRow
        icon="history"
        label={t('history.label')}
        detail={saveHistory ? undefined : t('history.paused')}
        value={saveHistory}
        onChange={(value) => (value ? setSaveHistory(true) : setIsConfirming(true))}
      />
      {isConfirming && (
        <Dialog
          title={t('history.confirmTitle')}
          message={t('history.confirmMessage')}
          onDismiss={() => setIsConfirming(false)}
        >
          <Button label={t('history.turnOff')} onPress={() => setSaveHistory(false)} />
          <Button
            variant="secondary"
            label={t('history.turnOffAndDelete')}
            onPress={() => setSaveHistory(false, () => deleteHistory())}
          />
          <Button variant="text" label={t('common:actions.cancel')} onPress={() => setIsConfirming(false)} />
        </Dialog>
      )}
    </>
  );
}
