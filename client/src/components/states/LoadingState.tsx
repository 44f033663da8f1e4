import { View } from 'react-native';
import { DelayedSpinner } from './DelayedSpinner';

/** Skeleton blocks that hold the screen's shape until its data arrives. */
export function LoadingState() {
  return (
    <View className="grow gap-3 p-4" aria-busy>
      <View className="h-36 items-center justify-center rounded-xl bg-card">
        <DelayedSpinner size="large" />
      </View>
      <View className="h-5 w-1/2 rounded-full bg-line" />
      <View className="h-16 rounded-xl bg-card" />
      <View className="h-16 rounded-xl bg-card opacity-60" />
    </View>
  );
}
