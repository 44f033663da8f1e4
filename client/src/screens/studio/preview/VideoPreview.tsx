import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { getAdjacentBeatTime } from '@glowstep/core/timing/beats';
import type { TimeRange } from '@glowstep/core/timing/types';
import { IconButton } from '../../../components/buttons/IconButton';
import { useScreenInsets } from '../../../components/layout/useScreenInsets';
import { AppText } from '../../../components/text/AppText';
import { formatDuration } from '../../../locales/formatDuration';
import { PreviewPicture, type PreviewPictureProps } from './PreviewPicture';
import { Scrubber } from './Scrubber';
import { getStepGrid } from './stepGrid';
import { usePlaybackValue } from './usePlayback';

/** `reserved` keeps the header, the controls, the timeline and the footer in view together with the picture. */
const PICTURE_HEIGHT = { reserved: 420, min: 160, max: 380 };

function usePictureHeight(): number {
  const { height } = useWindowDimensions();
  const { paddingTop, paddingBottom } = useScreenInsets();
  const { reserved, min, max } = PICTURE_HEIGHT;
  return Math.round(clampValue(height - paddingTop - paddingBottom - reserved, min, max));
}

function TransportControls({ playback, beatGrid }: Omit<PreviewPictureProps, 'media'>) {
  const { t } = useTranslation('studio');
  const { player, durationMs, seekTo, getPosition } = playback;
  const isPlaying = usePlaybackValue(playback, (state) => state.isPlaying);
  const positionText = usePlaybackValue(playback, ({ positionMs }) => formatDuration(positionMs));

  function stepBeat(direction: 1 | -1) {
    player.pause();
    seekTo(getAdjacentBeatTime(getStepGrid(beatGrid), getPosition(), direction));
  }

  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="captionStrong" className="flex-1 pl-2" maxFontSizeMultiplier={1.2}>
        {positionText}
      </AppText>
      <IconButton icon="skip-previous" label={t('preview.previousBeat')} onPress={() => stepBeat(-1)} />
      <IconButton
        variant="filled"
        icon={isPlaying ? 'pause' : 'play-arrow'}
        label={t(isPlaying ? 'preview.pause' : 'preview.play')}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <IconButton icon="skip-next" label={t('preview.nextBeat')} onPress={() => stepBeat(1)} />
      <AppText variant="caption" color="quiet" className="flex-1 pr-2 text-right" maxFontSizeMultiplier={1.2}>
        {formatDuration(durationMs)}
      </AppText>
    </View>
  );
}

export function VideoPreview({
  playback,
  media,
  beatGrid,
  markedRanges = [],
}: PreviewPictureProps & { markedRanges?: TimeRange[] }) {
  const pictureHeight = usePictureHeight();
  return (
    <View>
      <View style={{ height: pictureHeight }}>
        <PreviewPicture playback={playback} media={media} beatGrid={beatGrid} />
      </View>
      <Scrubber playback={playback} markedRanges={markedRanges} />
      <TransportControls playback={playback} beatGrid={beatGrid} />
    </View>
  );
}
