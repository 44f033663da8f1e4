import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Its `Column` children are stacked on a phone, and side by side in a wide window. */
export function Columns({ children }: { children: ReactNode }) {
  return <View className="gap-6 md:flex-row md:items-start">{children}</View>;
}

export function Column({ isWider, children }: { isWider?: boolean; children: ReactNode }) {
  return <View className={`gap-6 md:basis-0 ${isWider ? 'md:grow-[8]' : 'md:grow-[5]'}`}>{children}</View>;
}
