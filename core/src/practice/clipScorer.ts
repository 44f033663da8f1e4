import type { Pose, PoseTrack, Size } from '../pose/types';
import { createRunScorer } from '../scoring/runScorer';
import type { RunResult } from '../scoring/types';
import { getSegmentAt } from './clip';
import type { PracticeState } from './practiceState';

export interface ClipScorer {
  addPose(tMs: number, pose: Pose | null, frameSize: Size): void;
  /** One result for a drill's passage, or else one per segment of the clip. */
  finish(): RunResult[];
}

/** Scores the run or lap that `state` is in. */
export function createClipScorer(state: PracticeState, guide: PoseTrack, isMirrored: boolean): ClipScorer {
  const { clip, drill, tempo } = state;
  const scorers = (drill ? [drill.passage] : clip.segments).map((range) =>
    createRunScorer({ guide, tempo, isMirrored, range, beatGrid: getSegmentAt(clip, range.startMs) }),
  );
  return {
    addPose(tMs, pose, frameSize) {
      for (const scorer of scorers) scorer.addPose(tMs, pose, frameSize);
    },
    finish: () => scorers.map((scorer) => scorer.finish()),
  };
}
