import { createInterface } from 'node:readline';
import { MAX_TIP_COUNT } from '@glowstep/core/contract/sessions';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { scoreTrack } from '../scoring/scoreTrack';

/** One line of input. docs/scoring.md describes the protocol. */
interface ScoreRequest {
  guide: PoseTrack;
  learner: PoseTrack;
  tempo?: number;
  mirror?: boolean;
  bpm?: number;
}

function answerRequest({ guide, learner, tempo = 1, mirror = true, bpm = 120 }: ScoreRequest) {
  if (![guide, learner].every((track) => track?.width > 0 && track.height > 0)) {
    throw new Error('guide and learner must be pose tracks with a positive width and height');
  }
  const beatGrid = { beatMs: 60_000 / bpm, firstCountMs: 0 };
  const { score, reason, faults } = scoreTrack(learner, { guide, tempo, isMirrored: mirror, beatGrid });
  // The faults that the Results sheet shows after its praise.
  const tips = faults.slice(0, MAX_TIP_COUNT - 1).map(({ limb, kind }) => ({ limb, kind }));
  return score === null ? { score, reason } : { score, tips };
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim()) console.log(JSON.stringify(answerRequest(JSON.parse(line) as ScoreRequest)));
}
