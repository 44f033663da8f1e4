import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { grantsAccess } from '@glowstep/core/access/entitlement';
import type { Entitlement } from '@glowstep/core/contract/entitlement';
import type { Billing } from '../interfaces/Billing';
import { useApi, useUserId } from '../provider/AccountContext';
import { useAdapters } from '../provider/AdaptersContext';
import { invalidateRoutines } from './routines';

const ENTITLEMENT_KEY = ['entitlement'];
const PLANS_KEY = ['plans'];
const REFETCH_INTERVAL_MS = 60 * 60_000;
const CLOCK_CHECK_INTERVAL_MS = 60_000;

function useBilling(): Billing {
  const api = useApi();
  const userId = useUserId();
  return useAdapters().billing.connectAccount({ userId, api });
}

export function useEntitlement() {
  const billing = useBilling();
  return useQuery({
    queryKey: ENTITLEMENT_KEY,
    queryFn: () => billing.getEntitlement(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Whether the fetched or cached entitlement grants access at this moment. */
export function useIsSubscribed(): boolean {
  const { data: entitlement } = useEntitlement();
  return useSyncExternalStore(
    subscribeToClock,
    () => entitlement !== undefined && grantsAccess(entitlement, Date.now()),
  );
}

/** True for a renewing subscription that grants no access because its last confirmation is too old. */
export function useIsConfirmationOverdue(): boolean {
  const { data: entitlement } = useEntitlement();
  return !useIsSubscribed() && entitlement !== undefined && entitlement.active && entitlement.willRenew;
}

export function useIsPlayable(): (routine: { isFree: boolean }) => boolean {
  const isSubscribed = useIsSubscribed();
  return useCallback(({ isFree }) => isFree || isSubscribed, [isSubscribed]);
}

/** Routines that were fetched while locked have no media URLs. */
function useRefetchRoutinesOnUnlock(): void {
  const queryClient = useQueryClient();
  const isSubscribed = useIsSubscribed();
  const wasSubscribed = useRef(isSubscribed);
  useEffect(() => {
    if (isSubscribed && !wasSubscribed.current) void invalidateRoutines(queryClient);
    wasSubscribed.current = isSubscribed;
  }, [isSubscribed, queryClient]);
}

/** Mount once while signed in. Submits unfinished purchases at launch and whenever the store reports one. */
export function usePurchaseSync(): void {
  const { billing } = useAdapters();
  const { refetch } = useEntitlement();
  useEffect(() => {
    void refetch({ cancelRefetch: false });
    return billing.subscribeToPurchases(() => void refetch());
  }, [billing, refetch]);
  useRefetchRoutinesOnUnlock();
}

export function usePlans() {
  const billing = useBilling();
  // Prices must be the store's current ones, so they are not kept.
  return useQuery({ queryKey: PLANS_KEY, queryFn: () => billing.getPlans(), staleTime: 0, gcTime: 0 });
}

function useStoreEntitlement(): (entitlement: Entitlement) => Promise<void> {
  const queryClient = useQueryClient();
  return async (entitlement) => {
    // A fetch that started before the purchase must not overwrite its result.
    await queryClient.cancelQueries({ queryKey: ENTITLEMENT_KEY });
    queryClient.setQueryData(ENTITLEMENT_KEY, entitlement);
  };
}

export function usePurchase() {
  const billing = useBilling();
  const storeEntitlement = useStoreEntitlement();
  return useMutation({
    mutationFn: (planId: string) => billing.purchase(planId),
    onSuccess: (result) => (result.status === 'purchased' ? storeEntitlement(result.entitlement) : undefined),
  });
}

export function useRestorePurchases() {
  const billing = useBilling();
  return useMutation({ mutationFn: () => billing.restore(), onSuccess: useStoreEntitlement() });
}
