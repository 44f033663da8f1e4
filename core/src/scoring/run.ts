import { getClampedItem } from './guideTimeline';
import type { Skeleton } from './skeleton';
import type { Timeline } from './timeline';

/** 3 s: more than any lag that is examined. */
const GUIDE_MARGIN = 90;

/** The learner's frames beside the guide's. `learner[0]` is simultaneous with `guide[guideOffset]`. */
export interface Run {
  learner: Timeline;
  guide: Timeline;
  guideOffset: number;
}

/** Keeps only the part of `guide` around the run, so that a short lap of a long video stays cheap. */
export function createRun(learner: Timeline, guide: Timeline, firstIndex: number): Run {
  const start = Math.max(0, firstIndex - GUIDE_MARGIN);
  const end = firstIndex + learner.length + GUIDE_MARGIN;
  return { learner, guide: guide.slice(start, end), guideOffset: firstIndex - start };
}

/** The guide frame that the learner is dancing at `index` when she is `lag` frames behind. */
export function getTarget(run: Run, index: number, lag: number): Skeleton | null {
  return getClampedItem(run.guide, run.guideOffset + index - lag);
}

export function mapGuide(run: Run, transform: (skeleton: Skeleton) => Skeleton): Run {
  return { ...run, guide: run.guide.map((skeleton) => skeleton && transform(skeleton)) };
}
