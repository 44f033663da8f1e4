import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette, type ColorName } from '../../theme/ThemeScope';

interface RingProps {
  size: number;
  /** 0–1. */
  progress: number;
  color: ColorName;
  children: ReactNode;
}

/** A progress ring around centred content. */
export function Ring({ size, progress, color, children }: RingProps) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute" aria-hidden>
        <Circle
          size={size}
          progress={progress}
          animated={!isMotionReduced}
          thickness={Math.round(size / 12)}
          borderWidth={0}
          color={palette[color]}
          unfilledColor={palette.line}
        />
      </View>
      {children}
    </View>
  );
}
