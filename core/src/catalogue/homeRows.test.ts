import { expect, test } from 'vitest';
import { selectNewRoutines, selectStyleRoutines } from './homeRows';

test('a routine is new for exactly seven days', () => {
  const catalogue = ['2027-01-01T12:00:00.000Z', '2027-01-01T11:59:59.999Z'].map((publishedAt) => ({
    publishedAt,
    difficulty: 'beginner',
  }));
  expect(selectNewRoutines(catalogue, 'new', new Date('2027-01-08T12:00:00Z'))).toEqual([catalogue[0]]);
});

test.each([
  ['new', ['beginner', 'intermediate', 'advanced']],
  ['some', ['intermediate', 'beginner', 'advanced']],
  ['experienced', ['advanced', 'intermediate', 'beginner']],
])('level "%s" orders a row by nearest difficulty', (level, expectedOrder) => {
  const catalogue = ['advanced', 'beginner', 'intermediate'].map((difficulty) => ({
    style: 'afro',
    difficulty,
  }));
  expect(selectStyleRoutines(catalogue, level, 'afro').map(({ difficulty }) => difficulty)).toEqual(
    expectedOrder,
  );
});
