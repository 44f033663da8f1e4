import type { PoseTrack } from '@glowstep/core/pose/types';
import { createRunScorer, type RunScorerOptions } from '@glowstep/core/scoring/runScorer';
import type { RunResult } from '@glowstep/core/scoring/types';

/** Feeds a recorded learner to the app's scorer, pose by pose, as the camera does. */
export function scoreTrack(learner: PoseTrack, options: RunScorerOptions): RunResult {
  const scorer = createRunScorer(options);
  for (const { tMs, pts } of learner.frames) scorer.addPose(tMs, pts, learner);
  return scorer.finish();
}
