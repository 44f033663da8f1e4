import type { BillingPeriod, Plan } from '../../src/interfaces/Billing';
import type { StoreOffer } from './StoreClient';

const PERIOD_UNITS: Record<string, BillingPeriod['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

function parsePeriod(duration: string): BillingPeriod {
  // StoreKit can report a weekly plan as seven days.
  if (duration === 'P7D') return { unit: 'week', count: 1 };
  const match = /^P(\d+)([DWMY])$/.exec(duration);
  if (!match) throw new Error(`Unsupported billing period "${duration}".`);
  return { unit: PERIOD_UNITS[match[2]], count: Number(match[1]) };
}

export function getPlanId({ productId, basePlanId }: StoreOffer): string {
  return basePlanId ? `${productId}:${basePlanId}` : productId;
}

export function createPlan(offer: StoreOffer): Plan {
  const { displayPrice, priceMicros } = offer;
  return { id: getPlanId(offer), displayPrice, priceMicros, period: parsePeriod(offer.period) };
}
