import { getClampedItem } from './guideTimeline';
import type { Skeleton } from './skeleton';
import type { Timeline } from './timeline';

/** 3 s: more than any lag that is examined. */
const GUIDE_MARGIN = 90;
/** Smoothing makes adjacent frames nearly equal, so statistics lose nothing by skipping some. */
const PAIR_STRIDE = 3;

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

/** Visits a sample of the frames that both dancers show, with the learner `lag` frames behind. */
export function forEachPair(
  run: Run,
  lag: number,
  visit: (learner: Skeleton, guide: Skeleton) => void,
): void {
  for (let index = 0; index < run.learner.length; index += PAIR_STRIDE) {
    const skeleton = run.learner[index];
    const target = getTarget(run, index, lag);
    if (skeleton && target) visit(skeleton, target);
  }
}

export function mapGuide(run: Run, transform: (skeleton: Skeleton) => Skeleton): Run {
  return { ...run, guide: run.guide.map((skeleton) => skeleton && transform(skeleton)) };
}
