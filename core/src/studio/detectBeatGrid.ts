import { findMaxBy, listIntegers } from '../scoring/statistics';
import type { BeatGrid } from '../timing/types';
import { computeOnsetEnvelope, HOP_MS } from './onsetEnvelope';

/** Evenly spaced beats, in hops of the onset envelope. */
interface Pulse {
  period: number;
  phase: number;
}

const HOPS_PER_MINUTE = 60_000 / HOP_MS;
const MIN_PERIOD = HOPS_PER_MINUTE / 180;
const MAX_PERIOD = HOPS_PER_MINUTE / 65;
/** Of two tempos an octave apart, the one nearer to this is what dancers count. */
const TYPICAL_PERIOD = HOPS_PER_MINUTE / 115;
/** Music repeats after these numbers of beats. Whole bars count twice, as they repeat even when syncopated. */
const REPEAT_BEAT_COUNTS = [1, 2, 4, 4, 8, 8];
const MIN_CORRELATION = 0.15;
const ROUGH_PERIOD_ERROR = 0.4;
const MIN_AUDIBLE_BEAT_COUNT = 6;
/** Relative to the mean strength of the beats. */
const MIN_AUDIBLE_STRENGTH = 0.4;
/** Off-beats that reach this share of the beats' strength could just as well be the beats. */
const AMBIGUOUS_STRENGTH = 0.8;
/** A beat at the very start of the audio may be measured slightly before it. */
const MIN_PHASE = -4;

function computeMean(values: Float32Array | number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

/** Indexed by lag, and 1 at lag 0. Lags beyond half of the envelope rest on too few hops and are omitted. */
function computeAutocorrelation(envelope: Float32Array): number[] {
  const mean = computeMean(envelope);
  const centered = envelope.map((value) => value - mean);
  const lagCount = Math.min(envelope.length / 2, MAX_PERIOD * Math.max(...REPEAT_BEAT_COUNTS) + 2);
  const covariances = Array.from({ length: lagCount }, (_, lag) => {
    let sum = 0;
    for (let hop = lag; hop < centered.length; hop++) sum += centered[hop] * centered[hop - lag];
    return sum / (centered.length - lag);
  });
  return covariances.map((covariance) => covariance / (covariances[0] || 1));
}

/** Null when the envelope does not repeat at any tempo. */
function estimatePeriod(envelope: Float32Array): number | null {
  const autocorrelation = computeAutocorrelation(envelope);
  const getCorrelation = (period: number) =>
    computeMean(
      REPEAT_BEAT_COUNTS.flatMap((beatCount) => autocorrelation[Math.round(beatCount * period)] ?? []),
    );

  const periods = listIntegers(Math.ceil(10 * MIN_PERIOD), Math.floor(10 * MAX_PERIOD)).map(
    (tenths) => tenths / 10,
  );
  const bestPeriod = findMaxBy(periods, getCorrelation);
  if (getCorrelation(bestPeriod) < MIN_CORRELATION) return null;

  const octaves = [bestPeriod / 2, bestPeriod, 2 * bestPeriod].filter(
    (period) => period >= MIN_PERIOD && period <= MAX_PERIOD,
  );
  return findMaxBy(
    octaves,
    (period) => getCorrelation(period) * Math.exp(-(Math.log2(period / TYPICAL_PERIOD) ** 2)),
  );
}

function getBeatStrengths(envelope: Float32Array, { period, phase }: Pulse): number[] {
  const strengths: number[] = [];
  for (let hop = phase; hop < envelope.length - 1; hop += period) {
    const index = Math.max(0, Math.floor(hop));
    strengths.push(envelope[index] + Math.max(0, hop - index) * (envelope[index + 1] - envelope[index]));
  }
  return strengths;
}

/** The pulse near `roughPeriod` that meets the strongest onsets; it drifts less than a hop over the audio. */
function fitPulse(envelope: Float32Array, roughPeriod: number): Pulse & { strength: number } {
  const periodStep = roughPeriod / envelope.length / 2;
  // A full search is quadratic in the length, so long audio only refines the fit to its middle half.
  const isLong = envelope.length > HOPS_PER_MINUTE / 2;
  const middleHalf = envelope.subarray(envelope.length / 4, (3 * envelope.length) / 4);
  const center = isLong ? fitPulse(middleHalf, roughPeriod).period : roughPeriod;
  const radius = isLong ? 12 * periodStep : ROUGH_PERIOD_ERROR;

  let best = { period: center, phase: 0, strength: 0 };
  for (let period = center - radius; period <= center + radius; period += periodStep) {
    for (let phase = MIN_PHASE; phase < period + MIN_PHASE; phase += 0.5) {
      const strength = computeMean(getBeatStrengths(envelope, { period, phase }));
      if (strength > best.strength) best = { period, phase, strength };
    }
  }
  return best;
}

/** Produced music nearly always has a whole tempo, which is used when it drifts by under two hops in all. */
function getBeatMs(period: number, beatCount: number): number {
  const wholeBpm = Math.round(HOPS_PER_MINUTE / period);
  const driftHops = Math.abs(HOPS_PER_MINUTE / wholeBpm - period) * beatCount;
  return driftHops < 2 ? 60_000 / wholeBpm : period * HOP_MS;
}

/** The hop of the beat on which the music starts, or Infinity when too few beats are audible. */
function findFirstBeat(envelope: Float32Array, pulse: Pulse): number {
  const strengths = getBeatStrengths(envelope, pulse);
  const minStrength = MIN_AUDIBLE_STRENGTH * computeMean(strengths);
  const audibleBeats = strengths.flatMap((strength, beatIndex) => (strength > minStrength ? beatIndex : []));
  if (audibleBeats.length < MIN_AUDIBLE_BEAT_COUNT) return Infinity;
  // A lone noise before the music is not followed by another audible beat within two counts.
  const firstBeat = audibleBeats.find((beatIndex, index) => audibleBeats[index + 1] - beatIndex <= 2);
  return pulse.phase + (firstBeat ?? Infinity) * pulse.period;
}

/**
 * Finds a steady beat in mono `samples` at `AUDIO_SAMPLE_RATE`; count 1 is the beat on which the music
 * starts. Returns null when there is no clear beat.
 */
export function detectBeatGrid(samples: Float32Array): BeatGrid | null {
  const envelope = computeOnsetEnvelope(samples);
  const roughPeriod = estimatePeriod(envelope);
  if (roughPeriod === null) return null;

  const { period, phase, strength } = fitPulse(envelope, roughPeriod);
  const offBeatPhase = ((phase - MIN_PHASE + period / 2) % period) + MIN_PHASE;
  const candidates = [
    { period, phase },
    { period, phase: offBeatPhase },
  ].filter((pulse) => computeMean(getBeatStrengths(envelope, pulse)) >= AMBIGUOUS_STRENGTH * strength);
  const firstBeatHop = Math.min(...candidates.map((pulse) => findFirstBeat(envelope, pulse)));
  if (firstBeatHop === Infinity) return null;
  return {
    beatMs: getBeatMs(period, envelope.length / period),
    firstCountMs: Math.max(0, Math.round(firstBeatHop * HOP_MS)),
  };
}
