import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type { BillingProvider } from '../../src/interfaces/Billing';
import { createAccountBilling } from './accountBilling';
import type { StoreClient } from './StoreClient';

interface StoreBillingModule extends StoreClient {
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}

export function createBilling(): BillingProvider {
  const storeName = Platform.OS === 'ios' ? 'apple' : 'google';
  const store = requireNativeModule<StoreBillingModule>('StoreBilling');
  return {
    hasStore: true,
    connectAccount: (account) => createAccountBilling(storeName, store, account),
    subscribeToPurchases(listener) {
      const subscription = store.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
