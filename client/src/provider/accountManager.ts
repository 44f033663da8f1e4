import type { SignInResult } from '@glowstep/core/contract/auth';
import type { User } from '@glowstep/core/contract/profile';
import type { Credentials, TokenStore } from '../interfaces/TokenStore';
import { PROFILE_KEY } from '../services/profile';
import type { DeviceStorage } from '../storage/scopedStorage';
import { createSerialRunner } from '../storage/serialRunner';
import { openAccountScope, type AccountScope } from './accountScope';

export interface AccountManager {
  /** Null until `restore` has finished once. */
  getScope(): AccountScope | null;
  subscribe(listener: () => void): () => void;
  /** Opens the account that the token store names. */
  restore(): Promise<void>;
  signIn(result: SignInResult): Promise<void>;
  /** Does nothing unless `scope` is current. Queued changes stay on the device for the next sign-in. */
  signOut(scope: AccountScope): Promise<void>;
}

interface AccountManagerOptions {
  apiOrigin: string;
  tokenStore: TokenStore;
  storage: DeviceStorage;
  onStorageError(): void;
}

/** Owns the current `AccountScope`, and replaces it whole whenever the account changes. */
export function createAccountManager(options: AccountManagerOptions): AccountManager {
  const { apiOrigin, tokenStore, storage, onStorageError } = options;
  const listeners = new Set<() => void>();
  const runInOrder = createSerialRunner();
  let currentScope: AccountScope | null = null;

  async function replaceScope(credentials: Credentials | null, user?: User): Promise<void> {
    currentScope?.stopSync();
    const onUnauthorized = () => void signOut(scope).catch(onStorageError);
    const scope = await openAccountScope({ credentials, apiOrigin, storage, onUnauthorized, onStorageError });
    if (user) scope.queryClient.setQueryData(PROFILE_KEY, user);
    currentScope = scope;
    for (const listener of listeners) listener();
  }

  function signOut(scope: AccountScope): Promise<void> {
    return runInOrder(async () => {
      if (scope !== currentScope) return;
      try {
        // Another browser tab may have stored newer credentials.
        if ((await tokenStore.read())?.token === scope.credentials?.token) await tokenStore.clear();
        await scope.deleteStoredCache();
      } finally {
        await replaceScope(null);
      }
    });
  }

  return {
    getScope: () => currentScope,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restore: () =>
      runInOrder(async () => {
        const credentials = await tokenStore.read();
        if (!currentScope || credentials?.token !== currentScope.credentials?.token)
          await replaceScope(credentials);
      }),
    signIn: ({ token, user }) =>
      runInOrder(async () => {
        const credentials = { token, userId: user.id };
        await tokenStore.write(credentials);
        await replaceScope(credentials, user);
      }),
    signOut,
  };
}
