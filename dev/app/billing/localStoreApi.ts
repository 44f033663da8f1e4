import axios from 'axios';
import {
  LOCAL_STORE_PATH,
  type LocalOrder,
  type LocalPurchase,
  type LocalPurchaseUpdate,
} from '../../stores/localStoreContract';

/** The device's side of the local store, whose records the dev server keeps. */
export function createLocalStoreApi(apiOrigin: string) {
  const url = apiOrigin + LOCAL_STORE_PATH;
  return {
    getPurchases: async (accountId: string) =>
      (await axios.get<LocalPurchase[]>(url, { params: { accountId } })).data,
    createPurchase: async (order: LocalOrder) => (await axios.post<LocalPurchase>(url, order)).data,
    updatePurchase: (id: string, update: LocalPurchaseUpdate) => axios.patch(`${url}/${id}`, update),
  };
}
