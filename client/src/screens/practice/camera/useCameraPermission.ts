import { useEffect, useState } from 'react';
import { useAdapters } from '../../../provider/AdaptersContext';
import { useIsForeground } from '../device/useIsForeground';

/** A browser's site settings open over the page, so there is no return to the foreground to wait for. */
const RECHECK_INTERVAL_MS = 1000;

type Permission = 'undecided' | 'granted' | 'denied';

/** Asks when the camera is first needed, and notices a permission that is granted later in the settings. */
export function useCameraPermission(isNeeded: boolean): { permission: Permission; askAgain: () => void } {
  const { poseSource } = useAdapters();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<Permission>('undecided');

  useEffect(() => {
    if (!isNeeded || permission !== 'undecided') return;
    poseSource.requestPermission().then(
      (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
      () => setPermission('denied'),
    );
  }, [isNeeded, permission, poseSource]);

  useEffect(() => {
    if (!isNeeded || permission !== 'denied' || !isForeground) return;
    async function checkPermission(): Promise<void> {
      if (await poseSource.hasPermission().catch(() => false)) setPermission('granted');
    }
    const timer = setInterval(checkPermission, RECHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isNeeded, permission, isForeground, poseSource]);

  return { permission, askAgain: () => setPermission('undecided') };
}
