import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { pruneRoutineDetails } from '../services/routines';
import { createHistoryQuery, createProgressQuery } from '../sync/syncedQueries';
import type { Account } from './AccountContext';
import { useAdapters } from './AdaptersContext';

/** Syncs on start, on reconnect and on return to the foreground. react-query refetches on the same signals. */
export function useBackgroundSync(account: Account | null): void {
  const { connectivity } = useAdapters();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
      return () => subscription.remove();
    });
  }, [connectivity]);

  useEffect(() => {
    if (!account?.userId) return;
    const { api, queryClient, sync } = account.scope;
    const syncIf = (condition: boolean) => {
      if (condition) void sync();
    };
    const unsubscribeFromOnline = onlineManager.subscribe(syncIf);
    const unsubscribeFromFocus = focusManager.subscribe(syncIf);

    // Progress and history must be on the device even if their screens are first opened offline.
    void Promise.allSettled([
      sync(),
      queryClient.ensureQueryData(createProgressQuery(api)),
      queryClient.ensureInfiniteQueryData(createHistoryQuery(api)),
      pruneRoutineDetails(queryClient, account.mediaCache),
    ]);

    return () => {
      unsubscribeFromOnline();
      unsubscribeFromFocus();
    };
  }, [account]);
}
