import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { ChapterProgress } from '@glowstep/core/contract/progress';
import { useApi } from '../provider/AccountContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/store';
import { changeQueued } from '../store/syncQueueSlice';
import { applyToProgress, type Change } from '../sync/changes';
import { createProgressQuery } from '../sync/syncedQueries';

function selectProgressChanges({ syncQueue }: RootState): Change[] {
  return syncQueue.map(({ change }) => change).filter(({ type }) => type === 'saveProgress');
}

/** The server's progress, merged with what is waiting to be sent. */
export function useProgress() {
  const { data, error, isPaused, isFetching, isFetched, refetch } = useQuery(createProgressQuery(useApi()));
  const changes = useAppSelector(selectProgressChanges, shallowEqual);
  const progress = useMemo(
    () => (changes.length > 0 ? applyToProgress(data ?? [], changes) : data),
    [data, changes],
  );
  return { data: progress, error, isPaused, isFetching, isFetched, refetch };
}

export function useRecordProgress(): (progress: ChapterProgress) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (progress) => void dispatch(changeQueued({ type: 'saveProgress', progress })),
    [dispatch],
  );
}
