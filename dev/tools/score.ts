import { createInterface } from 'node:readline';
import { MAX_TIP_COUNT } from '@glowstep/core/contract/sessions';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { scoreTrack } from '../scoring/scoreTrack';

/** One line of input. docs/scoring.md describes the protocol. */
interface ScoreRequest {
  guide: PoseTrack;
  learner: PoseTrack;
  tempo: number;
  mirror: boolean;
  bpm: number;
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (!line.trim()) continue;
  const { guide, learner, tempo, mirror, bpm } = JSON.parse(line) as ScoreRequest;
  const beatGrid = { beatMs: 60_000 / bpm, firstCountMs: 0 };
  const { score, reason, faults } = scoreTrack(learner, { guide, tempo, isMirrored: mirror, beatGrid });
  // The faults that the Results sheet shows after its praise.
  const tips = faults.slice(0, MAX_TIP_COUNT - 1).map(({ limb, kind }) => ({ limb, kind }));
  console.log(JSON.stringify(score === null ? { score, reason } : { score, tips }));
}
