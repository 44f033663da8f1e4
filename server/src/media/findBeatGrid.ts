import { detectBeatGrid } from '@glowstep/core/studio/detectBeatGrid';
import { AUDIO_SAMPLE_RATE } from '@glowstep/core/studio/onsetEnvelope';
import type { BeatGrid } from '@glowstep/core/timing/types';
import { getInputArguments, runFfmpeg } from '../ffmpeg/runFfmpeg';

const DECODE_TIMEOUT_MS = 300_000;

/** The beat of a video that has sound, or null when it has no clear one. */
export async function findBeatGrid(videoPath: string, signal?: AbortSignal): Promise<BeatGrid | null> {
  const outputArguments = ['-vn', '-ac', '1', '-ar', String(AUDIO_SAMPLE_RATE), '-f', 'f32le', 'pipe:1'];
  const bytes = await runFfmpeg([...getInputArguments(videoPath), ...outputArguments], {
    timeoutMs: DECODE_TIMEOUT_MS,
    signal,
  });
  // A Buffer may start at any offset of its memory, whereas a Float32Array must be aligned.
  return detectBeatGrid(new Float32Array(new Uint8Array(bytes).buffer));
}
