import type { VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { PoseTrack, Size } from '@glowstep/core/pose/types';
import { getDancerBounds, getVideoRect } from '@glowstep/core/practice/viewGeometry';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { usePreferences } from '../../../preferences/preferences';
import { HEADER_HEIGHT } from '../controls/PracticeHeader';
import { GuideFade } from '../GuideFade';
import { useEngine, useIsDancing, usePracticeField } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { PlayerView } from './PlayerView';
import { WatchBadges } from './WatchBadges';

function useInsetStyle(dancerSize: Size): ViewStyle {
  const { height: screenHeight, isLandscape, insets } = useStageLayout();
  const isBelowHeader = !useIsDancing() && !isLandscape;
  const height = Math.round(screenHeight * (isLandscape ? 0.38 : 0.16));
  return {
    position: 'absolute',
    top: insets.paddingTop + (isBelowHeader ? HEADER_HEIGHT : 0) + 12,
    right: insets.paddingRight + 16,
    width: Math.floor(height * clampValue(dancerSize.width / dancerSize.height, 9 / 16, 3 / 4)),
    height,
    borderRadius: 12,
  };
}

/** The pro: the main picture in Watch, and an inset or the full screen over the camera. */
export function ProVideo({ player, guide }: { player: VideoPlayer; guide: PoseTrack }) {
  const engine = useEngine();
  const { isMirrored } = usePreferences();
  const isWatching = usePracticeField('mode') === 'watch';
  const isProView = usePracticeField('isProView');
  const dancerBounds = useMemo(() => getDancerBounds(guide), [guide]);
  const insetStyle = useInsetStyle(dancerBounds);
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });

  // A passive effect runs after the view has attached itself to the player, and a layout effect's
  // cleanup runs before `useVideoPlayer` releases the player.
  useEffect(() => engine.connect(), [engine]);
  useLayoutEffect(() => engine.disconnect, [engine]);

  function getFrameStyle(): StyleProp<ViewStyle> {
    if (isWatching) return { flex: 1 };
    return isProView ? StyleSheet.absoluteFill : insetStyle;
  }

  const { x, y, width, height } = getVideoRect(guide, dancerBounds, viewSize);
  return (
    <GuideFade testID="pro-video" style={[{ overflow: 'hidden' }, getFrameStyle()]}>
      <View
        className="flex-1 bg-black"
        style={{ transform: [{ scaleX: isMirrored ? -1 : 1 }] }}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
        aria-hidden
      >
        <PlayerView
          player={player}
          style={{ position: 'absolute', left: x, top: y, width, height }}
          contentFit="contain"
          nativeControls={false}
        />
      </View>
      {isWatching && <WatchBadges />}
      {!isWatching && !isProView && <View className="absolute inset-0 rounded-xl border-2 border-white" />}
    </GuideFade>
  );
}
