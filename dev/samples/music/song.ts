import type { DrumName } from './drums';
import type { InstrumentName } from './instruments';

/** Semitones above the tonic. */
export const SCALES = {
  major: [0, 2, 4, 5, 7, 9, 11],
  minor: [0, 2, 3, 5, 7, 8, 10],
  harmonicMinor: [0, 2, 3, 5, 7, 8, 11],
  mixolydian: [0, 2, 4, 5, 7, 9, 10],
};

/**
 * One character per sixteenth note, repeated to fill a chapter; spaces are ignored. `.` is a rest and `-`
 * sustains. `x` is a drum hit or the current chord, and `o` a soft one. A digit is a scale degree, counted
 * from the chord's root in `bass` and `harmony` and from the tonic in `melodies`.
 */
export type Pattern = string;

export interface Song {
  /** MIDI note number of the tonic in the harmony's octave. */
  tonicNote: number;
  scale: keyof typeof SCALES;
  /** The scale degree of the chord's root in each four-beat bar. */
  progression: number[];
  /** Delay of every second sixteenth note, as a fraction of its length. */
  swing: number;
  drums: [DrumName, Pattern][];
  bass: [InstrumentName, Pattern];
  harmony: [InstrumentName, Pattern];
  /** Chapters take these in turn. */
  melodies: [InstrumentName, Pattern][];
}

export interface PatternEvent {
  symbol: string;
  startBeat: number;
  beatCount: number;
}

const TICKS_PER_BEAT = 4;

export function parsePattern(pattern: Pattern, beatCount: number, swing: number): PatternEvent[] {
  const ticks = ''.padEnd(beatCount * TICKS_PER_BEAT, pattern.replaceAll(' ', ''));
  return [...ticks.matchAll(/[xo\d]-*/g)].map(({ 0: note, index }) => ({
    symbol: note[0],
    startBeat: (index + (index % 2) * swing) / TICKS_PER_BEAT,
    beatCount: note.length / TICKS_PER_BEAT,
  }));
}
