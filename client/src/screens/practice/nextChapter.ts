import type { Routine } from '@glowstep/core/contract/routines';

/** In teaching order; undefined after the last chapter, and for an id that is not a chapter's. */
export function getNextChapterId({ chapterIds }: Routine, chapterId: string): string | undefined {
  const index = chapterIds.indexOf(chapterId);
  return index === -1 ? undefined : chapterIds[index + 1];
}
