const { SharedObject } = globalThis.expo;

/** The players that have not been released. */
export const videoPlayers = new Set();

/** Has each platform's defaults and side effects. Time passes only through `advance`. */
class VideoPlayer extends SharedObject {
  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  preservesPitch = process.env.EXPO_OS === 'ios';
  rate = 1;

  constructor(source) {
    super();
    this.source = source;
    videoPlayers.add(this);
  }

  set playbackRate(rate) {
    this.rate = rate;
    if (process.env.EXPO_OS === 'ios') this.setPlaying(true);
  }

  setPlaying(isPlaying) {
    if (!videoPlayers.has(this)) throw new Error('The VideoPlayer was used after its release.');
    this.playing = isPlaying;
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  release() {
    videoPlayers.delete(this);
  }

  advance(durationMs) {
    if (this.playing) this.currentTime += (this.rate * durationMs) / 1000;
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime: this.currentTime });
  }
}

class AudioPlayer extends SharedObject {
  play = jest.fn();
  release = jest.fn();
  seekTo = async () => undefined;
}

export const fakeVideo = { VideoPlayer };
export const fakeAudio = {
  AudioPlayer,
  AudioRecorder: class extends SharedObject {},
  setAudioModeAsync: async () => undefined,
};
