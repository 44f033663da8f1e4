import { Status } from '@apple/app-store-server-library';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { Subscription } from '../../../src/models/Subscription';
import { createAppleSigner } from '../../support/appleSigner';
import { startStoreServer } from '../../support/storeServer';

const { appStore, createBuyer, stop } = await startStoreServer();
afterAll(stop);

let buyer;
beforeEach(async () => {
  buyer = await createBuyer('apple');
});

async function expectInvalidPurchase(purchase) {
  const response = await buyer.claimPurchase(purchase).expect(400);
  expect(response.body.error.code).toBe('invalidPurchase');
}

it('grants the entitlement that the App Store reports', async () => {
  const purchase = await appStore.createPurchase(buyer.id);
  const response = await buyer.claimPurchase(purchase).expect(200);
  expect(response.body).toMatchObject({
    active: true,
    productId: 'monthly',
    willRenew: true,
    expiresAt: new Date(purchase.transaction.expiresDate).toISOString(),
    managementUrl: 'https://apps.apple.com/account/subscriptions',
  });
});

it('accepts an account token in upper case', async () => {
  const response = await buyer.claimPurchase(await appStore.createPurchase(buyer.id.toUpperCase()));
  expect(response.body.active).toBe(true);
});

it('records a sandbox purchase as a test purchase', async () => {
  await buyer.claimPurchase(await appStore.createPurchase(buyer.id, { environment: 'Sandbox' }));
  const record = await Subscription.findOne({ where: { userId: buyer.id } });
  expect(record).toMatchObject({ isActive: true, isTestPurchase: true });
});

it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'])(
  'grants nothing for a valid transaction whose status is %s',
  async (status) => {
    const purchase = await appStore.createPurchase(buyer.id);
    purchase.status = Status[status];
    expect((await buyer.claimPurchase(purchase)).body.active).toBe(false);
  },
);

it('grants access until the end of a grace period', async () => {
  const gracePeriodEnd = new Date(Date.now() + 3_600_000);
  const purchase = await appStore.createPurchase(buyer.id, { expiresDate: Date.now() - 1000 });
  purchase.status = Status.BILLING_GRACE_PERIOD;
  purchase.renewal.gracePeriodExpiresDate = gracePeriodEnd.getTime();
  const response = await buyer.claimPurchase(purchase);
  expect(response.body).toMatchObject({ active: true, expiresAt: gracePeriodEnd.toISOString() });
});

it('keeps a cancelled subscription active', async () => {
  const purchase = await appStore.createPurchase(buyer.id);
  purchase.renewal.autoRenewStatus = 0;
  expect((await buyer.claimPurchase(purchase)).body).toMatchObject({ active: true, willRenew: false });
});

it.each([
  { bundleId: 'another.app' },
  { productId: 'stickers' },
  { environment: 'Xcode' },
  { environment: 'LocalTesting' },
])('refuses a transaction with %o', async (overrides) => {
  await expectInvalidPurchase(await appStore.createPurchase(buyer.id, overrides));
});

it('refuses a transaction signed under another root certificate', async () => {
  const { transaction } = await appStore.createPurchase(buyer.id);
  const otherSigner = await createAppleSigner();
  await expectInvalidPurchase({ proof: await otherSigner.signPayload(transaction) });
});

it('refuses a proof that is not a signed transaction', async () => {
  await expectInvalidPurchase({ proof: 'not.a.transaction' });
});

it.each([401, 429, 500])('answers 503 when the App Store answers %i', async (errorStatus) => {
  const purchase = await appStore.createPurchase(buyer.id);
  purchase.errorStatus = errorStatus;
  expect((await buyer.claimPurchase(purchase)).status).toBe(503);
});

it('moves a subscription that the same Apple account bought again for another user', async () => {
  const purchase = await appStore.createPurchase(buyer.id);
  await buyer.claimPurchase(purchase);
  const nextBuyer = await createBuyer('apple');
  purchase.transaction.appAccountToken = nextBuyer.id;

  expect((await nextBuyer.claimPurchase(purchase)).body.active).toBe(true);
  expect((await buyer.getEntitlement()).active).toBe(false);
});
