import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useCoverUri } from '../../services/media';
import { Icon } from '../icons/Icon';

/** A routine's cover, cropped to the size that `className` gives it. */
export function Cover({ coverUrl, className }: { coverUrl: string | null; className: string }) {
  const uri = useCoverUri(coverUrl);
  return (
    <View className={`items-center justify-center overflow-hidden bg-tint ${className}`} aria-hidden>
      <Icon name="music-note" size={32} />
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          contentPosition={{ top: '20%' }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
