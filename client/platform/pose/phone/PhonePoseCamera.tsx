import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { TfliteModel } from 'react-native-fast-tflite';
import { Camera, CommonResolutions, useFrameOutput, type Frame } from 'react-native-vision-camera';
import type { ModelSelector } from '@glowstep/core/pose/modelSelector';
import type { PoseCameraProps } from '../../../src/interfaces/PoseSource';
import { createFrameProcessor, type FrameResult } from './createFrameProcessor';

interface PhonePoseCameraProps extends PoseCameraProps {
  modelSelector: ModelSelector<TfliteModel>;
}

/** 4:3, as Android's preview is, so that joints line up with it. On iOS this is also the preview's resolution. */
const FRAME_RESOLUTION = Platform.OS === 'ios' ? CommonResolutions.HD_4_3 : CommonResolutions.VGA_4_3;

/** Frames that arrive while the model runs are dropped by design; without a listener, iOS logs each one. */
function ignoreDroppedFrame(): void {}

/** Undefined until the model has loaded, and after a failure. */
function useFrameProcessor({ modelSelector, onSample, onFailure, getPlayback }: PhonePoseCameraProps) {
  const [processFrame, setProcessFrame] = useState<(frame: Frame) => void>();
  const emitSample = useEffectEvent(onSample);
  const emitFailure = useEffectEvent(onFailure);
  const isRunActive = useEffectEvent(() => getPlayback().isRunActive);

  useEffect(() => {
    let isTracking = true;

    function attachModel(model: TfliteModel): void {
      const processor = createFrameProcessor(model, Platform.OS, handleResult);
      if (isTracking) setProcessFrame(() => processor);
    }

    function handleModelFailure(cause: unknown): void {
      if (!isTracking) return;
      isTracking = false;
      setProcessFrame(undefined);
      modelSelector.discardModel();
      emitFailure('model', cause);
    }

    function handleResult(result: FrameResult): void {
      if (!isTracking) return;
      if ('error' in result) return handleModelFailure(result.error);
      emitSample(result.sample);
      const liteModel = result.sample.pose && modelSelector.recordFrame(result.processingMs, isRunActive());
      if (liteModel) attachModel(liteModel);
    }

    modelSelector.loadModel().then(attachModel, handleModelFailure);
    return () => {
      isTracking = false;
    };
  }, [modelSelector]);

  return processFrame;
}

export function PhonePoseCamera(props: PhonePoseCameraProps) {
  const frameOutput = useFrameOutput({
    pixelFormat: 'rgb',
    targetResolution: FRAME_RESOLUTION,
    enablePhysicalBufferRotation: true,
    onFrame: useFrameProcessor(props),
    onFrameDropped: ignoreDroppedFrame,
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="front"
      isActive
      outputs={[frameOutput]}
      constraints={[{ fps: 30 }, { resolutionBias: frameOutput }]}
      orientationSource="interface"
      mirrorMode="on"
      resizeMode="cover"
      implementationMode="compatible"
      onError={(error) => props.onFailure('camera', error)}
    />
  );
}
