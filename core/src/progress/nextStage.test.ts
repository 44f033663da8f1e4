import { expect, test } from 'vitest';
import { findContinuation, findNextStep, indexProgress, isRoutineFinished } from './nextStage';

const ROUTINE = { id: 'routine', chapterIds: ['a', 'b', 'c'] };

/** Entries are given oldest first. */
function createProgress(...entries) {
  return indexProgress(
    entries.map(([chapterId, stage, routineId = ROUTINE.id], index) => ({
      chapterId,
      stage,
      routineId,
      updatedAt: new Date(index).toISOString(),
    })),
  );
}

test('a new routine starts with Watch in chapter 1', () => {
  expect(findNextStep(ROUTINE, createProgress())).toEqual({
    chapterId: 'a',
    chapterNumber: 1,
    mode: 'watch',
  });
});

test('the next step is the next stage of the first unfinished chapter', () => {
  expect(findNextStep(ROUTINE, createProgress(['a', 'moved'], ['b', 'watched']))).toEqual({
    chapterId: 'b',
    chapterNumber: 2,
    mode: 'match',
  });
});

test.each([
  ['matched', false],
  ['moved', true],
])('with the last chapter %s, isRoutineFinished is %s', (stage, expected) => {
  expect(isRoutineFinished(ROUTINE, createProgress(['a', 'moved'], ['b', 'moved'], ['c', stage]))).toBe(
    expected,
  );
});

test('the continuation is the chapter practised last', () => {
  const { nextStep } = findContinuation([ROUTINE], createProgress(['a', 'watched'], ['c', 'matched']));
  expect(nextStep).toEqual({ chapterId: 'c', chapterNumber: 3, mode: 'move' });
});

test('the continuation skips an unpublished routine', () => {
  const { routine } = findContinuation(
    [ROUTINE],
    createProgress(['a', 'watched'], ['x', 'matched', 'unpublished']),
  );
  expect(routine).toBe(ROUTINE);
});
