/** Returns the amplitude at `time` seconds after the start of a note of `frequency` hertz. */
type Instrument = (time: number, frequency: number) => number;

export function getSine(time: number, frequency: number, phase = 0): number {
  return Math.sin(2 * Math.PI * frequency * time + phase);
}

export function getDecay(time: number, ratePerSecond: number): number {
  return Math.exp(-time * ratePerSecond);
}

/** Additive synthesis. Each harmonic decays faster than the one below it by `damping` per second. */
function createAdditiveInstrument(harmonicGains: number[], decayRate: number, damping: number): Instrument {
  return (time, frequency) =>
    harmonicGains.reduce(
      (sum, gain, index) =>
        sum + gain * getSine(time, frequency * (index + 1)) * getDecay(time, decayRate + damping * index),
      0,
    );
}

/** Two-operator frequency modulation whose brightness fades after the attack. */
function createFmInstrument(
  modulatorRatio: number,
  depth: number,
  depthDecayRate: number,
  decayRate: number,
): Instrument {
  return (time, frequency) => {
    const modulation = depth * getDecay(time, depthDecayRate) * getSine(time, frequency * modulatorRatio);
    return getSine(time, frequency, modulation) * getDecay(time, decayRate);
  };
}

/** Gives `instrument` the soft attack and delayed vibrato of a wind instrument. */
function addBreath(instrument: Instrument): Instrument {
  return (time, frequency) => {
    const vibratoOffset = 0.00015 * Math.min(1, time * 4) * getSine(time, 5.5);
    return instrument(time + vibratoOffset, frequency) * (1 - getDecay(time, 70));
  };
}

export const INSTRUMENTS = {
  // The upper harmonics keep the bass audible on a phone's speaker.
  bass: createAdditiveInstrument([0.8, 0.45, 0.25, 0.12], 2, 2),
  logDrum: createFmInstrument(2, 2.4, 16, 5),
  piano: createAdditiveInstrument([0.7, 0.4, 0.2, 0.14, 0.07, 0.04], 3, 1.5),
  electricPiano: createFmInstrument(1, 1.5, 4, 1.8),
  synth: createAdditiveInstrument([0.6, 0.3, 0.2, 0.15, 0.12, 0.09, 0.06], 2, 1.6),
  guitar: createAdditiveInstrument([0.6, 0.5, 0.35, 0.12, 0.16, 0.08], 5, 2.5),
  tumbi: createAdditiveInstrument([0.45, 0.45, 0.4, 0.3, 0.22, 0.15, 0.1], 9, 1.5),
  marimba: createFmInstrument(3, 1.2, 35, 7),
  bell: createFmInstrument(4, 0.9, 7, 3.5),
  flute: addBreath(createAdditiveInstrument([0.8, 0.2, 0.08], 0.6, 0)),
  brass: addBreath(createAdditiveInstrument([0.45, 0.38, 0.28, 0.18, 0.1, 0.05], 1.2, 0.5)),
} satisfies Record<string, Instrument>;

export type InstrumentName = keyof typeof INSTRUMENTS;
