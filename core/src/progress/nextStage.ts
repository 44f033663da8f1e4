import type { PracticeMode, Stage } from '../contract/enums';
import type { ChapterProgress } from '../contract/progress';
import type { Routine } from '../contract/routines';

export type ProgressByChapter = Map<string, ChapterProgress>;

export interface NextStep {
  chapterId: string;
  /** Position in the teaching order, from 1. */
  chapterNumber: number;
  mode: PracticeMode;
}

export const NEXT_MODE: Record<Stage, PracticeMode> = {
  notStarted: 'watch',
  watched: 'match',
  matched: 'move',
  moved: 'move',
};

export function indexProgress(progress: ChapterProgress[]): ProgressByChapter {
  return new Map(progress.map((entry) => [entry.chapterId, entry]));
}

export function getStage(progress: ProgressByChapter, chapterId: string): Stage {
  return progress.get(chapterId)?.stage ?? 'notStarted';
}

export function isRoutineFinished({ chapterIds }: Routine, progress: ProgressByChapter): boolean {
  return chapterIds.every((chapterId) => getStage(progress, chapterId) === 'moved');
}

/** The next stage of `preferredChapterId` if it is unfinished, else of the first unfinished chapter; null when all are moved. */
export function findNextStep(
  { chapterIds }: Routine,
  progress: ProgressByChapter,
  preferredChapterId?: string,
): NextStep | null {
  const unfinishedIds = chapterIds.filter((chapterId) => getStage(progress, chapterId) !== 'moved');
  if (unfinishedIds.length === 0) return null;
  const chapterId = unfinishedIds.find((id) => id === preferredChapterId) ?? unfinishedIds[0];
  return {
    chapterId,
    chapterNumber: chapterIds.indexOf(chapterId) + 1,
    mode: NEXT_MODE[getStage(progress, chapterId)],
  };
}

/** Where to continue: the published routine that was practised last. */
export function findContinuation(
  catalogue: Routine[],
  progress: ProgressByChapter,
): { routine: Routine; nextStep: NextStep | null } | null {
  const newestFirst = [...progress.values()].sort((left, right) =>
    left.updatedAt < right.updatedAt ? 1 : -1,
  );
  for (const { routineId, chapterId } of newestFirst) {
    const routine = catalogue.find(({ id }) => id === routineId);
    if (routine) return { routine, nextStep: findNextStep(routine, progress, chapterId) };
  }
  return null;
}
