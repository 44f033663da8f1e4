import { useMemo } from 'react';
import type { Routine } from '@glowstep/core/contract/routines';
import { isRoutineFinished } from '@glowstep/core/progress/nextStage';
import { useCatalogue } from '../../services/routines';
import { useProgressByChapter } from './useProgressByChapter';

export function useFinishedRoutines(): Routine[] {
  const { data: catalogue } = useCatalogue();
  const progress = useProgressByChapter();
  return useMemo(
    () => (catalogue ?? []).filter((routine) => isRoutineFinished(routine, progress)),
    [catalogue, progress],
  );
}
