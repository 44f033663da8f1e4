import { expect, test } from 'vitest';
import { estimateCalories } from './calories';

test('12 minutes at MET 5 and 70 kg give 70 kcal', () => {
  expect(estimateCalories({ metValue: 5, weightKg: 70, durationSec: 720 })).toBe(70);
});

test('there is no estimate without a weight', () => {
  expect(estimateCalories({ metValue: 5, weightKg: null, durationSec: 720 })).toBeNull();
});
