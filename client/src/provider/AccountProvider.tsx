import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';
import { showToast } from '../components/toast/showToast';
import { createMediaCache } from '../storage/mediaCache';
import { AccountContext } from './AccountContext';
import { createAccountManager } from './accountManager';
import { useAdapters } from './AdaptersContext';
import { useBackgroundSync } from './useBackgroundSync';

/** Renders its children once the stored state is loaded, and mounts them afresh for each account. */
export function AccountProvider({ children }: { children: ReactNode }) {
  const { apiOrigin, tokenStore, mediaStore } = useAdapters();
  const [mediaCache] = useState(() => createMediaCache({ apiOrigin, mediaStore, storage: AsyncStorage }));
  const [manager] = useState(() =>
    createAccountManager({
      apiOrigin,
      tokenStore,
      storage: AsyncStorage,
      onStorageError: () => showToast('error', t('errors.storageFull')),
    }),
  );
  const scope = useSyncExternalStore(manager.subscribe, manager.getScope);

  useEffect(() => {
    void manager.restore();
    return tokenStore.subscribe?.(() => void manager.restore());
  }, [manager, tokenStore]);

  const account = useMemo(
    () =>
      scope && {
        userId: scope.credentials?.userId ?? null,
        scope,
        mediaCache,
        signIn: manager.signIn,
        signOut: () => manager.signOut(scope),
      },
    [manager, mediaCache, scope],
  );
  useBackgroundSync(account);

  if (!account) return null;
  return (
    <AccountContext key={account.scope.id} value={account}>
      <QueryClientProvider client={account.scope.queryClient}>
        <StoreProvider store={account.scope.store}>{children}</StoreProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
