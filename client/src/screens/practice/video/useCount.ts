import { useSyncExternalStore } from 'react';
import { getSegmentAt } from '@glowstep/core/practice/clip';
import { getCount } from '@glowstep/core/timing/beats';
import { useEngine, usePracticeField } from '../PracticeContext';

/** The dancer's count, 1–8. The component renders once per beat. */
export function useCount(): number {
  const { subscribeToPosition, getReportedPosition } = useEngine();
  const clip = usePracticeField('clip');
  return useSyncExternalStore(subscribeToPosition, () => {
    const positionMs = getReportedPosition();
    return getCount(getSegmentAt(clip, positionMs), positionMs);
  });
}
