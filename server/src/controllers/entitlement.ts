import type { Entitlement } from '@glowstep/core/contract/entitlement';
import type { ServerContext } from '../context';
import { Subscription } from '../models/Subscription';

export async function getEntitlement(_context: ServerContext, userId: string): Promise<Entitlement> {
  const subscription = await Subscription.findOne({ where: { userId }, order: [['expiresAt', 'DESC']] });
  const now = new Date();
  return {
    active: subscription !== null && subscription.expiresAt > now,
    productId: subscription?.productId ?? null,
    expiresAt: subscription?.expiresAt.toISOString() ?? null,
    willRenew: subscription?.willRenew ?? false,
    checkedAt: now.toISOString(),
  };
}
