import { useMemo } from 'react';
import { indexProgress, type ProgressByChapter } from '@glowstep/core/progress/nextStage';
import { useProgress } from '../../services/progress';

export function useProgressByChapter(): ProgressByChapter {
  const { data: progress } = useProgress();
  return useMemo(() => indexProgress(progress ?? []), [progress]);
}
