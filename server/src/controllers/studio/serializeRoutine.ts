import type {
  StudioChapter,
  StudioJob,
  StudioRoutineSummary,
  StudioVideo,
} from '@glowstep/core/contract/studioResponses';
import { getTotalLengthMs } from '@glowstep/core/studio/chapterTimes';
import type { ServerSettings } from '../../config/settings';
import { createCoverUrl, createExpiringMediaUrl } from '../../media/mediaUrls';
import type { MediaJob } from '../../models/MediaJob';
import type { RoutineDraft } from '../../models/RoutineDraft';
import { planChapter } from '../../studio/planDraft';
import { buildRelease, describeChapter } from '../../studio/release';
import type { Draft, DraftVideo } from '../../studio/types';

function serializeJob({ id, task, status, progress, failure }: MediaJob): StudioJob {
  return { id, step: task.step, chapterId: task.chapterId, status, progress, failure };
}

export function serializeSummary(
  settings: ServerSettings,
  { routine, content: draft, revision }: RoutineDraft,
  jobs: MediaJob[],
): StudioRoutineSummary {
  const { id, title, style, difficulty, songCredit, isFree, metValue, status } = routine;
  return {
    id,
    revision,
    status,
    title,
    style,
    difficulty,
    songCredit,
    isFree,
    metValue,
    bpm: draft.bpm,
    publishedAt: routine.publishedAt?.toISOString() ?? null,
    coverUrl: routine.coverMediaId && createCoverUrl(settings, routine.coverMediaId),
    chapterCount: draft.chapters.length,
    durationMs: getTotalLengthMs(draft.chapters),
    hasUnpublishedChanges: status === 'published' && buildRelease(draft).hash !== draft.publishedHash,
    jobs: jobs.map(serializeJob),
  };
}

export function serializeVideo(settings: ServerSettings, video: DraftVideo | null): StudioVideo | null {
  if (!video) return null;
  const { mediaId, filmstripMediaId, poseTrackMediaId, width, height, durationMs, beatGrid } = video;
  return {
    videoUrl: createExpiringMediaUrl(settings, mediaId),
    filmstripUrl: filmstripMediaId && createExpiringMediaUrl(settings, filmstripMediaId),
    poseTrackUrl: poseTrackMediaId && createExpiringMediaUrl(settings, poseTrackMediaId),
    width,
    height,
    durationMs,
    beatGrid,
  };
}

export function serializeChapters(settings: ServerSettings, draft: Draft): StudioChapter[] {
  return draft.chapters.map((chapter, index) => {
    const { rendition } = planChapter(draft, chapter);
    return {
      ...describeChapter(draft, index),
      clip: serializeVideo(settings, chapter.video),
      hasUploadedPoseTrack: chapter.uploadedTrack !== null,
      media: rendition && {
        videoUrl: createExpiringMediaUrl(settings, rendition.videoMediaId),
        poseTrackUrl: createExpiringMediaUrl(settings, rendition.poseTrackMediaId),
      },
      warnings: rendition?.warnings ?? [],
    };
  });
}
