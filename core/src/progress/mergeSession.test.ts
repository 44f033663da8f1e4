import { expect, test } from 'vitest';
import { mergeSession } from './mergeSession';

const SESSION = { durationSec: 60, score: 0, caloriesKcal: 5.8, tips: ['Reach a little higher'] };

test('an earlier revision that arrives late changes nothing', () => {
  const earlierRevision = { durationSec: 30, score: null, caloriesKcal: 2.9, tips: ['Bend your knees'] };
  expect(mergeSession(SESSION, earlierRevision)).toEqual(SESSION);
});

test('a longer revision without a score, calories or tips keeps the stored ones', () => {
  const longerRevision = { durationSec: 90, score: null, caloriesKcal: null, tips: [] };
  expect(mergeSession(SESSION, longerRevision)).toEqual({ ...SESSION, durationSec: 90 });
});

test("a longer revision's tips replace the stored ones", () => {
  const longerRevision = { ...SESSION, durationSec: 90, tips: ['Bend your knees'] };
  expect(mergeSession(SESSION, longerRevision).tips).toEqual(['Bend your knees']);
});
