import { expect, test } from 'vitest';
import { filterRoutines } from './filterRoutines';

const CATALOGUE = [
  { title: 'Corazón de Fuego', style: 'latin', difficulty: 'beginner' },
  { title: 'Straße frei', style: 'hiphop', difficulty: 'advanced' },
  { title: "Don't Stop (Two-Step)", style: 'hiphop', difficulty: 'beginner' },
  { title: '사랑 Song', style: 'kpop', difficulty: 'beginner' },
];

function findTitles(filter) {
  return filterRoutines(CATALOGUE, { searchText: '', styles: [], difficulty: null, ...filter }).map(
    ({ title }) => title,
  );
}

test.each([
  ['CORAZON', 'Corazón de Fuego'],
  ['corazo\u0301n', 'Corazón de Fuego'],
  ['  fuego   corazón ', 'Corazón de Fuego'],
  ['strasse', 'Straße frei'],
  ['don’t', "Don't Stop (Two-Step)"],
  ['two step', "Don't Stop (Two-Step)"],
  ['(two', "Don't Stop (Two-Step)"],
  ['사랑', '사랑 Song'],
])('searching for "%s" finds "%s"', (searchText, expectedTitle) => {
  expect(findTitles({ searchText })).toEqual([expectedTitle]);
});

test('blank search text matches every routine', () => {
  expect(findTitles({ searchText: '  ' })).toHaveLength(CATALOGUE.length);
});

test('a routine must match one of the styles and the difficulty', () => {
  expect(findTitles({ styles: ['hiphop', 'latin'], difficulty: 'beginner' })).toEqual([
    'Corazón de Fuego',
    "Don't Stop (Two-Step)",
  ]);
});
