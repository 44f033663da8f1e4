import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import { FILMSTRIP_FRAME_COUNT } from '@glowstep/core/contract/studioResponses';
import { listIntegers } from '@glowstep/core/scoring/statistics';

const HEIGHT = 56;

interface FilmstripProps {
  /** One image of `FILMSTRIP_FRAME_COUNT` frames, side by side. */
  uri: string | null;
  /** Of one frame. */
  aspectRatio: number;
  width: number;
}

/** Fills `width` with undistorted frames, each the nearest to its position in time. */
export const Filmstrip = memo(function Filmstrip({ uri, aspectRatio, width }: FilmstripProps) {
  const tileWidth = Math.round(HEIGHT * aspectRatio);
  const tileCount = uri ? Math.ceil(width / tileWidth) : 0;
  return (
    <View
      className="flex-row overflow-hidden rounded-lg bg-line"
      style={{ width, height: HEIGHT }}
      pointerEvents="none"
    >
      {listIntegers(0, tileCount - 1).map((tileIndex) => {
        const frameIndex = Math.floor(((tileIndex + 0.5) / tileCount) * FILMSTRIP_FRAME_COUNT);
        return (
          <View key={tileIndex} className="overflow-hidden" style={{ width: tileWidth }}>
            <Image
              source={uri}
              accessibilityLabel=""
              contentFit="fill"
              style={{
                width: tileWidth * FILMSTRIP_FRAME_COUNT,
                height: HEIGHT,
                marginLeft: -frameIndex * tileWidth,
              }}
            />
          </View>
        );
      })}
    </View>
  );
});
