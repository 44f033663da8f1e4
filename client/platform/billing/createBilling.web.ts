import type { BillingProvider } from '../../src/interfaces/Billing';
import { fetchEntitlement } from './billingApi';

/** A browser has no store. It uses the subscription that the account bought on a phone. */
export function createBilling(): BillingProvider {
  return {
    hasStore: false,
    connectAccount: ({ api }) => ({
      getPlans: () => Promise.resolve([]),
      purchase: () => Promise.resolve({ status: 'refused' }),
      restore: () => fetchEntitlement(api),
      getEntitlement: () => fetchEntitlement(api),
    }),
    subscribeToPurchases: () => () => undefined,
  };
}
