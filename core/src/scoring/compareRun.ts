import { findCheapestPath, measurePoseCost } from './alignment';
import { copyGaze } from './gaze';
import { matchJoints, type JointMatches } from './matchScore';
import { getTarget, type Run } from './run';
import type { Skeleton } from './skeleton';
import { restoreTorsoLength } from './smoothing';

export interface ComparedFrame {
  /** Index in the learner's timeline. */
  index: number;
  /** Null when the frame does not count. */
  matches: JointMatches | null;
}

/** Hands one prepared pair to the formula. */
export function compareSkeletons(learner: Skeleton, fittedGuide: Skeleton): JointMatches | null {
  const skeleton = restoreTorsoLength(learner);
  return matchJoints(skeleton, copyGaze(skeleton, restoreTorsoLength(fittedGuide)));
}

/** Compares every frame, with the lag drifting within `lags`. Frames that the guide lacks are left out. */
export function compareRun(run: Run, lags: number[]): ComparedFrame[] {
  const path = findCheapestPath(
    run.learner.map((skeleton, index) =>
      lags.map((lag) => (skeleton ? measurePoseCost(skeleton, getTarget(run, index, lag)) : 0)),
    ),
  );
  return run.learner.flatMap((skeleton, index) => {
    const target = getTarget(run, index, skeleton ? lags[path[index]] : 0);
    return target ? { index, matches: skeleton && compareSkeletons(skeleton, target) } : [];
  });
}
