import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { showToast } from '../../components/toast/showToast';
import { useLanguage } from '../../locales/i18n';
import { useRequestCode } from '../../services/auth';

/** A new code replaces the previous one, so the e-mail gets time to arrive first. */
const RESEND_DELAY_SEC = 30;

export function ResendCodeButton({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const requestCode = useRequestCode();
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC);
  const isWaiting = remainingSec > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setRemainingSec((seconds) => seconds - 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  function resendCode() {
    requestCode.mutate(
      { email, language },
      {
        onSuccess() {
          setRemainingSec(RESEND_DELAY_SEC);
          showToast('success', t('code.resent'));
        },
        onError: (error) => showToast('error', getErrorMessage(error)),
      },
    );
  }

  return (
    <Button
      variant="secondary"
      label={isWaiting ? t('code.resendIn', { seconds: remainingSec }) : t('code.resend')}
      onPress={resendCode}
      isDisabled={isWaiting}
      isBusy={requestCode.isPending}
    />
  );
}
