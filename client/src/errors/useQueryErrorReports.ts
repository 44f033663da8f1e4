import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { useEffect } from 'react';
import { useAdapters } from '../provider/AdaptersContext';

/** Reports the queries and mutations that fail on the device, such as a download or a call to the store. */
export function useQueryErrorReports(): void {
  const { crashReporter } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => {
    function reportDeviceError(source: string, error: unknown): void {
      // The server logs its own failures, and being offline is not a defect.
      if (!isAxiosError(error) && onlineManager.isOnline()) crashReporter.reportError(source, error);
    }

    const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        reportDeviceError(`query.${event.query.queryKey[0]}`, event.action.error);
    });
    const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'error')
        reportDeviceError('mutation', event.action.error);
    });
    return () => {
      unsubscribeFromQueries();
      unsubscribeFromMutations();
    };
  }, [crashReporter, queryClient]);
}
