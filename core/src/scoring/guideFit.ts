import { forEachPair, mapGuide, type Run } from './run';
import type { Skeleton } from './skeleton';

/** Learns from pairs of simultaneous skeletons how to adapt the guide to the learner. */
export interface GuideFit {
  /** Past `maxPairCount` pairs, older ones fade. */
  addPair(learner: Skeleton, guide: Skeleton, maxPairCount?: number): void;
  /** A snapshot of the fit so far. `strength` runs from 0, no change, to the default of 1. */
  createTransform(strength?: number): (guide: Skeleton) => Skeleton;
}

/** Trains `fit` on the whole run at `lag`, and returns the run with the fitted guide. */
export function fitGuide(run: Run, fit: GuideFit, lag: number, strength?: number): Run {
  forEachPair(run, lag, fit.addPair);
  return mapGuide(run, fit.createTransform(strength));
}
