import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Children of equal width, which wrap when they would get less than `minWidth` at the current text size. */
export function EvenRow({ minWidth = 120, children }: { minWidth?: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap gap-3">
      {Children.map(children, (child) => (
        <View className="shrink grow" style={{ flexBasis: minWidth * fontScale }}>
          {child}
        </View>
      ))}
    </View>
  );
}
