import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Size } from '@glowstep/core/pose/types';
import { getCount } from '@glowstep/core/timing/beats';
import type { BeatGrid } from '@glowstep/core/timing/types';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { useAdapters } from '../../../provider/AdaptersContext';
import { ThemeScope } from '../../../theme/ThemeScope';
import { PlayerView } from '../../practice/video/PlayerView';
import { PhantomOverlay } from './PhantomOverlay';
import type { Playback } from './playback';
import { usePlaybackValue, type PreviewMedia } from './usePlayback';

function CountLabel({ playback, beatGrid }: { playback: Playback; beatGrid: BeatGrid }) {
  const count = usePlaybackValue(playback, ({ positionMs }) => getCount(beatGrid, positionMs));
  return (
    <View
      className={`absolute right-2 top-2 h-11 w-11 items-center justify-center rounded-full ${count === 1 ? 'bg-action' : 'bg-badge'}`}
      aria-hidden
    >
      <AppText testID="preview-count" variant="label" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

export interface PreviewPictureProps {
  playback: Playback;
  media: PreviewMedia;
  beatGrid: BeatGrid | null;
}

/** The whole, unmirrored picture with the phantom and the count. Fills its parent. */
export function PreviewPicture({ playback, media, beatGrid }: PreviewPictureProps) {
  const { t } = useTranslation(['studio', 'common']);
  const { apiOrigin } = useAdapters();
  const isFocused = useIsFocused();
  const hasFailed = usePlaybackValue(playback, (state) => state.hasFailed);
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 });
  const [isPhantomShown, setIsPhantomShown] = useState(true);
  const { videoUrl, poseTrackUrl } = media;

  return (
    <ThemeScope scheme="dark">
      <View
        className="flex-1 overflow-hidden rounded-xl bg-black"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <View className="absolute" aria-hidden>
          <PlayerView
            player={playback.player}
            style={{ width, height }}
            contentFit="contain"
            nativeControls={false}
          />
        </View>
        {poseTrackUrl && isPhantomShown && isFocused ? (
          <PhantomOverlay playback={playback} poseTrackUrl={poseTrackUrl} width={width} height={height} />
        ) : null}
        {poseTrackUrl ? (
          <View className="absolute left-2 top-2">
            <IconButton
              variant="overlay"
              icon="accessibility-new"
              label={t('preview.phantom')}
              isOn={isPhantomShown}
              onPress={() => setIsPhantomShown(!isPhantomShown)}
            />
          </View>
        ) : null}
        {beatGrid && <CountLabel playback={playback} beatGrid={beatGrid} />}
        {hasFailed && (
          <View className="absolute inset-0 items-center justify-center gap-3 bg-black p-4">
            <AppText variant="label" role="alert" className="text-center">
              {t('preview.failed')}
            </AppText>
            <Button
              variant="secondary"
              label={t('common:actions.retry')}
              onPress={() => playback.player.replaceAsync(apiOrigin + videoUrl)}
            />
          </View>
        )}
      </View>
    </ThemeScope>
  );
}
