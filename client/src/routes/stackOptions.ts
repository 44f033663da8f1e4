import type { StackNavigationOptions } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reanimated has the same hook, but importing it would put that library in the start-up script. */
function useIsMotionReduced(): boolean {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  }, []);
  return isMotionReduced;
}

/** Screens draw their own headers. Without `flex: 1` a card grows with its content in browsers and does not scroll. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useIsMotionReduced();
  return { headerShown: false, cardStyle: { flex: 1 }, ...(isMotionReduced && { animation: 'none' }) };
}

/** A full-screen modal. The default sheet of iOS starts below the status bar, but still gets its inset. */
export function useModalOptions(): StackNavigationOptions {
  const isSliding = !useIsMotionReduced() && Platform.OS === 'ios';
  return { presentation: 'modal', ...(isSliding && { animation: 'slide_from_bottom' }) };
}
