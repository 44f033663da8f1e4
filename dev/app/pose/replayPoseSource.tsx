import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { PoseCameraProps, PoseSample, PoseSource } from '../../../client/src/interfaces/PoseSource';
import { getFigurePaths } from './figurePaths';
import { ReplayPicture } from './ReplayPicture';
import { startReplay } from './startReplay';

const PORTRAIT_FRAME_SIZE = { width: 480, height: 640 };
const LANDSCAPE_FRAME_SIZE = { width: 640, height: 480 };

function ReplayCamera(props: PoseCameraProps) {
  const { width, height } = useWindowDimensions();
  const frameSize = width > height ? LANDSCAPE_FRAME_SIZE : PORTRAIT_FRAME_SIZE;
  const figure = useSharedValue(getFigurePaths(null, frameSize));
  const getPlayback = useEffectEvent(props.getPlayback);
  const onSample = useEffectEvent((sample: PoseSample) => {
    figure.set(getFigurePaths(sample.pose, sample.frameSize));
    props.onSample(sample);
  });

  useEffect(() => startReplay(frameSize, { onSample, getPlayback }), [frameSize]);

  return <ReplayPicture frameSize={frameSize} figure={figure} />;
}

/** Replays the guide's own pose track as a learner who copies the screen. It needs no camera. */
export const replayPoseSource: PoseSource = {
  preload: () => undefined,
  Camera: ReplayCamera,
  requestPermission: async () => true,
  hasPermission: async () => true,
};
