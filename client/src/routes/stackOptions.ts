import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers. Without `flex: 1` a card grows with its content in browsers and does not scroll. */
export function useStackOptions(): StackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, cardStyle: { flex: 1 }, ...(isMotionReduced && { animation: 'none' }) };
}
