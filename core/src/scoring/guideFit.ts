import { getTarget, mapGuide, type Run } from './run';
import type { Skeleton } from './skeleton';

/** Learns from pairs of simultaneous skeletons how to adapt the guide to the learner. */
export interface GuideFit {
  addPair(learner: Skeleton, guide: Skeleton): void;
  /** A snapshot of the fit so far, as a function of a guide skeleton. */
  createTransform(): (guide: Skeleton) => Skeleton;
}

/** Trains `fit` on the whole run at `lag`, and returns the run with the fitted guide. */
export function fitGuide(run: Run, fit: GuideFit, lag: number): Run {
  run.learner.forEach((skeleton, index) => {
    const target = getTarget(run, index, lag);
    if (skeleton && target) fit.addPair(skeleton, target);
  });
  return mapGuide(run, fit.createTransform());
}
