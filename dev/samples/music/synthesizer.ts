import { DRUMS } from './drums';
import { INSTRUMENTS } from './instruments';
import { parsePattern, SCALES, type PatternEvent, type Song } from './song';

export const SAMPLE_RATE = 44_100;

const BEATS_PER_BAR = 4;
const DRUM_SECONDS = 0.6;
const ATTACK_SECONDS = 0.002;
const RELEASE_SECONDS = 0.06;
const FADE_OUT_SECONDS = 0.015;
const MASTER_GAIN = 0.6;
const PEAK_AMPLITUDE = 0.78;

/** Marks count 1 of every eight-count, in every song. */
const DOWNBEAT_DRUMS: Song['drums'] = [
  ['crash', 'x'.padEnd(32, '.')],
  ['kick', 'o'.padEnd(32, '.')],
];

const PARTS = {
  bass: { octave: -2, gain: 0.4, followsChords: true },
  harmony: { octave: 0, gain: 0.2, followsChords: true },
  melody: { octave: 1, gain: 0.26, followsChords: false },
};

interface Sound {
  startSeconds: number;
  durationSeconds: number;
  getAmplitude: (time: number) => number;
}

function getVelocity({ symbol }: PatternEvent): number {
  return symbol === 'o' ? 0.5 : 1;
}

/** `scaleIndex` is 0 at the tonic and continues into higher octaves. */
function getFrequency({ scale, tonicNote }: Song, scaleIndex: number, octave: number): number {
  const semitones = SCALES[scale];
  const octaveOffset = octave + Math.floor(scaleIndex / semitones.length);
  const note = tonicNote + 12 * octaveOffset + semitones[scaleIndex % semitones.length];
  return 440 * 2 ** ((note - 69) / 12);
}

function arrangeDrums(song: Song, beatCount: number, beatSeconds: number): Sound[] {
  return [...song.drums, ...DOWNBEAT_DRUMS].flatMap(([drum, pattern]) =>
    parsePattern(pattern, beatCount, song.swing).map((event) => ({
      startSeconds: event.startBeat * beatSeconds,
      durationSeconds: DRUM_SECONDS,
      getAmplitude: (time: number) => getVelocity(event) * DRUMS[drum](time),
    })),
  );
}

function arrangeNotes(song: Song, chapterIndex: number, beatCount: number, beatSeconds: number): Sound[] {
  const parts = [
    { ...PARTS.bass, line: song.bass },
    { ...PARTS.harmony, line: song.harmony },
    { ...PARTS.melody, line: song.melodies[chapterIndex % song.melodies.length] },
  ];
  return parts.flatMap(({ line: [instrument, pattern], octave, gain, followsChords }) =>
    parsePattern(pattern, beatCount, song.swing).flatMap((event) => {
      const barIndex = Math.floor(event.startBeat / BEATS_PER_BAR);
      const rootIndex = followsChords ? song.progression[barIndex % song.progression.length] - 1 : 0;
      const degrees = /\d/.test(event.symbol) ? [Number(event.symbol)] : [1, 3, 5];
      const noteGain = (gain * getVelocity(event)) / Math.sqrt(degrees.length);
      return degrees.map((degree) => {
        const frequency = getFrequency(song, rootIndex + degree - 1, octave);
        return {
          startSeconds: event.startBeat * beatSeconds,
          durationSeconds: event.beatCount * beatSeconds + RELEASE_SECONDS,
          getAmplitude: (time: number) => noteGain * INSTRUMENTS[instrument](time, frequency),
        };
      });
    }),
  );
}

function mixSound(samples: Float32Array, { startSeconds, durationSeconds, getAmplitude }: Sound): void {
  const startIndex = Math.round(startSeconds * SAMPLE_RATE);
  const sampleCount = Math.min(durationSeconds * SAMPLE_RATE, samples.length - startIndex);
  for (let index = 0; index < sampleCount; index += 1) {
    const time = index / SAMPLE_RATE;
    const envelope = Math.min(1, time / ATTACK_SECONDS, (durationSeconds - time) / RELEASE_SECONDS);
    samples[startIndex + index] += envelope * getAmplitude(time);
  }
}

/** One chapter's music as mono samples. It fades to zero, so it loops and joins without a click. */
export function synthesizeMusic(
  song: Song,
  chapterIndex: number,
  beatCount: number,
  beatMs: number,
): Float32Array {
  const beatSeconds = beatMs / 1000;
  const samples = new Float32Array(Math.round(beatCount * beatSeconds * SAMPLE_RATE));
  const sounds = [
    ...arrangeDrums(song, beatCount, beatSeconds),
    ...arrangeNotes(song, chapterIndex, beatCount, beatSeconds),
  ];
  for (const sound of sounds) mixSound(samples, sound);
  return samples.map((sample, index) => {
    const fade = Math.min(1, (samples.length - index) / (FADE_OUT_SECONDS * SAMPLE_RATE));
    return PEAK_AMPLITUDE * Math.tanh((sample * MASTER_GAIN) / PEAK_AMPLITUDE) * fade;
  });
}
