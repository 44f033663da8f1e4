import { BODY_REGIONS, findCheapestPath, joinRegions, measureMissCost } from './alignment';
import { copyGaze } from './gaze';
import { matchJoints, type JointMatches } from './matchScore';
import { getTarget, type Run } from './run';

export interface ComparedFrame {
  /** Index in the learner's timeline. */
  index: number;
  /** Null when the frame does not count. */
  matches: JointMatches | null;
}

/** Compares every frame, with the lag drifting within `lags`. Frames that the guide lacks are left out. */
export function compareRun(run: Run, lags: number[]): ComparedFrame[] {
  const regionLags = BODY_REGIONS.map((joints) => alignJoints(run, joints, lags));
  return run.learner.flatMap((skeleton, index) => {
    if (!skeleton) return getTarget(run, index, 0) ? { index, matches: null } : [];
    const target = joinRegions(regionLags.map((frameLags) => getTarget(run, index, frameLags[index])));
    return target ? { index, matches: matchJoints(skeleton, copyGaze(skeleton, target)) } : [];
  });
}

/** The lag of `joints` in each frame. */
function alignJoints(run: Run, joints: number[], lags: number[]): number[] {
  const costs = run.learner.map((skeleton, index) =>
    lags.map((lag) => (skeleton ? measureMissCost(skeleton, getTarget(run, index, lag), joints) : 0)),
  );
  return findCheapestPath(costs).map((lagIndex) => lags[lagIndex]);
}
