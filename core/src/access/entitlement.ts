import type { Entitlement } from '../contract/entitlement';

const TRUST_PERIOD_MS = 72 * 60 * 60 * 1000;

type CachedEntitlement = Pick<Entitlement, 'active' | 'expiresAt' | 'willRenew' | 'checkedAt'>;

/**
 * The time at which a cached entitlement stops granting access. A renewing subscription outlasts
 * `expiresAt`, because the store has probably renewed it since `checkedAt`.
 */
function getAccessDeadlineMs({ expiresAt, willRenew, checkedAt }: CachedEntitlement): number {
  const trustDeadlineMs = Date.parse(checkedAt) + TRUST_PERIOD_MS;
  return willRenew || expiresAt === null ? trustDeadlineMs : Math.min(trustDeadlineMs, Date.parse(expiresAt));
}

/** The one rule for a device that is offline and for a server that cannot reach the store. */
export function grantsAccess(entitlement: CachedEntitlement, nowMs: number): boolean {
  return entitlement.active && nowMs < getAccessDeadlineMs(entitlement);
}
