export const AUDIO_SAMPLE_RATE = 12_000;
export const HOP_MS = 5;

const HOP_LENGTH = (AUDIO_SAMPLE_RATE * HOP_MS) / 1000;
/** Kick and snare mark the beat, while hi-hats often fall between beats, so low bands weigh more. */
const BANDS = [
  { centerHz: 70, weight: 1.5 },
  { centerHz: 180, weight: 1.2 },
  { centerHz: 500, weight: 1 },
  { centerHz: 1400, weight: 1 },
  { centerHz: 4000, weight: 0.5 },
];
/** Longer than the period of a bass note, so that a waveform's own ripple is not taken for an onset. */
const HISTORY_HOP_COUNT = 6;
const MIN_RISE_RATIO = 1.1;

/** The RMS level of each hop after a biquad band-pass filter with a Q of 1. */
function measureBandLevels(samples: Float32Array, centerHz: number): Float32Array {
  const omega = (2 * Math.PI * centerHz) / AUDIO_SAMPLE_RATE;
  const alpha = Math.sin(omega) / 2;
  const gain = alpha / (1 + alpha);
  const firstFeedback = (2 * Math.cos(omega)) / (1 + alpha);
  const secondFeedback = (alpha - 1) / (1 + alpha);

  const levels = new Float32Array(Math.floor(samples.length / HOP_LENGTH));
  let firstDelay = 0;
  let secondDelay = 0;
  for (let hop = 0; hop < levels.length; hop++) {
    let energy = 0;
    for (let index = hop * HOP_LENGTH; index < (hop + 1) * HOP_LENGTH; index++) {
      const state = samples[index] + firstFeedback * firstDelay + secondFeedback * secondDelay;
      energy += (gain * (state - secondDelay)) ** 2;
      secondDelay = firstDelay;
      firstDelay = state;
    }
    levels[hop] = Math.sqrt(energy / HOP_LENGTH);
  }
  return levels;
}

/** How strongly a sound starts in each `HOP_MS` of `samples`, which are mono at `AUDIO_SAMPLE_RATE`. */
export function computeOnsetEnvelope(samples: Float32Array): Float32Array {
  const rises = new Float32Array(Math.floor(samples.length / HOP_LENGTH));
  for (const { centerHz, weight } of BANDS) {
    const levels = measureBandLevels(samples, centerHz);
    for (let hop = 0; hop < levels.length; hop++) {
      let recentLevel = 0;
      for (let index = Math.max(0, hop - HISTORY_HOP_COUNT); index < hop; index++) {
        recentLevel = Math.max(recentLevel, levels[index]);
      }
      rises[hop] += weight * Math.max(0, Math.sqrt(levels[hop]) - Math.sqrt(MIN_RISE_RATIO * recentLevel));
    }
  }
  // Smoothing lets onsets that are a hop or two off the grid still coincide with it.
  const getRise = (hop: number) => rises[hop] ?? 0;
  return rises.map(
    (rise, hop) =>
      getRise(hop - 2) + 2 * getRise(hop - 1) + 3 * rise + 2 * getRise(hop + 1) + getRise(hop + 2),
  );
}
