import { createLocalStoreApi } from '../../../../dev/app/billing/localStoreApi';
import { LOCAL_OFFERS } from '../../../../dev/stores/localStoreContract';

const storeApi = createLocalStoreApi(process.env.API_ORIGIN);
const isIos = process.env.EXPO_OS === 'ios';

/** client/modules/store-billing, over the local store. Only Play has base plans, and only StoreKit finishes. */
export const fakeStoreBilling = {
  getOffers: async () => LOCAL_OFFERS.map((offer) => (isIos ? offer : { ...offer, basePlanId: 'base' })),
  getPurchases: async () => [],
  purchase: jest.fn(async (productId, _basePlanId, accountId) => {
    const { id } = await storeApi.createPurchase({ accountId, productId, state: 'active' });
    return { outcome: 'purchased', purchase: { id, proof: id, state: 'unfinished' } };
  }),
  ...(isIos && { finishPurchase: (id) => storeApi.updatePurchase(id, { isFinished: true }) }),
};
