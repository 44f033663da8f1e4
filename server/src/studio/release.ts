import type { PublishBlocker } from '@glowstep/core/contract/studioIssues';
import { getBpm } from '@glowstep/core/studio/beatGrid';
import { concatenateRanges, sortByStart } from '@glowstep/core/studio/chapterTimes';
import type { JoinedMediaRecord } from '../models/Routine';
import { FALLBACK_BPM, getChapterBeatGrid, getChapterSource, hashJson } from './draft';
import { planChapter, planJoinedMedia } from './planDraft';
import type { Draft } from './types';

function buildJoinedMedia(draft: Draft): JoinedMediaRecord | null {
  const { rendition } = planJoinedMedia(draft);
  const chapters = sortByStart(draft.chapters);
  return (
    rendition && {
      videoMediaId: rendition.videoMediaId,
      poseTrackMediaId: rendition.poseTrackMediaId,
      segments: concatenateRanges(chapters).map((range, index) => ({
        ...range,
        chapterId: chapters[index].id,
      })),
    }
  );
}

/** Everything that learners get of the chapter at `index`, except its media. */
export function describeChapter(draft: Draft, index: number) {
  const chapter = draft.chapters[index];
  const { id, title, startMs, endMs } = chapter;
  return { id, order: index + 1, title, startMs, endMs, ...getChapterBeatGrid(draft, chapter) };
}

/** What publishing would give learners. Media that is not ready is null. */
export function buildRelease(draft: Draft) {
  const chapters = draft.chapters.map((chapter, index) => {
    const { rendition } = planChapter(draft, chapter);
    return {
      ...describeChapter(draft, index),
      videoMediaId: rendition?.videoMediaId ?? null,
      poseTrackMediaId: rendition?.poseTrackMediaId ?? null,
    };
  });
  return { chapters, joinedMedia: buildJoinedMedia(draft), hash: hashJson(chapters) };
}

/** The tempo of the first chapter that has a known beat, or else of the routine video. */
export function getDetectedBpm(draft: Draft): number | null {
  const chapterGrids = draft.chapters.map(
    (chapter) => chapter.correctedBeatGrid ?? getChapterSource(draft, chapter).slot.video?.beatGrid,
  );
  const grid = chapterGrids.find(Boolean) ?? draft.video?.beatGrid;
  return grid ? Math.round(getBpm(grid)) : null;
}

export function getDisplayedBpm(draft: Draft): number {
  return draft.bpm ?? getDetectedBpm(draft) ?? FALLBACK_BPM;
}

/** `failedTaskKeys` are the keys of the tasks whose jobs have failed. */
export function listDraftBlockers(draft: Draft, failedTaskKeys: string[]): PublishBlocker[] {
  const getWaitingCode = (taskKey: string) =>
    failedTaskKeys.includes(taskKey) ? 'processingFailed' : 'processing';
  if (draft.chapters.length === 0) {
    return [
      { code: draft.pendingUploadId ? getWaitingCode(draft.pendingUploadId) : 'noChapters', chapter: null },
    ];
  }

  const joiningTask = planJoinedMedia(draft).task;
  if (joiningTask) return [{ code: getWaitingCode(joiningTask.key), chapter: null }];

  return draft.chapters.flatMap((draftChapter, index): PublishBlocker[] => {
    const chapter = { id: draftChapter.id, order: index + 1, title: draftChapter.title };
    const { task, blockers } = planChapter(draft, draftChapter);
    return task
      ? [{ code: getWaitingCode(task.key), chapter }]
      : blockers.map((blocker) => ({ ...blocker, chapter }));
  });
}
