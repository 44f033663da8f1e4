import type { Page } from '@playwright/test';
import { getMedian } from '../../dev/bench/statistics';
import { getProVideo } from '../support/practice';

/** Video time per real time while playing. The median of short intervals ignores a busy machine's stalls. */
export async function measureRate(page: Page): Promise<number> {
  const rates = await getProVideo(page).evaluate(async (video: HTMLVideoElement) => {
    const intervalRates: number[] = [];
    while (intervalRates.length < 7) {
      const start = { videoSec: video.currentTime, realMs: performance.now() };
      await new Promise((resolve) => setTimeout(resolve, 250));
      intervalRates.push(((video.currentTime - start.videoSec) * 1000) / (performance.now() - start.realMs));
    }
    return intervalRates;
  });
  return getMedian(rates);
}

/** The video times, in seconds, from and to which the next `jumpCount` seeks jump. */
export function measureJumps(page: Page, jumpCount: number): Promise<{ fromSec: number; toSec: number }[]> {
  return getProVideo(page).evaluate((video: HTMLVideoElement, count) => {
    const { get, set } = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'currentTime') ?? {};
    const jumps: { fromSec: number; toSec: number }[] = [];
    // The `seeking` event comes too late to read the position that was left.
    return new Promise((resolve) => {
      Object.defineProperty(video, 'currentTime', {
        configurable: true,
        get,
        set(toSec: number) {
          if (jumps.push({ fromSec: video.currentTime, toSec }) === count) resolve([...jumps]);
          set?.call(video, toSec);
        },
      });
    });
  }, jumpCount);
}

export interface Spectrum {
  magnitudes: number[];
  binWidthHz: number;
}

/** Taps the video's audio output. The result gives the summed spectrum of the next `videoSec` that it plays. */
export async function createAudioProbe(page: Page): Promise<(videoSec: number) => Promise<Spectrum>> {
  const analyserHandle = await getProVideo(page).evaluateHandle((video: HTMLVideoElement) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192, smoothingTimeConstant: 0 });
    context.createMediaElementSource(video).connect(analyser).connect(context.destination);
    return analyser;
  });
  return (videoSec) =>
    getProVideo(page).evaluate(
      async (video: HTMLVideoElement, { analyser, durationSec }) => {
        const decibels = new Float32Array(analyser.frequencyBinCount);
        const magnitudes = new Array<number>(decibels.length).fill(0);
        const startSec = video.currentTime;
        while (Math.abs(video.currentTime - startSec) < durationSec) {
          await new Promise((resolve) => setTimeout(resolve, 40));
          analyser.getFloatFrequencyData(decibels);
          decibels.forEach((level, bin) => (magnitudes[bin] += 10 ** (level / 20)));
        }
        return { magnitudes, binWidthHz: analyser.context.sampleRate / analyser.fftSize };
      },
      { analyser: analyserHandle, durationSec: videoSec },
    );
}

export function getPeakFrequency({ magnitudes, binWidthHz }: Spectrum): number {
  return magnitudes.indexOf(Math.max(...magnitudes)) * binWidthHz;
}

/** The shift, in whole semitones within an octave, at which `spectrum` is most like `reference` in the melody's range. */
export function findPitchShift(reference: Spectrum, spectrum: Spectrum): number {
  const bins = [...reference.magnitudes.keys()].filter(
    (bin) => bin * reference.binWidthHz > 300 && bin * reference.binWidthHz < 2000,
  );
  const similarities = Array.from({ length: 25 }, (_, index) => {
    const shifted = bins.map((bin) => spectrum.magnitudes[Math.round(bin * 2 ** ((index - 12) / 12))]);
    const dotProduct = shifted.reduce(
      (sum, value, position) => sum + value * reference.magnitudes[bins[position]],
      0,
    );
    return dotProduct / Math.hypot(...shifted);
  });
  return similarities.indexOf(Math.max(...similarities)) - 12;
}
