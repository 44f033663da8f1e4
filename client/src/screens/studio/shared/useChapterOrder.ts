import { useState } from 'react';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { showToast } from '../../../components/toast/showToast';
import { useReorderChapters } from '../../../services/studioChanges';
import { useStudioMessages } from './useStudioMessages';

/** The chapters in teaching order. A move shows at once, and is undone if the server refuses it. */
export function useChapterOrder(routine: StudioRoutine) {
  const { describeError } = useStudioMessages();
  const reorderChapters = useReorderChapters(routine);
  const [pendingIds, setPendingIds] = useState<string[]>([]);
  const chapters = [...routine.chapters].sort(
    (first, second) => pendingIds.indexOf(first.id) - pendingIds.indexOf(second.id),
  );

  function moveChapter(fromIndex: number, toIndex: number): void {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= chapters.length) return;
    const chapterIds = chapters.map(({ id }) => id);
    const [movedId] = chapterIds.splice(fromIndex, 1);
    chapterIds.splice(toIndex, 0, movedId);
    setPendingIds(chapterIds);
    reorderChapters.mutate(chapterIds, {
      onSettled: (_routine, error) => {
        setPendingIds([]);
        const errorMessage = describeError(error);
        if (errorMessage) showToast('error', errorMessage);
      },
    });
  }

  return { chapters, moveChapter };
}
