import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@glowstep/core/contract/auth';
import { Button } from '../../components/buttons/Button';
import { CodeField } from '../../components/inputs/CodeField';
import { Screen } from '../../components/layout/Screen';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { AppText } from '../../components/text/AppText';
import { ErrorText } from '../../components/text/ErrorText';
import type { RootScreenProps } from '../../routes/params';
import { getApiError } from '../../services/apiErrors';
import { useVerifyCode } from '../../services/auth';
import { ResendCodeButton } from './ResendCodeButton';

export function CodeEntryScreen({ navigation, route }: RootScreenProps<'CodeEntry'>) {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const { email } = route.params;

  function submitCode(digits: string) {
    verifyCode.mutate(
      { email, code: digits },
      {
        // After any other failure the digits are still valid, so they stay for another attempt.
        onError(error) {
          if (getApiError(error)?.code === 'invalidCode') setCode('');
        },
      },
    );
  }

  return (
    <Screen title={t('code.title')} hasBackButton>
      <View className="gap-1">
        <AppText color="quiet">{t('code.sentTo')}</AppText>
        <AppText variant="label">{email}</AppText>
      </View>
      <View className="gap-2">
        <CodeField label={t('code.label')} value={code} onChange={setCode} onComplete={submitCode} />
        <ErrorText message={verifyCode.error && getErrorMessage(verifyCode.error)} />
        <AppText variant="caption" color="quiet">
          {t('code.hint', { minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
        </AppText>
      </View>
      <View className="gap-2.5">
        <Button
          label={t('code.submit')}
          onPress={() => submitCode(code)}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          isBusy={verifyCode.isPending}
        />
        <ResendCodeButton email={email} />
        <Button variant="text" label={t('code.changeAddress')} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
}
