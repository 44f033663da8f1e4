import type { ChapterBlocker } from '@glowstep/core/contract/studioIssues';
import { getLengthMs, sortByStart } from '@glowstep/core/studio/chapterTimes';
import { LENGTH_TOLERANCE_MS } from '@glowstep/core/studio/limits';
import { getChapterSource, hashJson } from './draft';
import type { Draft, DraftChapter, MediaTask, Rendition, Segment, VideoSlot } from './types';

/** How far the media of a chapter, or the joined media, has come. */
export interface MediaPlan {
  /** Empty until there is a video and a track to make the rendition from. */
  segments: Segment[];
  rendition: Rendition | null;
  /** The task that it waits for. */
  task: MediaTask | null;
  /** What no task can resolve. */
  blockers: ChapterBlocker[];
}

/** Between a video and a track that was made from it. */
const MAX_LENGTH_DIFFERENCE_MS = 1000;
const EMPTY_PLAN: MediaPlan = { segments: [], rendition: null, task: null, blockers: [] };

function planConverting(
  { pendingUploadId: uploadId }: VideoSlot,
  chapterId: string | null,
): MediaTask | null {
  return uploadId ? { step: 'converting', key: uploadId, chapterId, uploadId } : null;
}

function planTracking({ video }: VideoSlot, chapterId: string | null): MediaTask | null {
  if (!video || video.poseTrackMediaId) return null;
  return { step: 'tracking', key: video.mediaId, chapterId, videoMediaId: video.mediaId };
}

function planRendition(draft: Draft, segments: Segment[], chapterId: string | null): MediaPlan {
  const key = hashJson(segments);
  const rendition = draft.renditions[key];
  if (rendition)
    return { ...EMPTY_PLAN, segments, rendition, blockers: rendition.defect ? [rendition.defect] : [] };
  return {
    ...EMPTY_PLAN,
    segments,
    task: { step: chapterId ? 'cutting' : 'joining', key, chapterId, segments },
  };
}

/**
 * Where an uploaded track starts in its video: at the chapter's start, or at 0 if it tracks the whole video.
 * Null when it fits neither way.
 */
function findTrackOffset(track: { offsetMs: number; durationMs: number }, videoMs: number): number | null {
  const overrunMs = track.offsetMs + track.durationMs - videoMs;
  const isWholeVideo = Math.abs(track.durationMs - videoMs) <= MAX_LENGTH_DIFFERENCE_MS;
  if (isWholeVideo && overrunMs > LENGTH_TOLERANCE_MS) return 0;
  return overrunMs <= MAX_LENGTH_DIFFERENCE_MS ? track.offsetMs : null;
}

function planCut(draft: Draft, chapter: DraftChapter): MediaPlan {
  const { slot, startMs } = getChapterSource(draft, chapter);
  if (!slot.video) {
    const blockers: ChapterBlocker[] = [{ code: 'missingVideo' }];
    if (!chapter.uploadedTrack) blockers.push({ code: 'missingPoseTrack' });
    return { ...EMPTY_PLAN, blockers };
  }

  const { mediaId, width, height, durationMs, fps, hasAudio, poseTrackMediaId } = slot.video;
  const requiredMs = getLengthMs(chapter);
  const availableMs = Math.max(0, durationMs - startMs);
  if (availableMs < requiredMs - LENGTH_TOLERANCE_MS) {
    return { ...EMPTY_PLAN, blockers: [{ code: 'videoEndsEarly', availableMs, requiredMs }] };
  }

  const { uploadedTrack } = chapter;
  const trackMediaId = uploadedTrack?.mediaId ?? poseTrackMediaId;
  if (!trackMediaId) return { ...EMPTY_PLAN, task: planTracking(slot, slot === chapter ? chapter.id : null) };
  const offsetMs = uploadedTrack ? findTrackOffset(uploadedTrack, durationMs) : 0;
  if (offsetMs === null) return { ...EMPTY_PLAN, blockers: [{ code: 'poseTrackTooLong' }] };

  const segment: Segment = {
    startMs,
    endMs: startMs + requiredMs,
    video: { mediaId, width, height, durationMs, fps, hasAudio },
    track: { mediaId: trackMediaId, offsetMs },
  };
  return planRendition(draft, [segment], chapter.id);
}

/** While an upload is converted, the chapter keeps the rendition of its earlier video. */
export function planChapter(draft: Draft, chapter: DraftChapter): MediaPlan {
  const plan = planCut(draft, chapter);
  const task = planConverting(chapter, chapter.id) ?? (chapter.video ? null : planConverting(draft, null));
  return task ? { ...plan, task, blockers: [] } : plan;
}

/** Chapters that follow one another in one video become one segment, so their join has no seam. */
function mergeSegments(segments: Segment[]): Segment[] {
  const merged: Segment[] = [];
  for (const segment of segments) {
    const previous = merged.at(-1);
    const isContinuation =
      previous?.track.mediaId === segment.track.mediaId && previous.endMs === segment.startMs;
    if (isContinuation) previous.endMs = segment.endMs;
    else merged.push({ ...segment });
  }
  return merged;
}

/** Joining starts once every chapter is ready and passes the checks. */
export function planJoinedMedia(draft: Draft): MediaPlan {
  const plans = sortByStart(draft.chapters).map((chapter) => planChapter(draft, chapter));
  if (plans.length === 0 || plans.some(({ task, blockers }) => task || blockers.length > 0))
    return EMPTY_PLAN;
  return planRendition(draft, mergeSegments(plans.flatMap(({ segments }) => segments)), null);
}

/** The tasks that can run now, and the renditions that are still in use. */
export function planDraft(draft: Draft): { tasks: MediaTask[]; renditions: Draft['renditions'] } {
  const plans = [...draft.chapters.map((chapter) => planChapter(draft, chapter)), planJoinedMedia(draft)];
  // Tracking takes minutes, so removing every chapter in order to start over must not cancel it.
  const videoTask =
    planConverting(draft, null) ?? (draft.chapters.length === 0 ? planTracking(draft, null) : null);
  const tasks = [videoTask, ...plans.map(({ task }) => task)].filter((task) => task !== null);
  return {
    tasks: [...new Map(tasks.map((task) => [task.key, task])).values()],
    renditions: Object.fromEntries(
      plans.flatMap(({ segments, rendition }) => (rendition ? [[hashJson(segments), rendition]] : [])),
    ),
  };
}
