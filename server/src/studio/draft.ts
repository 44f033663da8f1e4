import { createHash, randomUUID } from 'node:crypto';
import { createBeatGrid, shiftBeatGrid } from '@glowstep/core/studio/beatGrid';
import type { BeatGrid, TimeRange } from '@glowstep/core/timing/types';
import { createNotFoundError } from '../HttpError';
import type { Draft, DraftChapter, VideoBinding, VideoSlot } from './types';

/** For a routine whose tempo is neither typed nor detected. */
export const FALLBACK_BPM = 120;

const EMPTY_SLOT: VideoSlot = { video: null, pendingUploadId: null };

export function createDraft(bpm: number | null): Draft {
  return { ...EMPTY_SLOT, version: 1, bpm, chapters: [], renditions: {}, publishedHash: null };
}

export function createDraftChapter({ title, startMs, endMs }: TimeRange & { title: string }): DraftChapter {
  return {
    ...EMPTY_SLOT,
    id: randomUUID(),
    title,
    startMs,
    endMs,
    correctedBeatGrid: null,
    uploadedTrack: null,
  };
}

/** PostgreSQL reorders the keys of stored JSON, so `value` must be built with its keys in a fixed order. */
export function hashJson(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url');
}

export function getChapter(draft: Draft, chapterId: string): DraftChapter {
  const chapter = draft.chapters.find(({ id }) => id === chapterId);
  if (!chapter) throw createNotFoundError('Chapter');
  return chapter;
}

/** The slot of a chapter's own clip, or of the routine video when `chapterId` is null. */
export function getSlot(draft: Draft, chapterId: string | null): VideoSlot {
  return chapterId ? getChapter(draft, chapterId) : draft;
}

export function getLatestUploadId({ pendingUploadId, video }: VideoSlot): string | null {
  return pendingUploadId ?? video?.uploadId ?? null;
}

/** The slot that a chapter is cut from, and the chapter's start in that slot's video. */
export function getChapterSource(draft: Draft, chapter: DraftChapter): { slot: VideoSlot; startMs: number } {
  return chapter.video ? { slot: chapter, startMs: 0 } : { slot: draft, startMs: chapter.startMs };
}

/** The chapter's beats, from its start. Without a known beat, counting starts with the chapter. */
export function getChapterBeatGrid(draft: Draft, chapter: DraftChapter): BeatGrid {
  const { slot, startMs } = getChapterSource(draft, chapter);
  const correction = chapter.correctedBeatGrid;
  if (correction) return shiftBeatGrid(correction, startMs - correction.offsetMs);
  if (slot.video?.beatGrid) return shiftBeatGrid(slot.video.beatGrid, startMs);
  return createBeatGrid(draft.bpm ?? FALLBACK_BPM);
}

/** The binding for a value whose times count from the chapter's present start. */
export function createVideoBinding(draft: Draft, chapter: DraftChapter): VideoBinding {
  const clipUploadId = getLatestUploadId(chapter);
  if (clipUploadId) return { uploadId: clipUploadId, offsetMs: 0 };
  return { uploadId: getLatestUploadId(draft), offsetMs: chapter.startMs };
}

/** Binds values that were given before any video to the one that followed, and drops those of a replaced video. */
export function updateVideoBindings(draft: Draft): void {
  for (const chapter of draft.chapters) {
    const { slot } = getChapterSource(draft, chapter);
    const currentUploadIds = [chapter.pendingUploadId, slot.pendingUploadId, slot.video?.uploadId];
    for (const property of ['correctedBeatGrid', 'uploadedTrack'] as const) {
      const binding = chapter[property];
      if (!binding) continue;
      if (!binding.uploadId) Object.assign(binding, createVideoBinding(draft, chapter));
      else if (!currentUploadIds.includes(binding.uploadId)) chapter[property] = null;
    }
  }
}
