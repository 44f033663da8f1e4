import { CameraView } from 'expo-camera';
import { createModelSelector } from '@glowstep/core/pose/modelSelector';
import type { PoseSource } from '../../src/interfaces/PoseSource';
import { BrowserPoseCamera } from './browser/BrowserPoseCamera';
import { startPoseWorker } from './browser/startPoseWorker';
import { getThreadCount } from './browser/threadCount';
import { hasCameraPermission, requestCameraPermission } from './cameraPermission';

/** expo-camera reports a busy or missing camera as a refusal. Those pass here, and fail as `camera` on mount. */
async function requestPermission(): Promise<boolean> {
  return (
    (await requestCameraPermission()) ||
    (await hasCameraPermission()) ||
    !(await CameraView.isAvailableAsync())
  );
}

export function createPoseSource(): PoseSource {
  const modelSelector = createModelSelector((variant) =>
    startPoseWorker(variant, getThreadCount(navigator.hardwareConcurrency)),
  );
  return {
    preload: () => void modelSelector.loadModel(),
    Camera: (props) => <BrowserPoseCamera {...props} modelSelector={modelSelector} />,
    requestPermission,
    hasPermission: hasCameraPermission,
  };
}
