import { getDecay, getSine } from './instruments';

/** Returns the amplitude at `time` seconds after the hit. */
type Drum = (time: number) => number;

/** White noise from a hash of `index`, so that every render is identical. */
function getNoise(index: number): number {
  const hash = Math.sin(index * 12.9898) * 43_758.5453;
  return 2 * (hash - Math.floor(hash)) - 1;
}

/** A drumhead whose pitch falls from `startFrequency` to `endFrequency`. */
function createMembrane(gain: number, startFrequency: number, endFrequency: number, decayRate: number): Drum {
  const glideRate = 40;
  return (time) => {
    const glideCycles = ((startFrequency - endFrequency) * (1 - getDecay(time, glideRate))) / glideRate;
    return gain * getSine(time, endFrequency, 2 * Math.PI * glideCycles) * getDecay(time, decayRate);
  };
}

/** Noise in a band around `frequency`: interpolated noise, ring-modulated by a sine. */
function createNoiseBurst(gain: number, frequency: number, decayRate: number): Drum {
  return (time) => {
    const position = time * frequency;
    const index = Math.floor(position);
    const noise = getNoise(index) * (index + 1 - position) + getNoise(index + 1) * (position - index);
    return gain * noise * getSine(time, frequency * 1.07) * getDecay(time, decayRate);
  };
}

function layerDrums(first: Drum, second: Drum): Drum {
  return (time) => first(time) + second(time);
}

export const DRUMS = {
  kick: layerDrums(createMembrane(0.75, 210, 52, 13), createNoiseBurst(0.25, 2400, 150)),
  snare: layerDrums(createMembrane(0.5, 260, 185, 24), createNoiseBurst(0.9, 3800, 20)),
  clap: layerDrums(createNoiseBurst(0.85, 1400, 28), createNoiseBurst(0.4, 3200, 22)),
  rim: layerDrums(createMembrane(0.32, 900, 480, 70), createNoiseBurst(0.25, 2600, 90)),
  hiHat: createNoiseBurst(0.3, 8000, 65),
  shaker: createNoiseBurst(0.2, 6200, 42),
  crash: layerDrums(createNoiseBurst(0.3, 7200, 5.5), createNoiseBurst(0.14, 4300, 7)),
  clave: createMembrane(0.14, 2300, 2200, 60),
  cowbell: layerDrums(createMembrane(0.26, 560, 560, 24), createMembrane(0.18, 845, 845, 28)),
  highConga: createMembrane(0.34, 420, 330, 26),
  lowConga: createMembrane(0.38, 280, 210, 17),
  dholBass: createMembrane(0.55, 170, 74, 9),
  dholTreble: layerDrums(createMembrane(0.18, 760, 560, 42), createNoiseBurst(0.22, 3000, 70)),
} satisfies Record<string, Drum>;

export type DrumName = keyof typeof DRUMS;
