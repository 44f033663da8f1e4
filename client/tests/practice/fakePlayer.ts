import { EventEmitter } from 'node:events';

/**
 * A player with the habits of expo-video on phones: pitch correction is off by default, setting the
 * rate starts playback, and a seek takes effect only after one more position report.
 */
export function createFakePlayer(durationMs: number) {
  const emitter = new EventEmitter();
  let rate = 1;
  let seekTargetMs: number | null = null;

  return {
    status: 'readyToPlay',
    playing: false,
    preservesPitch: false,
    timeUpdateEventInterval: 0,
    positionMs: 0,
    get playbackRate() {
      return rate;
    },
    set playbackRate(newRate) {
      rate = newRate;
      this.playing = true;
    },
    set currentTime(seconds: number) {
      seekTargetMs = seconds * 1000;
    },
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener(eventName, listener) {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
    advanceBy(realMs: number) {
      if (this.playing) this.positionMs = Math.min(durationMs, this.positionMs + realMs * rate);
      const hasEnded = this.playing && this.positionMs === durationMs && seekTargetMs === null;
      if (hasEnded) this.playing = false;
      const reportedMs = this.positionMs;
      this.positionMs = seekTargetMs ?? this.positionMs;
      seekTargetMs = null;
      emitter.emit('timeUpdate', { currentTime: reportedMs / 1000 });
      if (hasEnded) emitter.emit('playToEnd');
    },
  };
}
