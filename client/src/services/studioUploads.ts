import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import type { UploadKind } from '@glowstep/core/studio/limits';
import type { PickedFile } from '../interfaces/FileUploader';
import { useApi } from '../provider/AccountContext';
import { useAdapters } from '../provider/AdaptersContext';
import { cacheRoutine, getRoutinePath, refreshStudio } from './studio';
import type { RoutineVersion } from './studioChanges';

const PATH_SEGMENTS = { cover: 'cover', video: 'video', poseTrack: 'pose-track' };

export interface NamedFile extends PickedFile {
  name: string;
}

export interface UploadTarget {
  routine: RoutineVersion;
  chapterId?: string;
  kind: UploadKind;
}

type UploadState =
  | { status: 'sending'; file: NamedFile; progress: number; cancel(): void }
  | { status: 'failed'; file: NamedFile; error: unknown };

function getUploadPath({ routine, chapterId, kind }: UploadTarget): string {
  return `${getRoutinePath(routine.id)}${chapterId ? `/chapters/${chapterId}` : ''}/${PATH_SEGMENTS[kind]}`;
}

function getUploadKey(target: UploadTarget) {
  return ['studioUpload', getUploadPath(target)];
}

/** The state is kept in the query cache, so an upload continues while the editor uses other screens. */
export function useUploadState(target: UploadTarget): UploadState | null {
  const queryKey = getUploadKey(target);
  return useQuery<UploadState | null>({ queryKey, queryFn: skipToken, gcTime: Infinity }).data ?? null;
}

/** Returns the function that uploads a file. It reports progress and failure through `useUploadState`. */
export function useUploadFile(): (target: UploadTarget, file: NamedFile) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { fileUploader } = useAdapters();

  return async (target, file) => {
    const controller = new AbortController();
    const cancel = () => controller.abort();
    const setState = (state: UploadState | null) => queryClient.setQueryData(getUploadKey(target), state);
    const reportProgress = (progress: number) => setState({ status: 'sending', file, progress, cancel });

    reportProgress(0);
    try {
      const routine = await fileUploader.uploadFile<StudioRoutine>(api, {
        path: `${getUploadPath(target)}?revision=${target.routine.revision}`,
        source: file,
        signal: controller.signal,
        onProgress: reportProgress,
      });
      await cacheRoutine(queryClient, routine);
      setState(null);
    } catch (error) {
      setState(controller.signal.aborted ? null : { status: 'failed', file, error });
      // The server may have accepted a file whose response was lost or not awaited.
      await refreshStudio(queryClient);
    }
  };
}
