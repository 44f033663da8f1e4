import { API_BASE_PATH } from '@glowstep/core/contract/media';
import type { RoutineDetail } from '@glowstep/core/contract/routines';
import { getSampleChapterId, getSampleRoutineId } from '../database/seedId';
import { readSampleRoutines, type SampleMedia, type SampleRoutine } from '../samples/manifest';

/** Stands for the slash of a sample's file name, which a media id cannot contain. */
const DIRECTORY_SEPARATOR = '--';

export function getSampleFileName(mediaId: string): string {
  return mediaId.replace(DIRECTORY_SEPARATOR, '/');
}

function getMediaUrl(fileName: string): string {
  return `${API_BASE_PATH}/media/${fileName.replace('/', DIRECTORY_SEPARATOR)}`;
}

function getClipUrls({ videoFile, poseTrackFile }: SampleMedia) {
  return { videoUrl: getMediaUrl(videoFile), poseTrackUrl: getMediaUrl(poseTrackFile) };
}

function createRoutineDetail({
  slug,
  coverFile,
  chapters,
  joinedMedia,
  ...fields
}: SampleRoutine): RoutineDetail {
  const routineId = getSampleRoutineId(slug);
  const chapterIds = chapters.map((_chapter, index) => getSampleChapterId(slug, index));
  const segments = chapters.map(({ startMs, endMs }, index) => ({
    chapterId: chapterIds[index],
    startMs,
    endMs,
  }));
  return {
    ...fields,
    id: routineId,
    coverUrl: getMediaUrl(coverFile),
    publishedAt: new Date().toISOString(),
    durationMs: Math.max(...chapters.map(({ endMs }) => endMs)),
    chapterIds,
    chapters: chapters.map(({ videoFile, poseTrackFile, ...chapter }, index) => ({
      ...chapter,
      ...(fields.isFree ? getClipUrls({ videoFile, poseTrackFile }) : { videoUrl: null, poseTrackUrl: null }),
      id: chapterIds[index],
      routineId,
      order: index + 1,
    })),
    joinedMedia: fields.isFree ? { ...getClipUrls(joinedMedia), segments } : null,
  };
}

/** The sample routines as a learner without a subscription gets them, with their seeded ids. */
export function createSampleCatalogue(): RoutineDetail[] {
  return readSampleRoutines().map(createRoutineDetail);
}
