import { useMutation } from '@tanstack/react-query';
import type { CodeRequest, CodeVerification, SignInResult } from '@glowstep/core/contract/auth';
import { useAccount, useApi } from '../provider/AccountContext';

const REVOCATION_TIMEOUT_MS = 3000;

export function useRequestCode() {
  const api = useApi();
  return useMutation({
    mutationFn: async (request: CodeRequest) => {
      await api.post('/auth/codes', request);
    },
  });
}

/** Signs in when the code is accepted. */
export function useVerifyCode() {
  const { scope, signIn } = useAccount();
  return useMutation({
    mutationFn: async (verification: CodeVerification) => {
      await signIn((await scope.api.post<SignInResult>('/auth/tokens', verification)).data);
    },
  });
}

export function useSignOut() {
  const { scope, mediaCache, signOut } = useAccount();
  return useMutation({
    mutationFn: async () => {
      // Signing out works offline too; the token then expires on the server in its own time.
      await Promise.allSettled([
        scope.api.delete('/auth/tokens/current', { timeout: REVOCATION_TIMEOUT_MS }),
        mediaCache.clear(),
      ]);
      await signOut();
    },
  });
}
