import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getFieldIssues } from './fields';
import { chapterSchema, routineDetailsSchema } from './studio';
import { createTimeField, formatTimeText } from './timeField';

const timeField = createTimeField(600_000);

function getChapterIssues(values) {
  return chapterSchema
    .validate({ title: 'Intro', ...values }, { abortEarly: false })
    .then(() => ({}), getFieldIssues);
}

it.each([
  ['68.5', 68_500],
  [' 68,5 ', 68_500],
  ['1:08,5', 68_500],
  ['01:08', 68_000],
  ['.5', 500],
  [68_500, 68_500],
])('reads the time %j as %i ms', (input, expectedMs) => {
  expect(timeField.validateSync(input)).toBe(expectedMs);
});

it.each(['1:8', '1:75', '1.000,5', '-3', '8 beats'])('refuses the ambiguous time %j', async (startMs) => {
  expect(await getChapterIssues({ startMs, endMs: '20' })).toEqual({ startMs: { key: 'notTime' } });
});

it('reads every formatted time back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(600_000), (timeMs) => timeField.validateSync(formatTimeText(timeMs)) === timeMs),
    { seed: 1 },
  );
});

it.each([
  [9000, 'endBeforeStart'],
  [14_999, 'chapterLength'],
  [15_000, undefined],
  [70_000, undefined],
  [70_001, 'chapterLength'],
  ['', 'required'],
])('gives a chapter from 10000 to %j the issue %s', async (endMs, expectedKey) => {
  expect((await getChapterIssues({ startMs: 10_000, endMs })).endMs?.key).toBe(expectedKey);
});

it('reads a routine form as it is typed', () => {
  const form = {
    title: ' Night  Bus ',
    style: 'afro',
    difficulty: 'beginner',
    isFree: true,
    bpm: ' ',
    metValue: '5,5',
  };
  expect(routineDetailsSchema.validateSync(form)).toMatchObject({
    title: 'Night Bus',
    songCredit: '',
    bpm: null,
    metValue: 5.5,
  });
});
