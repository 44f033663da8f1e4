import { expect, it } from 'vitest';
import { getBpm } from './beatGrid';
import { detectBeatGrid } from './detectBeatGrid';
import { AUDIO_SAMPLE_RATE } from './onsetEnvelope';

const DURATION_SEC = 16;

function getTone(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

function getNoise(timeSec: number): number {
  return (Math.sin(timeSec * 1e6) * 43_758.5453) % 1;
}

function synthesizeAudio(getSample: (timeSec: number) => number): Float32Array {
  return Float32Array.from({ length: DURATION_SEC * AUDIO_SAMPLE_RATE }, (_, index) =>
    getSample(index / AUDIO_SAMPLE_RATE),
  );
}

/** A kick on each beat, a hi-hat between beats and a held chord, over room noise. */
function synthesizeMusic(bpm: number, startSec: number): Float32Array {
  const beatSec = 60 / bpm;
  return synthesizeAudio((timeSec) => {
    const roomNoise = 0.02 * getNoise(timeSec);
    if (timeSec < startSec) return roomNoise;
    const kickAge = (timeSec - startSec) % beatSec;
    const hiHatAge = (timeSec - startSec + beatSec / 2) % beatSec;
    const kick = 0.6 * getTone(65, kickAge) * Math.exp(-20 * kickAge);
    const hiHat = 0.25 * getNoise(timeSec) * Math.exp(-60 * hiHatAge);
    return roomNoise + kick + hiHat + 0.1 * (getTone(220, timeSec) + getTone(330, timeSec));
  });
}

it.each([
  [80, 0],
  [97.4, 0.31],
  [120, 0],
  [128, 2.75],
  [150, 1.2],
])('finds %d bpm from %d s on', (bpm, startSec) => {
  const grid = detectBeatGrid(synthesizeMusic(bpm, startSec));
  expect(getBpm(grid)).toBeCloseTo(bpm, 1);
  expect(Math.abs(grid.firstCountMs - startSec * 1000)).toBeLessThan(15);
});

it.each([
  ['silence', () => 0],
  ['a steady tone', (timeSec) => 0.5 * getTone(440, timeSec)],
  ['noise', (timeSec) => 0.3 * getNoise(timeSec)],
  ['irregular claps', (timeSec) => (getNoise(Math.floor(timeSec * 200)) > 0.97 ? getNoise(timeSec) : 0)],
])('finds no beat in %s', (_, getSample) => {
  expect(detectBeatGrid(synthesizeAudio(getSample))).toBeNull();
});
