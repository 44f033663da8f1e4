import type { Store, UnknownAction } from '@reduxjs/toolkit';
import type { VideoPlayer } from 'expo-video';
import { getSegmentAt } from '@glowstep/core/practice/clip';
import type { PracticeState } from '@glowstep/core/practice/practiceState';
import type { RunResult } from '@glowstep/core/scoring/types';
import { createVideoClock } from '@glowstep/core/timing/videoClock';
import { practiceActions } from '../../../store/practiceSlice';

const REPORT_INTERVAL_SEC = 0.025;
const PAUSE_CHECK_INTERVAL_MS = 250;

export type PracticeStore = Pick<Store<{ practice: PracticeState }>, 'getState' | 'dispatch'>;

interface PlayerControllerOptions {
  player: VideoPlayer;
  store: PracticeStore;
  generateId: () => string;
  finishRun: () => RunResult[];
}

export interface PlayerController {
  /** Call once the player's view is mounted: a browser's player ignores commands before that. */
  connect(): void;
  /** Call before the player is released. */
  disconnect(): void;
  /** Records what has played so far, applies `action` to the state, and the new state to the player. */
  sendAction(action: UnknownAction): void;
  /** The video time at `atMs` on the `Date.now()` clock; by default, now. */
  getPosition(atMs?: number): number;
  /** The player's last report, which changes only when `subscribeToPosition` notifies. */
  getReportedPosition(): number;
  subscribeToPosition(listener: () => void): () => void;
}

/** Makes the player follow the state machine, and reports the player's progress back to it. */
export function createPlayerController(options: PlayerControllerOptions): PlayerController {
  const { player, store, generateId, finishRun } = options;
  const clock = createVideoClock();
  const positionListeners = new Set<() => void>();
  const getState = () => store.getState().practice;
  let connection: { appliedState: PracticeState | null; subscriptions: { remove(): void }[] } | null = null;
  let wasFoundPaused = false;

  function notifyListeners(): void {
    for (const listener of positionListeners) listener();
  }

  function applyState(): void {
    if (!connection) return;
    const state = getState();
    const previous = connection.appliedState;
    connection.appliedState = state;

    const isPlaying = state.phase === 'playing';
    const isTempoChanged = state.tempo !== previous?.tempo;
    const isSeekRequested = state.seekCount !== previous?.seekCount;
    if (!isTempoChanged && !isSeekRequested && isPlaying === (previous?.phase === 'playing')) return;

    if (isTempoChanged) player.playbackRate = state.tempo;
    // Setting the rate starts a paused player on iOS, so the pause comes after it.
    if (!isPlaying) player.pause();
    if (isSeekRequested) {
      player.currentTime = state.positionMs / 1000;
      clock.reportSeek(state.positionMs, Date.now());
    }
    if (isPlaying) player.play();
    clock.setRate(isPlaying ? state.tempo : 0);
    wasFoundPaused = false;
    notifyListeners();
  }

  /** Sends one span per segment, so that each chapter of a joined video gets its own time. */
  function recordPlayedSpans(): void {
    const { clip, phase } = getState();
    if (!connection || phase !== 'playing') return;
    const playedUntilMs = Math.min(clock.getReportedPosition(), clip.durationMs);
    while (getState().positionMs < playedUntilMs) {
      const endMs = Math.min(playedUntilMs, getSegmentAt(clip, getState().positionMs).endMs);
      store.dispatch(practiceActions.addPlayedSpan({ endMs, newSessionId: generateId(), nowMs: Date.now() }));
    }
  }

  function sendAction(action: UnknownAction): void {
    recordPlayedSpans();
    store.dispatch(action);
    applyState();
  }

  function handlePosition(positionMs: number): void {
    if (!clock.reportPosition(positionMs, Date.now())) return;
    const { phase, loop, clip } = getState();
    const isAtEnd = phase === 'playing' && positionMs >= (loop?.endMs ?? clip.durationMs);
    if (isAtEnd) sendAction(practiceActions.reachEnd(finishRun()));
    else notifyListeners();
  }

  /**
   * A call, another app's audio or a browser's autoplay rule pauses the player. So do a seek and the
   * video's end, but only briefly, so the player must be found paused twice in a row.
   */
  function checkForSystemPause(): void {
    const isPaused = getState().phase === 'playing' && !player.playing && player.status === 'readyToPlay';
    if (isPaused && wasFoundPaused) sendAction(practiceActions.interruptPlayback());
    else wasFoundPaused = isPaused;
  }

  return {
    connect() {
      // Android's default is false.
      player.preservesPitch = true;
      // Without mixing, the system pauses the video for a call.
      player.audioMixingMode = 'doNotMix';
      const pauseCheck = setInterval(checkForSystemPause, PAUSE_CHECK_INTERVAL_MS);
      const subscriptions = [
        player.addListener('timeUpdate', ({ currentTime }) => handlePosition(Math.round(currentTime * 1000))),
        // A video file can be a few milliseconds shorter than its chapter.
        player.addListener('playToEnd', () => handlePosition(getState().clip.durationMs)),
        { remove: () => clearInterval(pauseCheck) },
      ];
      connection = { appliedState: null, subscriptions };
      applyState();
      player.timeUpdateEventInterval = REPORT_INTERVAL_SEC;
    },
    disconnect() {
      if (!connection) return;
      sendAction(practiceActions.interruptPlayback());
      player.timeUpdateEventInterval = 0;
      for (const subscription of connection.subscriptions) subscription.remove();
      connection = null;
    },
    sendAction,
    getPosition: (atMs = Date.now()) => clock.getPosition(atMs),
    getReportedPosition: clock.getReportedPosition,
    subscribeToPosition(listener) {
      positionListeners.add(listener);
      return () => positionListeners.delete(listener);
    },
  };
}
