import type { RoutineDetail } from '@glowstep/core/contract/routines';
import type { PoseTrack } from '@glowstep/core/pose/types';
import type { Account } from '../provider/AccountContext';
import type { MediaCache } from '../storage/mediaCache';
import { StorageFullError } from '../storage/StorageFullError';
import { createRoutineQuery } from './routines';

export interface PracticeMedia {
  /** A local file, so playback depends neither on the connection nor on a signature's expiry. */
  videoUri: string;
  poseTrack: PoseTrack;
}

interface PracticeMediaSource {
  routineId: string;
  /** A chapter's id, or 'joined' for the whole routine. */
  chapterId: string;
  videoUrl: string;
  poseTrackUrl: string;
}

type MediaAccount = Pick<Account, 'scope' | 'mediaCache'>;

/** Null when the server gave no URLs: the routine is locked, or has no such chapter or joined video. */
export function findMediaSource(routine: RoutineDetail, chapterId: string): PracticeMediaSource | null {
  const { videoUrl, poseTrackUrl } =
    (chapterId === 'joined' ? routine.joinedMedia : routine.chapters.find(({ id }) => id === chapterId)) ??
    {};
  return videoUrl && poseTrackUrl ? { routineId: routine.id, chapterId, videoUrl, poseTrackUrl } : null;
}

async function loadFiles(
  mediaCache: MediaCache,
  { videoUrl, poseTrackUrl }: PracticeMediaSource,
  onProgress?: (fraction: number) => void,
) {
  const loads = [mediaCache.load(videoUrl, onProgress), mediaCache.load(poseTrackUrl)];
  // Both must settle first, or a retry would join the load that is about to fail.
  await Promise.allSettled(loads);
  const [videoUri] = await Promise.all(loads);
  return { videoUri, videoUrl, poseTrackUrl };
}

/** A cached routine's URLs may have expired, so a failed download is repeated once with fresh ones. */
export async function storePracticeMedia(
  { scope, mediaCache }: MediaAccount,
  source: PracticeMediaSource,
  onProgress?: (fraction: number) => void,
) {
  try {
    return await loadFiles(mediaCache, source, onProgress);
  } catch (error) {
    if (error instanceof StorageFullError) throw error;
    const routineQuery = createRoutineQuery(scope.api, source.routineId);
    const routine = await scope.queryClient.fetchQuery({ ...routineQuery, staleTime: 0, retry: false });
    const freshSource = findMediaSource(routine, source.chapterId);
    if (!freshSource) throw error;
    return loadFiles(mediaCache, freshSource, onProgress);
  }
}

export async function loadPracticeMedia(
  account: MediaAccount,
  source: PracticeMediaSource,
  onProgress?: (fraction: number) => void,
): Promise<PracticeMedia> {
  const { mediaCache } = account;
  const { videoUri, videoUrl, poseTrackUrl } = await storePracticeMedia(account, source, onProgress);
  // A failure here changes only the eviction order.
  mediaCache.markUsed([videoUrl, poseTrackUrl]).catch(() => undefined);
  try {
    return { videoUri, poseTrack: JSON.parse(await mediaCache.readText(poseTrackUrl)) as PoseTrack };
  } catch (error) {
    // Lets the next attempt download the corrupt file again.
    await mediaCache.remove(poseTrackUrl);
    throw error;
  }
}
