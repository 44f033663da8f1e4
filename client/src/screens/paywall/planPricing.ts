import type { BillingPeriod, Plan } from '../../interfaces/Billing';

const PERIODS_PER_YEAR: Record<BillingPeriod['unit'], number> = { day: 365, week: 52, month: 12, year: 1 };

export interface RankedPlan extends Plan {
  /** Against the most expensive plan over a year. Rounded down, so it never overstates. */
  savingPercent: number;
}

function getYearlyPrice({ priceMicros, period }: Plan): number {
  return (priceMicros * PERIODS_PER_YEAR[period.unit]) / period.count;
}

/** Sorts the plans by the price of one period, so that the smallest commitment comes first. */
export function rankPlans(plans: Plan[]): RankedPlan[] {
  const highestPrice = Math.max(...plans.map(getYearlyPrice));
  return plans
    .map((plan) => ({
      ...plan,
      savingPercent: Math.floor((100 * (highestPrice - getYearlyPrice(plan))) / highestPrice),
    }))
    .sort((left, right) => left.priceMicros - right.priceMicros);
}
