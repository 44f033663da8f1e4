import { useInfiniteQuery, useQuery, skipToken, type QueryClient } from '@tanstack/react-query';
import { getMediaId } from '@glowstep/core/contract/media';
import type {
  StudioRoutine,
  StudioRoutineSummary,
  StudioStatus,
} from '@glowstep/core/contract/studioResponses';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { useApi } from '../provider/AccountContext';
import { useAdapters } from '../provider/AdaptersContext';
import { createPagingOptions } from './paging';
import { invalidateRoutines } from './routines';

export const ROUTINES_PATH = '/studio/routines';

const STUDIO_KEY = ['studio'];
const LIST_KEY = [...STUDIO_KEY, 'list'];

const JOB_POLL_INTERVAL_MS = 1000;
const LIST_POLL_INTERVAL_MS = 5000;
/** Shows other editors' changes, and keeps the signed media URLs valid. */
const IDLE_POLL_INTERVAL_MS = 30_000;

export function getRoutinePath(routineId: string): string {
  return `${ROUTINES_PATH}/${encodeURIComponent(routineId)}`;
}

function getRoutineKey(routineId: string) {
  return [...STUDIO_KEY, 'routine', routineId];
}

export function hasActiveJobs({ jobs }: StudioRoutineSummary): boolean {
  return jobs.some(({ status }) => status !== 'failed');
}

/** False until the server has said otherwise. */
export function useIsFfmpegMissing(): boolean {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...STUDIO_KEY, 'status'],
    queryFn: async () => (await api.get<StudioStatus>('/studio/status')).data,
  });
  return data?.isFfmpegAvailable === false;
}

/** Drafts and published routines, newest first. */
export function useStudioRoutines() {
  return useInfiniteQuery({
    queryKey: LIST_KEY,
    ...createPagingOptions<StudioRoutineSummary>(useApi(), ROUTINES_PATH),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages.some(({ items }) => items.some(hasActiveJobs)) && LIST_POLL_INTERVAL_MS,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useStudioRoutine(routineId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRoutineKey(routineId),
    queryFn: async () => (await api.get<StudioRoutine>(getRoutinePath(routineId))).data,
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data && hasActiveJobs(state.data) ? JOB_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  });
}

/** A draft's track is not stored on the device, where it would displace chapters kept for offline practice. */
export function useStudioPoseTrack(poseTrackUrl: string | null) {
  const api = useApi();
  const { apiOrigin } = useAdapters();
  return useQuery({
    queryKey: ['studioPoseTrack', poseTrackUrl && getMediaId(poseTrackUrl)],
    queryFn: poseTrackUrl
      ? async ({ signal }) =>
          (await api.get<PoseTrack>(poseTrackUrl, { baseURL: apiOrigin, timeout: 0, signal })).data
      : skipToken,
    staleTime: 'static',
    structuralSharing: false,
  });
}

export function getCachedRoutine(queryClient: QueryClient, routineId: string): StudioRoutine | undefined {
  return queryClient.getQueryData(getRoutineKey(routineId));
}

/** Stores the response to a change, unless the response to a later change has overtaken it. */
export async function cacheRoutine(queryClient: QueryClient, routine: StudioRoutine): Promise<void> {
  const queryKey = getRoutineKey(routine.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<StudioRoutine>(queryKey, (cached) =>
    cached && cached.revision > routine.revision ? cached : routine,
  );
  void refreshRoutineList(queryClient);
  if (routine.publishedAt) void invalidateRoutines(queryClient);
}

export function refreshRoutineList(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: LIST_KEY });
}

export function refreshStudio(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: STUDIO_KEY });
}
