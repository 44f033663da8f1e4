import { useFocusEffect } from '@react-navigation/native';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

function requestOrientationLock(lock: OrientationLock): void {
  // Browsers, and tablets in split view, refuse a lock. Every screen also works without one.
  lockAsync(lock).catch(() => undefined);
}

export function lockPortrait(): void {
  requestOrientationLock(OrientationLock.PORTRAIT_UP);
}

function unlockOrientation(): () => void {
  requestOrientationLock(OrientationLock.DEFAULT);
  return lockPortrait;
}

/** Lets the screen turn with the phone while it is focused. */
export function useUnlockedOrientation(): void {
  useFocusEffect(unlockOrientation);
}
