import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { getMediaId } from '@glowstep/core/contract/media';
import { useAccount } from '../provider/AccountContext';
import { useAdapters } from '../provider/AdaptersContext';
import { getApiError, isNetworkError } from './apiErrors';
import { useIsOnline } from './connectivity';
import { loadCover } from './coverDownloads';
import { useEntitlement, useIsPlayable } from './entitlement';
import { findMediaSource, loadPracticeMedia, storePracticeMedia } from './practiceMedia';
import { hasMediaUrls, useRoutine } from './routines';

const MEDIA_KEY = ['media'];
const STORED_SIZE_KEY = [...MEDIA_KEY, 'storedSize'];

/** `offline` means that the chapter is not on the device and the API is unreachable. */
type UnavailableReason = 'offline' | 'locked' | 'notFound';

function useMediaSource(routineId: string, chapterId: string | undefined) {
  const routine = useRoutine(routineId);
  const entitlement = useEntitlement();
  const isPlayable = useIsPlayable();
  const { data } = routine;
  const isUnlocked = data !== undefined && isPlayable(data) && hasMediaUrls(data);
  const listedSource = data && chapterId ? findMediaSource(data, chapterId) : null;
  const source = isUnlocked ? listedSource : null;
  const mediaKey = listedSource && [listedSource.videoUrl, listedSource.poseTrackUrl].map(getMediaId).join();
  // A cached routine or entitlement may be about to be replaced by one that grants access.
  const isSettled = data !== undefined && !routine.isFetching && !entitlement.isFetching;
  return { routine, source, mediaKey, isLocked: isSettled && !isUnlocked, isMissing: isSettled && !source };
}

/**
 * `chapterId` is a chapter's id, or 'joined' for the whole routine. While mounted, `data` changes only
 * when the server replaces or withdraws the files, so it always fits the chapter that `useRoutine` gives.
 */
export function usePracticeMedia(routineId: string, chapterId: string) {
  const account = useAccount();
  const { routine, source, mediaKey, isLocked, isMissing } = useMediaSource(routineId, chapterId);
  const [downloadProgress, setDownloadProgress] = useState(0);
  const reportProgress = (fraction: number) => setDownloadProgress(Math.round(fraction * 100) / 100);
  const media = useQuery({
    queryKey: [...MEDIA_KEY, 'practice', mediaKey],
    queryFn: source ? () => loadPracticeMedia(account, source, reportProgress) : skipToken,
    staleTime: Infinity,
    // Dropped with its last screen, so that each visit passes the access check again.
    gcTime: 0,
    retry: false,
    structuralSharing: false,
  });
  const { error, refetch } = source ? media : routine;

  function getUnavailableReason(): UnavailableReason | null {
    if (isLocked) return 'locked';
    if (isNetworkError(error)) return 'offline';
    return isMissing || getApiError(error)?.code === 'notFound' ? 'notFound' : null;
  }

  const unavailableReason = media.data ? null : getUnavailableReason();
  return { data: media.data, error, isPaused: false, refetch, unavailableReason, downloadProgress };
}

/** Stores a playable chapter ahead of its use. Opening it meanwhile joins the same download. */
export function usePrefetchPracticeMedia(routineId: string, chapterId: string | undefined): void {
  const account = useAccount();
  const isOnline = useIsOnline();
  const { source, mediaKey } = useMediaSource(routineId, chapterId);
  const canDownload = isOnline && source !== null;
  const prefetch = useEffectEvent(() => {
    // Opening the chapter repeats a failed download, and reports its error.
    if (source) storePracticeMedia(account, source).catch(() => undefined);
  });
  useEffect(() => {
    if (canDownload) prefetch();
  }, [canDownload, mediaKey]);
}

/** A URI for a cover, from the device once it has been shown. Undefined while it loads, or without a cover. */
export function useCoverUri(coverUrl: string | null): string | undefined {
  const { mediaCache } = useAccount();
  const { apiOrigin } = useAdapters();
  const isOnline = useIsOnline();
  const { data, isError } = useQuery({
    queryKey: [...MEDIA_KEY, 'cover', coverUrl && getMediaId(coverUrl)],
    queryFn: coverUrl ? ({ signal }) => loadCover(mediaCache, coverUrl, signal) : skipToken,
  });
  // A full device cannot store the cover, but can still show it.
  return isError && isOnline ? apiOrigin + coverUrl : data;
}

/** `data` is the size in bytes. */
export function useStoredMediaSize() {
  const { mediaCache } = useAccount();
  return useQuery({ queryKey: STORED_SIZE_KEY, queryFn: mediaCache.getSizeBytes, staleTime: 0 });
}

export function useClearStoredMedia() {
  const { scope, mediaCache } = useAccount();
  return useMutation({
    mutationFn: () => mediaCache.clear(),
    onSettled: async () => {
      await scope.queryClient.invalidateQueries({ queryKey: MEDIA_KEY, refetchType: 'none' });
      await scope.queryClient.refetchQueries({ queryKey: STORED_SIZE_KEY });
    },
  });
}
