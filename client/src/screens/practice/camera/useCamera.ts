import { useState } from 'react';
import type { PoseCameraProps, PoseSourceFailure } from '../../../interfaces/PoseSource';
import { useAdapters } from '../../../provider/AdaptersContext';
import { useAppSelector } from '../../../store/hooks';
import { practiceActions } from '../../../store/practiceSlice';
import { useSkiaViews } from '../phantom/useSkiaViews';
import { useEngine } from '../PracticeContext';
import { useCameraPermission } from './useCameraPermission';

export type CameraState =
  | { status: 'off' | 'asking' }
  | { status: 'denied'; retry: () => void }
  | { status: 'failed'; part: PoseSourceFailure | 'phantom'; retry: () => void }
  | { status: 'ready'; reportFailure: PoseCameraProps['onFailure'] };

/** Whether the camera may be shown, and if not, what stands in the way. */
export function useCamera(): CameraState {
  const { crashReporter } = useAdapters();
  const { sendAction } = useEngine();
  const isNeeded = useAppSelector(({ practice }) => practice.mode !== 'watch' && practice.phase !== 'setup');
  const { permission, askAgain } = useCameraPermission(isNeeded);
  const skiaViews = useSkiaViews();
  const [failure, setFailure] = useState<PoseSourceFailure | null>(null);

  function reportFailure(newFailure: PoseSourceFailure, cause?: unknown): void {
    crashReporter.reportError(newFailure, cause);
    sendAction(practiceActions.interruptPlayback());
    setFailure(newFailure);
  }

  function retryCamera(): void {
    // The camera also fails when its permission is withdrawn.
    askAgain();
    setFailure(null);
  }

  if (!isNeeded) return { status: 'off' };
  if (permission === 'undecided') return { status: 'asking' };
  if (permission === 'denied') return { status: 'denied', retry: askAgain };
  if (failure) return { status: 'failed', part: failure, retry: retryCamera };
  if (skiaViews.isError) return { status: 'failed', part: 'phantom', retry: () => void skiaViews.refetch() };
  return { status: 'ready', reportFailure };
}
