import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startStoreServer } from '../../support/storeServer';

const RESTORE = { isRestore: true };

const { playStore, createBuyer, stop } = await startStoreServer();
afterAll(stop);

let buyer;
let otherUser;
beforeEach(async () => {
  buyer = await createBuyer('google');
  otherUser = await createBuyer('google');
});

it("refuses another account's purchase, even before its buyer has claimed it", async () => {
  const response = await otherUser.claimPurchase(playStore.createPurchase(buyer.id), RESTORE).expect(409);
  expect(response.body.error.code).toBe('purchaseOwnedByAnotherAccount');
});

it('accepts parallel claims by the buyer', async () => {
  const purchase = playStore.createPurchase(buyer.id);
  const responses = await Promise.all([1, 2, 3].map(() => buyer.claimPurchase(purchase)));
  expect(responses.map(({ body }) => body.active)).toEqual([true, true, true]);
});

it('gives a purchase without a buyer to exactly one of two parallel claimants', async () => {
  const purchase = playStore.createPurchase(undefined);
  const responses = await Promise.all([buyer, otherUser].map((user) => user.claimPurchase(purchase)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('reserves a successor for the owner of the token that it replaces', async () => {
  const purchase = playStore.createPurchase(undefined);
  await buyer.claimPurchase(purchase);
  const successor = playStore.createPurchase(undefined, { linkedPurchaseToken: purchase.proof });
  expect((await otherUser.claimPurchase(successor, RESTORE)).status).toBe(409);
});

it('reserves a resubscription made in the store for the former buyer', async () => {
  const purchase = playStore.createPurchase(undefined, {
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.id } },
  });
  expect((await otherUser.claimPurchase(purchase, RESTORE)).status).toBe(409);
});

describe("after the buyer's account is deleted", () => {
  let purchase;
  beforeEach(async () => {
    purchase = playStore.createPurchase(buyer.id);
    await buyer.claimPurchase(purchase).expect(200);
    await buyer.api.delete('/profile').expect(204);
  });

  it('refuses an automatic claim', async () => {
    expect((await otherUser.claimPurchase(purchase)).status).toBe(409);
  });

  it('binds the purchase to the account that restores it', async () => {
    await otherUser.claimPurchase(purchase, RESTORE).expect(200);
    expect((await otherUser.claimPurchase(purchase)).body.active).toBe(true);
  });

  it('refuses a second account that restores it', async () => {
    await otherUser.claimPurchase(purchase, RESTORE);
    const thirdUser = await createBuyer('google');
    expect((await thirdUser.claimPurchase(purchase, RESTORE)).status).toBe(409);
  });
});
