import axios from 'axios';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { startStoreServer } from '../../server/tests/support/storeServer';
import { createAccountBilling } from '../platform/billing/accountBilling';

const OFFER = { productId: 'monthly', displayPrice: '9,99 €', priceMicros: 9_990_000, period: 'P1M' };

const server = await startStoreServer();
afterAll(server.stop);

let buyer;
let devicePurchases;
let store;
let billing;

function connectBilling(storeName: string) {
  const headers = { Authorization: `Bearer ${buyer.token}` };
  const api = axios.create({ baseURL: server.origin + API_BASE_PATH, headers, proxy: false });
  return createAccountBilling(storeName, store, { userId: buyer.id, api });
}

/** Adds a purchase to the loopback App Store and to the device's list. */
async function addPurchase(accountId: string, state = 'unfinished') {
  const subscription = await server.appStore.createPurchase(accountId);
  const purchase = { id: String(devicePurchases.length), proof: subscription.proof, state, subscription };
  devicePurchases.push(purchase);
  return purchase;
}

beforeEach(async () => {
  buyer = await server.createBuyer('apple');
  devicePurchases = [];
  store = {
    getOffers: vi.fn(async () => [OFFER]),
    purchase: vi.fn(async (_productId, _basePlanId, accountId) => ({
      outcome: 'purchased',
      purchase: await addPurchase(accountId),
    })),
    getPurchases: vi.fn(async () => devicePurchases),
    finishPurchase: async (id) => Object.assign(devicePurchases[id], { state: 'finished' }),
    syncPurchases: vi.fn(),
  };
  billing = connectBilling('apple');
});

describe('getPlans', () => {
  it.each([
    ['P7D', { unit: 'week', count: 1 }],
    ['P4W', { unit: 'week', count: 4 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])("gives the store's price for the period %s", async (duration, period) => {
    store.getOffers.mockResolvedValue([{ ...OFFER, period: duration }]);
    expect(await billing.getPlans()).toMatchObject([{ displayPrice: '9,99 €', period }]);
  });

  it('offers nothing from a store that the server cannot verify', async () => {
    expect(await connectBilling('unconfigured').getPlans()).toEqual([]);
  });
});

describe('purchase', () => {
  it('finishes a purchase that the server has verified', async () => {
    expect(await billing.purchase('monthly')).toMatchObject({
      status: 'purchased',
      entitlement: { active: true },
    });
    expect(devicePurchases[0].state).toBe('finished');
  });

  it('buys the chosen base plan', async () => {
    store.getOffers.mockResolvedValue(['short', 'long'].map((basePlanId) => ({ ...OFFER, basePlanId })));
    await billing.purchase((await billing.getPlans())[1].id);
    expect(store.purchase).toHaveBeenCalledWith('monthly', 'long', buyer.id);
  });

  it.each(['pending', 'abandoned', 'refused'])('reports the outcome %s', async (outcome) => {
    store.purchase.mockResolvedValue({ outcome });
    expect(await billing.purchase('monthly')).toEqual({ status: outcome });
  });

  it('leaves a purchase unfinished when the server cannot verify it', async () => {
    const purchase = await addPurchase(buyer.id);
    purchase.subscription.errorStatus = 503;
    store.purchase.mockResolvedValue({ outcome: 'purchased', purchase });
    expect(await billing.purchase('monthly')).toEqual({ status: 'unconfirmed' });
    expect(purchase.state).toBe('unfinished');
  });

  it('restores a subscription that the store account already owns', async () => {
    await addPurchase(buyer.id, 'finished');
    store.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    expect((await billing.purchase('monthly')).status).toBe('purchased');
  });

  it('reports an owned subscription that belongs to another account', async () => {
    await addPurchase((await server.createBuyer('apple')).id, 'finished');
    store.purchase.mockResolvedValue({ outcome: 'alreadyOwned' });
    await expect(billing.purchase('monthly')).rejects.toMatchObject({ status: 409 });
  });

  it('does not charge an account that subscribed on another device', async () => {
    await buyer.claimPurchase(await server.appStore.createPurchase(buyer.id));
    expect((await billing.purchase('monthly')).status).toBe('purchased');
    expect(store.purchase).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  it.each([
    ['unfinished', true, 'finished'],
    ['finished', true, 'finished'],
    ['pending', false, 'pending'],
  ])('with an unclaimed %s purchase gives active: %s', async (state, active, expectedState) => {
    const purchase = await addPurchase(buyer.id, state);
    expect((await billing.getEntitlement()).active).toBe(active);
    expect(purchase.state).toBe(expectedState);
  });

  it("skips another account's purchase and submits the next one", async () => {
    await addPurchase((await server.createBuyer('apple')).id);
    await addPurchase(buyer.id);
    await billing.getEntitlement();
    expect(devicePurchases.map(({ state }) => state)).toEqual(['unfinished', 'finished']);
  });

  it("gives the server's answer when the device's store fails", async () => {
    await billing.purchase('monthly');
    store.getPurchases.mockRejectedValue(new Error('Store unavailable'));
    expect((await billing.getEntitlement()).active).toBe(true);
  });
});

describe('restore', () => {
  it("takes over a deleted account's purchase without asking for credentials", async () => {
    const formerBuyer = await server.createBuyer('apple');
    await addPurchase(formerBuyer.id, 'finished');
    await formerBuyer.api.delete('/profile');
    expect((await billing.restore()).active).toBe(true);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  it('reloads the purchases when the device lists none', async () => {
    store.syncPurchases.mockImplementation(() => addPurchase(buyer.id, 'finished'));
    expect((await billing.restore()).active).toBe(true);
  });
});
