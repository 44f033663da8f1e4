import { onlineManager, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

export const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/**
 * The queries that are kept on the device, by the first element of their key, and the characters of
 * JSON that each may take. Android's AsyncStorage holds 6 MB in all, and the sync queue needs room too.
 */
const MAX_STORED_LENGTHS = {
  profile: 10_000,
  entitlement: 10_000,
  catalogue: 1_600_000,
  routine: 100_000,
  progress: 1_000_000,
  sessions: 1_000_000,
  durationTotals: 400_000,
};

function shouldRetry(failureCount: number, error: unknown): boolean {
  const isTransient = isAxiosError(error) && (!error.response || error.response.status >= 500);
  return isTransient && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  // A connection check can be out of date, so requests are always attempted, and fail fast when offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always' },
    },
  });
  for (const [name, maxStoredLength] of Object.entries(MAX_STORED_LENGTHS)) {
    queryClient.setQueryDefaults([name], { gcTime: Infinity, meta: { maxStoredLength } });
  }
  return queryClient;
}
