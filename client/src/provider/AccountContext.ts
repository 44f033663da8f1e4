import type { AxiosInstance } from 'axios';
import { createContext } from 'react';
import type { SignInResult } from '@glowstep/core/contract/auth';
import type { MediaCache } from '../storage/mediaCache';
import type { AccountScope } from './accountScope';
import { useRequiredContext } from './useRequiredContext';

export interface Account {
  /** Null while nobody is signed in. */
  userId: string | null;
  scope: AccountScope;
  mediaCache: MediaCache;
  signIn(result: SignInResult): Promise<void>;
  /** Forgets the account's token and cached data on this device, without calling the API. */
  signOut(): Promise<void>;
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountProvider');
}

/** For screens that the navigator shows only to a signed-in user. */
export function useUserId(): string {
  const { userId } = useAccount();
  if (userId === null) throw new Error('useUserId was called while nobody is signed in.');
  return userId;
}

/** The current account's axios instance. Paths are relative to the API's base path. */
export function useApi(): AxiosInstance {
  return useAccount().scope.api;
}
