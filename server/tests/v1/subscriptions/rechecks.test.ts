import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { startStoreServer } from '../../support/storeServer';

const HOUR_MS = 3_600_000;

const server = await startStoreServer();
afterAll(server.stop);

let buyer;
let purchase;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  buyer = await server.createBuyer('google');
  purchase = server.playStore.createPurchase(buyer.id);
  await buyer.claimPurchase(purchase).expect(200);
  purchase.lookupCount = 0;
});

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function isActiveAfter(durationMs: number) {
  vi.setSystemTime(Date.now() + durationMs);
  return (await buyer.getEntitlement()).active;
}

async function recordExpiryInOneHour({ autoRenewEnabled }) {
  purchase.lineItem.expiryTime = new Date(Date.now() + HOUR_MS).toISOString();
  purchase.lineItem.autoRenewingPlan = { autoRenewEnabled };
  await buyer.claimPurchase(purchase).expect(200);
}

it('notices a refund when the record is a day old', async () => {
  purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';
  expect(await isActiveAfter(24 * HOUR_MS - 1)).toBe(true);
  expect(await isActiveAfter(1)).toBe(false);
});

it('notices a renewal when the record passes its expiry time', async () => {
  const renewedExpiryTime = purchase.lineItem.expiryTime;
  await recordExpiryInOneHour({ autoRenewEnabled: true });
  purchase.lineItem.expiryTime = renewedExpiryTime;
  vi.setSystemTime(Date.now() + HOUR_MS);
  expect(await buyer.getEntitlement()).toMatchObject({
    expiresAt: renewedExpiryTime,
    checkedAt: new Date().toISOString(),
  });
});

it('ends a subscription whose token the store has dropped', async () => {
  purchase.errorStatus = 410;
  expect(await isActiveAfter(24 * HOUR_MS)).toBe(false);
});

it('answers from its record when the store does not respond', async () => {
  vi.spyOn(server.context.settings.limits, 'storeTimeoutMs', 'get').mockReturnValue(50);
  purchase.isUnresponsive = true;
  expect(await isActiveAfter(24 * HOUR_MS)).toBe(true);
});

describe('during a store outage', () => {
  it.each([401, 503])('trusts the record for exactly 72 h of status %i', async (errorStatus) => {
    purchase.errorStatus = errorStatus;
    expect(await isActiveAfter(72 * HOUR_MS - 1)).toBe(true);
    expect(await isActiveAfter(1)).toBe(false);
  });

  it.each([true, false])(
    'grants access past the expiry time only if renewal is on (%s)',
    async (autoRenewEnabled) => {
      await recordExpiryInOneHour({ autoRenewEnabled });
      purchase.errorStatus = 503;
      expect(await isActiveAfter(HOUR_MS)).toBe(autoRenewEnabled);
    },
  );

  it('asks the store once a minute', async () => {
    purchase.errorStatus = 503;
    for (const durationMs of [24 * HOUR_MS, 30_000, 29_999, 1]) await isActiveAfter(durationMs);
    expect(purchase.lookupCount).toBe(2);
  });

  it('restores access when the store returns', async () => {
    purchase.errorStatus = 503;
    expect(await isActiveAfter(80 * HOUR_MS)).toBe(false);
    purchase.errorStatus = undefined;
    expect(await isActiveAfter(60_000)).toBe(true);
  });
});
