import { View } from 'react-native';
import { AppText } from '../text/AppText';

/** A fact in the shape of a chip; it cannot be pressed. */
export function Tag({ label }: { label: string }) {
  return (
    <View className="rounded-full bg-tint px-3 py-1">
      <AppText variant="captionStrong">{label}</AppText>
    </View>
  );
}
