import { DIFFICULTIES, LEVELS, type Level, type Style } from '../contract/enums';
import type { Routine } from '../contract/routines';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Nearest difficulty first. Of two that are equally near, the easier one; otherwise the order is kept. */
function sortByLevel(routines: Routine[], level: Level): Routine[] {
  const levelIndex = LEVELS.indexOf(level);
  const getOffset = ({ difficulty }: Routine) => DIFFICULTIES.indexOf(difficulty) - levelIndex;
  return [...routines].sort(
    (left, right) =>
      Math.abs(getOffset(left)) - Math.abs(getOffset(right)) || getOffset(left) - getOffset(right),
  );
}

/** The routines published in the last seven days. */
export function selectNewRoutines(catalogue: Routine[], level: Level, now: Date): Routine[] {
  const earliestTimestamp = new Date(now.getTime() - WEEK_MS).toISOString();
  return sortByLevel(
    catalogue.filter(({ publishedAt }) => publishedAt >= earliestTimestamp),
    level,
  );
}

export function selectStyleRoutines(catalogue: Routine[], level: Level, style: Style): Routine[] {
  return sortByLevel(
    catalogue.filter((routine) => routine.style === style),
    level,
  );
}

/** The free routine to suggest to a learner who has not practised yet. */
export function selectFirstRoutine(catalogue: Routine[], level: Level): Routine | undefined {
  return sortByLevel(
    catalogue.filter(({ isFree }) => isFree),
    level,
  )[0];
}
