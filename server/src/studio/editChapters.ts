import type { ChapterInput, TimelineInput } from '@glowstep/core/contract/studio';
import { correctBeatGrid, createBeatGrid } from '@glowstep/core/studio/beatGrid';
import { findOverlap, sortByStart } from '@glowstep/core/studio/chapterTimes';
import {
  createDraftChapter,
  createVideoBinding,
  FALLBACK_BPM,
  getChapter,
  getChapterBeatGrid,
} from './draft';
import { createRefusal } from './refusal';
import type { Draft, DraftChapter } from './types';

function assertNoOverlap({ chapters }: Draft): void {
  const overlap = findOverlap(chapters);
  if (overlap)
    throw createRefusal({ code: 'chapterOverlap', title: overlap[0].title, otherTitle: overlap[1].title });
}

/** A list that repeats a chapter, or names one that is gone, was not made from the current draft. */
function assertKnownChapters(draft: Draft, chapterIds: string[]): void {
  const knownCount = draft.chapters.filter(({ id }) => chapterIds.includes(id)).length;
  if (knownCount !== chapterIds.length) throw createRefusal({ code: 'editConflict' });
}

export function updateChapter(draft: Draft, chapterId: string, input: ChapterInput): void {
  const chapter = getChapter(draft, chapterId);
  const { title, startMs, endMs, exactBpm } = input;
  // A form sends back the first count that it showed, which is out of date once the start has moved.
  const isFirstCountEdited = input.firstCountMs !== getChapterBeatGrid(draft, chapter).firstCountMs;
  Object.assign(chapter, { title, startMs, endMs });
  assertNoOverlap(draft);

  const firstCountMs = isFirstCountEdited ? input.firstCountMs : null;
  const correctedGrid = correctBeatGrid(getChapterBeatGrid(draft, chapter), { exactBpm, firstCountMs });
  if (correctedGrid) chapter.correctedBeatGrid = { ...correctedGrid, ...createVideoBinding(draft, chapter) };
}

export function addChapter(draft: Draft, input: ChapterInput): void {
  const chapter = createDraftChapter(input);
  draft.chapters.push(chapter);
  updateChapter(draft, chapter.id, input);
}

export function removeChapter(draft: Draft, chapterId: string): void {
  draft.chapters.splice(draft.chapters.indexOf(getChapter(draft, chapterId)), 1);
}

export function removeChapterClip(draft: Draft, chapterId: string): void {
  Object.assign(getChapter(draft, chapterId), { video: null, pendingUploadId: null });
}

export function removeUploadedTrack(draft: Draft, chapterId: string): void {
  getChapter(draft, chapterId).uploadedTrack = null;
}

export function reorderChapters(draft: Draft, chapterIds: string[]): void {
  assertKnownChapters(draft, chapterIds);
  if (chapterIds.length !== draft.chapters.length) throw createRefusal({ code: 'editConflict' });
  draft.chapters = chapterIds.map((chapterId) => getChapter(draft, chapterId));
}

function correctVideoBeatGrid(draft: Draft, input: TimelineInput): void {
  if (!draft.video) return;
  const correctedGrid = correctBeatGrid(
    draft.video.beatGrid ?? createBeatGrid(draft.bpm ?? FALLBACK_BPM),
    input,
  );
  if (!correctedGrid) return;
  draft.video.beatGrid = correctedGrid;
  for (const chapter of draft.chapters) if (!chapter.video) chapter.correctedBeatGrid = null;
}

function isInTimelineOrder(chapters: DraftChapter[]): boolean {
  return sortByStart(chapters).every((chapter, index) => chapter === chapters[index]);
}

/** Chapters that are taught in timeline order stay so. A custom order is kept, with new chapters last. */
export function saveTimeline(draft: Draft, input: TimelineInput): void {
  assertKnownChapters(
    draft,
    input.chapters.flatMap(({ id }) => id ?? []),
  );
  const keptChapters = draft.chapters.flatMap((chapter) => {
    const update = input.chapters.find(({ id }) => id === chapter.id);
    return update ? { ...chapter, ...update, id: chapter.id } : [];
  });
  const chapters = [...keptChapters, ...input.chapters.filter(({ id }) => !id).map(createDraftChapter)];
  draft.chapters = isInTimelineOrder(draft.chapters) ? sortByStart(chapters) : chapters;
  assertNoOverlap(draft);
  correctVideoBeatGrid(draft, input);
}
