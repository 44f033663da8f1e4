import { useKeepAwake } from 'expo-keep-awake';
import type { VideoPlayer } from 'expo-video';
import { useEffect } from 'react';
import { View } from 'react-native';
import type { PoseTrack } from '@glowstep/core/pose/types';
import { practiceActions } from '../../store/practiceSlice';
import { CameraLayer } from './camera/CameraLayer';
import { CameraOverlay } from './camera/CameraOverlay';
import { useCamera } from './camera/useCamera';
import { PracticeHeader } from './controls/PracticeHeader';
import { StageBar } from './controls/StageBar';
import { WatchPanel } from './controls/WatchPanel';
import { useIsForeground } from './device/useIsForeground';
import { useEngine, usePracticeField } from './PracticeContext';
import { useStageLayout } from './useStageLayout';
import { ProVideo } from './video/ProVideo';

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Lays out every mode around one `ProVideo`, which must keep its position in the tree: remounting rewinds it. */
export function PracticeStage({ player, guide }: { player: VideoPlayer; guide: PoseTrack }) {
  const { sendAction } = useEngine();
  const isWatching = usePracticeField('mode') === 'watch';
  const isCameraIdle = usePracticeField('isCameraIdle');
  const isForeground = useIsForeground();
  const camera = useCamera();
  const { isLandscape, insets } = useStageLayout();

  useEffect(() => {
    if (!isForeground) sendAction(practiceActions.interruptPlayback());
  }, [isForeground, sendAction]);

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`} style={isWatching && insets}>
      {isForeground && !isCameraIdle && <KeepAwake />}
      {camera.status === 'ready' && isForeground && !isCameraIdle && (
        <CameraLayer onFailure={camera.reportFailure} />
      )}
      {isWatching && !isLandscape && (
        <PracticeHeader>
          <StageBar />
        </PracticeHeader>
      )}
      <ProVideo player={player} guide={guide} />
      {isWatching ? <WatchPanel /> : <CameraOverlay camera={camera} />}
    </View>
  );
}
