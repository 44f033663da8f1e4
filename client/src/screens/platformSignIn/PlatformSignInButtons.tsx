import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';
import { Button } from '../../components/buttons/Button';
import { ErrorText } from '../../components/text/ErrorText';
import { useAdapters } from '../../provider/AdaptersContext';
import { useRedeemGrant, useSignInProviders } from '../../services/platformSignIn';
import { EmailConfirmationDialog } from './EmailConfirmationDialog';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function PlatformSignInButtons() {
  const { t } = useTranslation('platformSignIn');
  const { platformSignIn } = useAdapters();
  const { data: providers = [] } = useSignInProviders();
  const { mutate: redeemGrant, data: confirmation, error, isPending, reset } = useRedeemGrant();
  const errorMessage = useSignInErrorMessage(error);
  const [chosenProvider, setChosenProvider] = useState<SignInProvider>();

  useEffect(() => {
    if (platformSignIn.hasRedirectGrant()) redeemGrant(() => platformSignIn.takeRedirectGrant());
  }, [platformSignIn, redeemGrant]);

  function signInWith(provider: SignInProvider): void {
    setChosenProvider(provider);
    redeemGrant(() => platformSignIn.requestGrant(provider));
  }

  if (providers.length === 0) return null;
  return (
    <View className="gap-2">
      {providers.map((provider) => (
        <Button
          key={provider}
          label={t(`continueWith.${provider}`)}
          variant="secondary"
          isBusy={isPending && provider === chosenProvider}
          isDisabled={isPending && provider !== chosenProvider}
          onPress={() => signInWith(provider)}
        />
      ))}
      <ErrorText message={errorMessage} />
      {confirmation && <EmailConfirmationDialog confirmation={confirmation} onDismiss={reset} />}
    </View>
  );
}
