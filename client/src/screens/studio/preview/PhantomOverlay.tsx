import { useEffect, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { createGuideFigure } from '@glowstep/core/phantom/guideFigure';
import { JOINT_NAMES } from '@glowstep/core/pose/joints';
import type { PoseTrack, Size } from '@glowstep/core/pose/types';
import { getVideoRect } from '@glowstep/core/practice/viewGeometry';
import { Button } from '../../../components/buttons/Button';
import { useStudioPoseTrack } from '../../../services/studio';
import { createFigure, type Figure } from '../../practice/phantom/figure';
import type { PhantomProps } from '../../practice/phantom/Phantom';
import { useSkiaViews } from '../../practice/phantom/useSkiaViews';
import type { Playback } from './playback';

const ALL_MATCHED = JOINT_NAMES.map(() => true);

interface TrackFigureProps extends Size {
  Phantom: ComponentType<PhantomProps>;
  playback: Playback;
  track: PoseTrack;
}

function TrackFigure({ Phantom, playback, track, width, height }: TrackFigureProps) {
  const figure = useSharedValue<Figure | null>(null);
  // A guide for the mirrored view keeps the track's own coordinates, which are those of the unflipped video.
  const getSkeleton = useMemo(() => createGuideFigure(track, true), [track]);

  useEffect(() => {
    const wholePicture = { x: 0, y: 0, width: track.width, height: track.height };
    const pictureRect = getVideoRect(track, wholePicture, { width, height });
    let frameRequest = requestAnimationFrame(function updateFigure() {
      frameRequest = requestAnimationFrame(updateFigure);
      const points = getSkeleton(playback.getPosition()).map(
        (joint) => joint && { x: joint.x / track.width, y: joint.y / track.height },
      );
      figure.set(createFigure(points, ALL_MATCHED, pictureRect));
    });
    return () => cancelAnimationFrame(frameRequest);
  }, [figure, getSkeleton, playback, track, width, height]);

  return (
    <View testID="preview-phantom" pointerEvents="none" className="absolute inset-0">
      <Phantom figure={figure} />
    </View>
  );
}

interface PhantomOverlayProps extends Size {
  playback: Playback;
  poseTrackUrl: string;
}

/** Draws the phantom on the dancer, over a video that is contained in a view of the given size. */
export function PhantomOverlay({ poseTrackUrl, ...figureProps }: PhantomOverlayProps) {
  const { t } = useTranslation('studio');
  const track = useStudioPoseTrack(poseTrackUrl);
  const skiaViews = useSkiaViews();
  if (track.data && skiaViews.data) {
    return <TrackFigure {...figureProps} track={track.data} Phantom={skiaViews.data.Phantom} />;
  }

  const failedQueries = [track, skiaViews].filter(({ isError }) => isError);
  if (failedQueries.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('preview.reloadPhantom')}
      onPress={() => failedQueries.forEach((query) => void query.refetch())}
      className="absolute bottom-3 self-center"
    />
  );
}
