import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ChapterInput, RoutineDetails, TimelineInput } from '@glowstep/core/contract/studio';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { useApi } from '../provider/AccountContext';
import { isNetworkError } from './apiErrors';
import {
  cacheRoutine,
  getCachedRoutine,
  getRoutinePath,
  refreshRoutineList,
  refreshStudio,
  ROUTINES_PATH,
} from './studio';

/** A routine as the editor sees it. The server refuses a change to a part that has changed since. */
export type RoutineVersion = Pick<StudioRoutine, 'id' | 'revision'>;

/** A form's content, and the routine's revision when the editor began to type. */
export interface FormSubmission<Input> {
  data: Input;
  revision: number;
}

interface ChangeRequest {
  method: 'POST' | 'PUT' | 'DELETE';
  /** Relative to the routine's path. */
  path?: string;
  data?: object;
  revision?: number;
}

/** Without a `routine`, the request goes to the collection. */
function useRoutineChange<Variables = void>(
  routine: RoutineVersion | undefined,
  createRequest: (variables: Variables) => ChangeRequest,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const routinePath = routine ? getRoutinePath(routine.id) : ROUTINES_PATH;
  return useMutation({
    // Changes to one routine are sent in the order in which they were made.
    scope: { id: routinePath },
    mutationFn: async (variables: Variables) => {
      const { method, path = '', data, revision = routine?.revision } = createRequest(variables);
      return (await api<StudioRoutine>(routinePath + path, { method, data, params: { revision } })).data;
    },
    onSuccess: (changedRoutine) => cacheRoutine(queryClient, changedRoutine),
    // A refusal shows together with the state that caused it, so a second attempt starts from that state.
    onError: (error) => (isNetworkError(error) ? undefined : refreshStudio(queryClient)),
  });
}

/** Creates a routine when `routine` is undefined. */
export function useSaveDetails(routine: RoutineVersion | undefined) {
  return useRoutineChange(routine, (submission: FormSubmission<RoutineDetails>) => ({
    method: routine ? 'PUT' : 'POST',
    ...submission,
  }));
}

export function useSaveTimeline(routine: RoutineVersion) {
  return useRoutineChange(routine, (submission: FormSubmission<TimelineInput>) => ({
    method: 'PUT',
    path: '/timeline',
    ...submission,
  }));
}

/** Adds a chapter when `chapterId` is undefined. */
export function useSaveChapter(routine: RoutineVersion, chapterId: string | undefined) {
  return useRoutineChange(routine, (submission: FormSubmission<ChapterInput>) =>
    chapterId
      ? { method: 'PUT', path: `/chapters/${chapterId}`, ...submission }
      : { method: 'POST', path: '/chapters', ...submission },
  );
}

export function useReorderChapters(routine: RoutineVersion) {
  const queryClient = useQueryClient();
  return useRoutineChange(routine, (chapterIds: string[]) => ({
    method: 'PUT',
    path: '/chapter-order',
    data: { chapterIds },
    // A move may have waited for the one before it, and must not conflict with that one.
    revision: getCachedRoutine(queryClient, routine.id)?.revision,
  }));
}

export function useDeleteChapter(routine: RoutineVersion, chapterId: string) {
  return useRoutineChange(routine, () => ({ method: 'DELETE', path: `/chapters/${chapterId}` }));
}

export function useRemoveChapterFile(
  routine: RoutineVersion,
  chapterId: string,
  file: 'video' | 'pose-track',
) {
  return useRoutineChange(routine, () => ({ method: 'DELETE', path: `/chapters/${chapterId}/${file}` }));
}

export function useSelectCoverFrame(routine: RoutineVersion) {
  return useRoutineChange(routine, (timeMs: number) => ({
    method: 'POST',
    path: '/cover-frame',
    data: { timeMs },
  }));
}

export function useRetryJob(routine: RoutineVersion) {
  return useRoutineChange(routine, (jobId: number) => ({ method: 'POST', path: `/jobs/${jobId}/retry` }));
}

export function useDiscardUpload(routine: RoutineVersion) {
  return useRoutineChange(routine, (jobId: number) => ({ method: 'DELETE', path: `/jobs/${jobId}` }));
}

export function usePublishRoutine(routine: RoutineVersion) {
  return useRoutineChange(routine, () => ({ method: 'POST', path: '/publish' }));
}

export function useUnpublishRoutine(routine: RoutineVersion) {
  return useRoutineChange(routine, () => ({ method: 'POST', path: '/unpublish' }));
}

export function useDeleteRoutine({ id, revision }: RoutineVersion) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.delete(getRoutinePath(id), { params: { revision } }),
    onSuccess: () => refreshRoutineList(queryClient),
    onError: () => refreshStudio(queryClient),
  });
}
