import { STAGES } from '../contract/enums';
import type { ChapterProgress } from '../contract/progress';

/** Merges two records of one chapter by maximum, as the server does, so order and repeats don't matter. */
export function mergeProgress(stored: ChapterProgress | undefined, update: ChapterProgress): ChapterProgress {
  if (!stored) return update;
  return {
    ...update,
    stage: STAGES[Math.max(STAGES.indexOf(stored.stage), STAGES.indexOf(update.stage))],
    bestScore: Math.max(stored.bestScore, update.bestScore),
    highestTempo: Math.max(stored.highestTempo, update.highestTempo),
    updatedAt: stored.updatedAt > update.updatedAt ? stored.updatedAt : update.updatedAt,
  };
}
