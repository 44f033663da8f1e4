import { useMutation, useQuery } from '@tanstack/react-query';
import type { SignInResult } from '@glowstep/core/contract/auth';
import type {
  ConfirmedGrant,
  EmailConfirmationDetails,
  SignInGrant,
  SignInProviderList,
} from '@glowstep/core/contract/platformSignIn';
import { useLanguage } from '../locales/i18n';
import { useAccount, useApi } from '../provider/AccountContext';
import { getApiError } from './apiErrors';
import { useRequestCode } from './auth';

/** A sign-in that waits for the code that was sent to `email`. */
export interface PendingConfirmation extends EmailConfirmationDetails {
  grant: SignInGrant;
}

export function useSignInProviders() {
  const api = useApi();
  return useQuery({
    queryKey: ['signInProviders'],
    queryFn: async () => (await api.get<SignInProviderList>('/auth/providers')).data.providers,
  });
}

/** Signs in with a grant. Resolves to a `PendingConfirmation` when the address needs an e-mail code first. */
export function useRedeemGrant() {
  const api = useApi();
  const language = useLanguage();
  const { mutateAsync: requestCode } = useRequestCode();
  const { signIn } = useAccount();
  return useMutation({
    async mutationFn(getGrant: () => Promise<SignInGrant | null>): Promise<PendingConfirmation | null> {
      const grant = await getGrant();
      if (!grant) return null;
      try {
        await signIn((await api.post<SignInResult>('/auth/grants', grant)).data);
        return null;
      } catch (error) {
        const { code, details } = getApiError<EmailConfirmationDetails>(error) ?? {};
        if (code !== 'emailConfirmationRequired' || !details) throw error;
        await requestCode({ email: details.email, language });
        return { grant, email: details.email };
      }
    },
  });
}

export function useConfirmGrant() {
  const api = useApi();
  const { signIn } = useAccount();
  return useMutation({
    async mutationFn(confirmedGrant: ConfirmedGrant) {
      await signIn((await api.post<SignInResult>('/auth/grants/confirmed', confirmedGrant)).data);
    },
  });
}
