import type { AxiosInstance } from 'axios';
import type { Entitlement, PurchaseClaim, StoreProducts } from '@glowstep/core/contract/entitlement';

export async function fetchEntitlement(api: AxiosInstance): Promise<Entitlement> {
  return (await api.get<Entitlement>('/entitlement')).data;
}

export async function fetchProductIds(api: AxiosInstance, storeName: string): Promise<string[]> {
  return (await api.get<StoreProducts>(`/stores/${storeName}/products`)).data.productIds;
}

export async function postPurchase(
  api: AxiosInstance,
  storeName: string,
  claim: PurchaseClaim,
): Promise<Entitlement> {
  return (await api.post<Entitlement>(`/stores/${storeName}/purchases`, claim)).data;
}
