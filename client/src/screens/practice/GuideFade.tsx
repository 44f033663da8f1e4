import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAppSelector } from '../../store/hooks';

export const FADE_OUT_MS = 1200;
const FADE_IN_MS = 200;

export function useIsGuideHidden(): boolean {
  return useAppSelector(
    ({ practice }) => practice.isGuideHidden && practice.phase === 'playing' && !practice.isProView,
  );
}

/** Fades its content away while a run from memory goes well. */
export function GuideFade({ style, ...viewProps }: ViewProps) {
  const isHidden = useIsGuideHidden();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1, { duration: isHidden ? FADE_OUT_MS : FADE_IN_MS }),
  }));
  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
