import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds a Skia canvas over its parent, and lets touches through. */
export function CanvasHost({ children }: { children: ReactNode }) {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
