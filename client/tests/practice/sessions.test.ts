import { describe, expect, test } from 'vitest';
import { CHAPTER_MS, CHAPTERS, startPractice } from './practiceHarness';

describe('what makes a run count', () => {
  function danceWith(interfere) {
    const practice = startPractice({ mode: 'match' });
    practice.startRun();
    practice.advanceBy(4000);
    interfere(practice);
    practice.finishRun();
    return practice.getState();
  }

  test('a pause leaves the run scored', () => {
    const { sessions } = danceWith(({ send, advanceBy, startRun }) => {
      send.togglePlayback();
      advanceBy(5000);
      send.togglePlayback();
      startRun();
    });
    expect(sessions[0].bestRun.score).toBeGreaterThan(95);
  });

  test.each([
    ['a seek', ({ send }) => send.seekBy(1000)],
    ['a rewind', ({ send }) => send.seekBy(-5000)],
    ['a speed change', ({ send }) => send.setTempo(1)],
    ['a loop that is cleared again', ({ send }) => Array.from({ length: 3 }, () => send.cycleLoop())],
  ])('%s makes it a practice run', (_, interfere) => {
    const { results, sessions } = danceWith(interfere);
    expect(results).toEqual([]);
    expect(sessions.filter(({ isCompleted, bestRun }) => isCompleted || bestRun)).toEqual([]);
  });

  test('starting over after a seek gives a scored run', () => {
    const { results } = danceWith(({ send, startRun }) => {
      send.seekBy(1000);
      send.restartRun();
      startRun();
    });
    expect(results[0].isPassed).toBe(true);
  });

  test('a run that starts after the chapter’s beginning is not scored', () => {
    const { send, getState, startRun, finishRun } = startPractice({ mode: 'move' });
    send.seekTo(1000);
    startRun();
    finishRun();
    expect(getState().results).toEqual([]);
  });
});

describe('a full viewing', () => {
  test.each([
    ['allows a rewind', ({ seekBy }) => seekBy(-1000), true],
    ['allows a speed change', ({ setTempo }) => setTempo(1), true],
    ['allows no skipped part', ({ seekBy }) => seekBy(1000), false],
  ])('%s', (_, interfere, expected) => {
    const { send, getState, advanceBy, advanceUntil } = startPractice();
    advanceBy(4000);
    interfere(send);
    advanceUntil(({ phase }) => phase === 'paused');
    expect(getState().sessions.some(({ isCompleted }) => isCompleted)).toBe(expected);
  });
});

describe('sessions', () => {
  test('count real playing time, without pauses', () => {
    const { send, getState, advanceBy, advanceUntil } = startPractice();
    advanceBy(3000);
    send.togglePlayback();
    advanceBy(10_000);
    send.togglePlayback();
    advanceUntil(({ phase }) => phase === 'paused');
    expect(getState().sessions).toMatchObject([{ mode: 'watch', tempo: 0.5, playedMs: 2 * CHAPTER_MS }]);
  });

  test('are one per tempo of a visit', () => {
    const { send, getState, advanceBy } = startPractice();
    for (const tempo of [1, 0.5, 1]) {
      advanceBy(1000);
      send.setTempo(tempo);
    }
    expect(getState().sessions.map(({ tempo }) => tempo)).toEqual([1, 0.5]);
  });

  test('keep their best run', () => {
    const { send, learner, getState, startRun, finishRun } = startPractice({ mode: 'move' });
    startRun();
    finishRun();
    const [{ score }] = getState().results;
    send.restartRun();
    startRun();
    learner.getPose = () => null;
    finishRun();
    expect(getState().sessions).toMatchObject([{ bestRun: { score }, playedMs: 4 * CHAPTER_MS }]);
  });

  test('are one per chapter for the whole routine', () => {
    const { send, getState, startRun, finishRun } = startPractice({ mode: 'whole', highestTempo: 1 });
    send.togglePlayback();
    startRun();
    finishRun();
    expect(getState().sessions).toMatchObject(
      CHAPTERS.map(({ id, startMs, endMs }) => ({
        chapterId: id,
        playedMs: endMs - startMs,
        bestRun: { result: { isPassed: true } },
      })),
    );
  });
});

describe('the workout', () => {
  test.each([
    ['continues in the next chapter', 'workout', 2 * CHAPTER_MS],
    ['restarts when the routine is opened again', 'reopened', 0],
  ])('%s', (_, workoutKey, expectedMs) => {
    const { engine, store, advanceUntil } = startPractice();
    advanceUntil(({ phase }) => phase === 'paused');
    engine.disconnect();
    expect(startPractice({ chapter: CHAPTERS[1], store, workoutKey }).getState().workout.playedMs).toBe(
      expectedMs,
    );
  });
});

test.each([
  [0, 0.5],
  [0.75, 0.9],
  [1, 1],
])('with %f× passed, Move starts at %f×', (highestTempo, expected) => {
  expect(startPractice({ mode: 'move', highestTempo }).getState().tempo).toBe(expected);
});
