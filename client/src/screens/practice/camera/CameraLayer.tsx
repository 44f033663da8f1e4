import { useState } from 'react';
import { View } from 'react-native';
import type { Size } from '@glowstep/core/pose/types';
import { getCameraViewSize } from '@glowstep/core/practice/viewGeometry';
import type { PoseCameraProps, PoseSample } from '../../../interfaces/PoseSource';
import { useAdapters } from '../../../provider/AdaptersContext';
import { PhantomLayer } from '../phantom/PhantomLayer';
import { useSkiaViews } from '../phantom/useSkiaViews';
import { useEngine } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { BodyOutline } from './BodyOutline';

/** The learner's own picture with the phantom over it. The camera is on exactly while this is mounted. */
export function CameraLayer({ onFailure }: Pick<PoseCameraProps, 'onFailure'>) {
  const { Camera } = useAdapters().poseSource;
  const { coach } = useEngine();
  const { data: skiaViews } = useSkiaViews();
  const windowSize = useStageLayout();
  const [layerSize, setLayerSize] = useState<Size>(windowSize);
  const [frameSize, setFrameSize] = useState<Size | null>(null);
  const viewSize = getCameraViewSize(frameSize ?? layerSize, layerSize);

  function handleSample(sample: PoseSample): void {
    const { width, height } = sample.frameSize;
    if (width !== frameSize?.width || height !== frameSize.height) setFrameSize(sample.frameSize);
    // A run must not start before its phantom can be drawn.
    if (skiaViews) coach.addSample(sample, getCameraViewSize(sample.frameSize, layerSize));
  }

  return (
    <View
      className="absolute inset-0 items-center"
      onLayout={({ nativeEvent }) => setLayerSize(nativeEvent.layout)}
      aria-hidden
    >
      <View testID="camera" className="overflow-hidden" style={viewSize}>
        <Camera onSample={handleSample} onFailure={onFailure} getPlayback={coach.getPlayback} />
        <View className="absolute inset-0 bg-black/40" />
        <BodyOutline />
        {skiaViews && <PhantomLayer Phantom={skiaViews.Phantom} {...viewSize} />}
      </View>
    </View>
  );
}
