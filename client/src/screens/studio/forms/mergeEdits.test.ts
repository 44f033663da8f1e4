import { expect, it } from 'vitest';
import { mergeEdits } from './mergeEdits';

const INTRO = { id: 'intro', title: 'Intro', endMs: 8000 };
const CHORUS = { id: 'chorus', title: 'Chorus', endMs: 16_000 };
const OUTRO = { id: 'outro', title: 'Outro', endMs: 24_000 };

it('keeps edited fields and takes the latest value of the others', () => {
  const edited = { ...INTRO, title: 'Mine' };
  const latest = { ...INTRO, title: 'Theirs', endMs: 9000 };
  expect(mergeEdits([INTRO], [edited], [latest])).toEqual([{ id: 'intro', title: 'Mine', endMs: 9000 }]);
});

it('keeps a removal beside an item that was added meanwhile', () => {
  expect(mergeEdits([INTRO, CHORUS], [INTRO], [INTRO, CHORUS, OUTRO])).toEqual([INTRO, OUTRO]);
});

it('keeps only the edited ones of the items that were removed meanwhile', () => {
  const edited = { ...CHORUS, title: 'Mine' };
  expect(mergeEdits([INTRO, CHORUS], [INTRO, edited], [])).toEqual([edited]);
});
