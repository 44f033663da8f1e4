import type { VideoPlayer } from 'expo-video';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { createVideoClock } from '@glowstep/core/timing/videoClock';

const REPORT_INTERVAL_SEC = 0.05;
/** A looping player that is sent to its very end jumps to the start. */
const END_MARGIN_MS = 50;

interface PlaybackState {
  positionMs: number;
  isPlaying: boolean;
  hasFailed: boolean;
}

export type Playback = ReturnType<typeof createPlayback>;

/** Controls a looping preview, and holds its state outside React so that only subscribers render. */
export function createPlayback(player: VideoPlayer, durationMs: number) {
  const clock = createVideoClock();
  const listeners = new Set<() => void>();
  let state: PlaybackState = { positionMs: 0, isPlaying: false, hasFailed: false };

  function updateState(changes: Partial<PlaybackState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  return {
    player,
    durationMs,
    getState: () => state,
    /** Interpolated between the player's reports. */
    getPosition: () => clock.getPosition(Date.now()),

    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    seekTo(targetMs: number): void {
      const positionMs = clampValue(Math.round(targetMs), 0, durationMs - END_MARGIN_MS);
      player.currentTime = positionMs / 1000;
      clock.reportSeek(positionMs, Date.now());
      updateState({ positionMs });
    },

    /** Returns the function that disconnects, which must run before the player is released. */
    connect(): () => void {
      const subscriptions = [
        player.addListener('timeUpdate', ({ currentTime }) => {
          const positionMs = Math.round(currentTime * 1000);
          if (clock.reportPosition(positionMs, Date.now())) updateState({ positionMs });
        }),
        player.addListener('playingChange', ({ isPlaying }) => {
          clock.setRate(isPlaying ? 1 : 0);
          updateState({ isPlaying });
        }),
        player.addListener('statusChange', ({ status }) => updateState({ hasFailed: status === 'error' })),
      ];
      player.loop = true;
      player.timeUpdateEventInterval = REPORT_INTERVAL_SEC;
      return () => {
        player.timeUpdateEventInterval = 0;
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
