import { grantsAccess } from '@glowstep/core/access/entitlement';
import type { Entitlement } from '@glowstep/core/contract/entitlement';
import type { ServerContext } from '../context';
import { Subscription } from '../models/Subscription';
import { recheckSubscription } from './subscriptions/storeRecords';

const MAX_RECORD_AGE_MS = 24 * 60 * 60_000;
/** Keeps a store outage from adding its timeout to every request. */
const MIN_RECHECK_INTERVAL_MS = 60_000;

function isRecheckDue({ isActive, expiresAt, checkedAt, attemptedAt }: Subscription): boolean {
  const nowMs = Date.now();
  if (nowMs - attemptedAt.getTime() < MIN_RECHECK_INTERVAL_MS) return false;
  const isPastExpiry = isActive && expiresAt !== null && expiresAt.getTime() <= nowMs;
  return isPastExpiry || nowMs - checkedAt.getTime() >= MAX_RECORD_AGE_MS;
}

function findRecords(userId: string): Promise<Subscription[]> {
  return Subscription.findAll({ where: { userId }, order: [['expiresAt', 'DESC NULLS LAST']] });
}

async function findCurrentRecords(context: ServerContext, userId: string): Promise<Subscription[]> {
  const records = await findRecords(userId);
  const dueRecords = records.filter(isRecheckDue);
  if (dueRecords.length === 0) return records;
  await Promise.all(dueRecords.map((record) => recheckSubscription(context, record)));
  return findRecords(userId);
}

function serializeEntitlement({ stores }: ServerContext, record?: Subscription): Entitlement {
  const entitlement = {
    active: record?.isActive ?? false,
    productId: record?.productId ?? null,
    expiresAt: record?.expiresAt?.toISOString() ?? null,
    willRenew: record?.willRenew ?? false,
    checkedAt: (record?.checkedAt ?? new Date()).toISOString(),
    managementUrl: (record && stores.get(record.storeName)?.managementUrl) ?? null,
  };
  return { ...entitlement, active: grantsAccess(entitlement, Date.now()) };
}

/** The user's longest-running subscription that grants access, or else the one that ended last. */
export async function getEntitlement(context: ServerContext, userId: string): Promise<Entitlement> {
  const records = await findCurrentRecords(context, userId);
  const entitlements = records.map((record) => serializeEntitlement(context, record));
  return entitlements.find(({ active }) => active) ?? serializeEntitlement(context, records.at(0));
}
