import { describe, expect, test } from 'vitest';
import { CHAPTER_MS, CHAPTERS, setLoop, startPractice } from './practiceHarness';

describe('speed', () => {
  test('pitch correction is turned on', () => {
    expect(startPractice().player.preservesPitch).toBe(true);
  });

  test('it survives a pause, a seek, a view toggle and a change of chapter', () => {
    const { send, engine, store } = startPractice();
    send.setTempo(0.75);
    send.togglePlayback();
    send.seekBy(1000);
    send.toggleView();
    engine.disconnect();
    expect(startPractice({ chapter: CHAPTERS[1], store }).player.playbackRate).toBe(0.75);
  });

  test('a change while paused holds the position', () => {
    const { send, player, advanceBy } = startPractice();
    advanceBy(2000);
    send.togglePlayback();
    const { positionMs } = player;
    send.setTempo(1);
    advanceBy(1000);
    expect(player.positionMs).toBe(positionMs);
  });

  test('a change in the countdown holds the position', () => {
    const { send, player, advanceBy, advanceUntil } = startPractice({ mode: 'match' });
    advanceUntil(({ phase }) => phase === 'countdown');
    send.setTempo(1);
    advanceBy(1000);
    expect(player.positionMs).toBe(0);
  });
});

describe('A–B loop', () => {
  test.each([
    ['inside the chapter', 6000],
    ['at the chapter’s very end', CHAPTER_MS],
  ])('with B %s, each lap returns to A once and no Results sheet opens', (_, endMs) => {
    const practice = startPractice({ mode: 'match' });
    practice.send.setTempo(1);
    setLoop(practice, endMs - 2000, endMs);
    practice.startRun();
    const { runIndex } = practice.getState();
    practice.advanceBy(7000);
    expect(practice.getState()).toMatchObject({ phase: 'playing', runIndex: runIndex + 3 });
  });

  test('B set at the playhead returns to A at once', () => {
    const { send, player, getState, advanceBy, startRun } = startPractice({ mode: 'match' });
    startRun();
    advanceBy(2000);
    send.cycleLoop();
    advanceBy(4000);
    send.cycleLoop();
    advanceBy(25);
    expect(getState()).toMatchObject({ phase: 'playing', loop: { startMs: 1000, endMs: 3000 } });
    expect(player.positionMs).toBe(1000);
  });

  test('markers stay inside the chapter', () => {
    const practice = startPractice();
    setLoop(practice, -500, CHAPTER_MS + 500);
    expect(practice.getState().loop).toMatchObject({ startMs: 0, endMs: CHAPTER_MS });
  });

  test('B cannot pass A', () => {
    const practice = startPractice();
    setLoop(practice, 4000, 1000);
    expect(practice.getState().loop).toMatchObject({ startMs: 4000, endMs: 4500 });
  });

  test('a rewind stops at A', () => {
    const practice = startPractice();
    setLoop(practice, 2345, 6000);
    practice.advanceBy(2000);
    practice.send.seekBy(-5000);
    expect(practice.engine.getPosition()).toBe(2345);
  });

  test('the next chapter has no markers', () => {
    const { send, engine, store } = startPractice();
    send.cycleLoop();
    engine.disconnect();
    expect(startPractice({ chapter: CHAPTERS[1], store }).getState().loop).toBeNull();
  });
});

describe('the chapter’s end in Watch', () => {
  test('pauses at the start', () => {
    const { player, advanceBy } = startPractice();
    advanceBy(2 * CHAPTER_MS + 1000);
    expect(player).toMatchObject({ playing: false, positionMs: 0 });
  });

  test('plays on with repeat', () => {
    const { send, player, advanceBy } = startPractice();
    send.toggleRepeat();
    advanceBy(2 * CHAPTER_MS + 1000);
    expect(player).toMatchObject({ playing: true, positionMs: expect.closeTo(500, -2) });
  });
});

describe('interruptions', () => {
  test('a pause by the system, as for a call, shows as paused', () => {
    const { player, getState, advanceBy } = startPractice();
    advanceBy(1000);
    player.pause();
    advanceBy(600);
    expect(getState().phase).toBe('paused');
  });

  test('buffering is not a pause', () => {
    const { player, getState, advanceBy } = startPractice();
    Object.assign(player, { playing: false, status: 'loading' });
    advanceBy(2000);
    expect(getState().phase).toBe('playing');
  });

  test('leaving the screen pauses the player and stops its reports', () => {
    const { engine, player } = startPractice();
    engine.disconnect();
    expect(player).toMatchObject({ playing: false, timeUpdateEventInterval: 0 });
  });

  test('a player that is reloaded after a failure continues at the same position and speed', () => {
    const failed = startPractice();
    failed.send.setTempo(0.75);
    failed.send.seekTo(3000);
    failed.engine.disconnect();
    const { player, advanceBy } = startPractice({ store: failed.store });
    advanceBy(100);
    expect(player).toMatchObject({ positionMs: 3000, playbackRate: 0.75 });
  });
});
