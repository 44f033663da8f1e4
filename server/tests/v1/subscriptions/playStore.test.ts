import { afterAll, beforeEach, expect, it } from 'vitest';
import { ACKNOWLEDGEMENT_QUEUE } from '../../../src/jobs/retryAcknowledgements';
import { startStoreServer } from '../../support/storeServer';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

const { context, playStore, createBuyer, stop } = await startStoreServer();
afterAll(stop);

let buyer;
let purchase;
beforeEach(async () => {
  buyer = await createBuyer('google');
  purchase = playStore.createPurchase(buyer.id);
});

it.each([
  ['google', ['unlimited']],
  ['local', []],
])('lists the products of the store "%s"', async (storeName, productIds) => {
  expect((await buyer.api.get(`/stores/${storeName}/products`)).body).toEqual({ productIds });
});

it.each([
  ['ACTIVE', true],
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['PENDING', false],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
  ['UNSPECIFIED', false],
])('maps the state %s to active: %s', async (state, active) => {
  purchase.resource.subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  const response = await buyer.claimPurchase(purchase);
  expect(response.body).toMatchObject({
    active,
    productId: 'unlimited',
    expiresAt: purchase.lineItem.expiryTime,
  });
});

it('grants nothing for a cancelled subscription past its expiry time', async () => {
  purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
  Object.assign(purchase.lineItem, { autoRenewingPlan: {}, expiryTime: new Date().toISOString() });
  expect((await buyer.claimPurchase(purchase)).body.active).toBe(false);
});

it('reads the current product during a deferred plan change', async () => {
  purchase.resource.lineItems.push({ productId: 'next-product' });
  expect((await buyer.claimPurchase(purchase)).body.productId).toBe('unlimited');
});

it('refuses a token that Google does not know', async () => {
  expect((await buyer.claimPurchase({ proof: 'unknown' })).body.error.code).toBe('invalidPurchase');
});

it('acknowledges a paid purchase', async () => {
  await buyer.claimPurchase(purchase);
  expect(purchase.resource.acknowledgementState).toBe(ACKNOWLEDGED);
});

it('does not acknowledge a pending purchase', async () => {
  purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';
  await buyer.claimPurchase(purchase).expect(200);
  expect(purchase.resource.acknowledgementState).not.toBe(ACKNOWLEDGED);
});

it('grants access when the acknowledgement fails', async () => {
  purchase.failsAcknowledgement = true;
  expect((await buyer.claimPurchase(purchase)).body.active).toBe(true);
});

it('repeats a failed acknowledgement on its schedule', async () => {
  purchase.failsAcknowledgement = true;
  await buyer.claimPurchase(purchase);
  purchase.failsAcknowledgement = false;

  const schedules = await context.jobQueue.getSchedules();
  await context.jobQueue.send(schedules.find(({ name }) => name === ACKNOWLEDGEMENT_QUEUE.name).name, {});

  await expect.poll(() => purchase.resource.acknowledgementState, { timeout: 30_000 }).toBe(ACKNOWLEDGED);
});

it('retires a token once its successor is paid', async () => {
  await buyer.claimPurchase(purchase);
  const successor = playStore.createPurchase(buyer.id, { linkedPurchaseToken: purchase.proof });
  successor.lineItem.expiryTime = new Date(Date.now() + 3_600_000).toISOString();

  expect((await buyer.claimPurchase(successor)).body.expiresAt).toBe(successor.lineItem.expiryTime);
  expect((await buyer.claimPurchase(purchase)).body.error.code).toBe('invalidPurchase');
});

it('keeps a token while its successor is pending', async () => {
  await buyer.claimPurchase(purchase);
  const successor = playStore.createPurchase(buyer.id, {
    linkedPurchaseToken: purchase.proof,
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
  });
  expect((await buyer.claimPurchase(successor)).body.active).toBe(true);
});
