import { expect, it } from 'vitest';
import { rankPlans } from './planPricing';

const MONTHLY = { id: 'monthly', priceMicros: 9_990_000, period: { unit: 'month', count: 1 } };
const QUARTERLY = { id: 'quarterly', priceMicros: 29_970_000, period: { unit: 'month', count: 3 } };
const YEARLY = { id: 'yearly', priceMicros: 59_990_000, period: { unit: 'year', count: 1 } };

it('puts the smallest payment first', () => {
  expect(rankPlans([YEARLY, MONTHLY, QUARTERLY]).map(({ id }) => id)).toEqual([
    'monthly',
    'quarterly',
    'yearly',
  ]);
});

it('rounds a saving of 49.96% down', () => {
  expect(rankPlans([MONTHLY, QUARTERLY, YEARLY]).map(({ savingPercent }) => savingPercent)).toEqual([
    0, 0, 49,
  ]);
});
