import { CameraView } from 'expo-camera';
import { createModelSelector } from '@glowstep/core/pose/modelSelector';
import type { PoseSource } from '../../src/interfaces/PoseSource';
import { BrowserPoseCamera } from './browser/BrowserPoseCamera';
import { startPoseWorker } from './browser/startPoseWorker';
import { hasCameraPermission, requestCameraPermission } from './cameraPermission';

const MAX_THREAD_COUNT = 4;

/** Half of the cores are left to the camera, the video and drawing. */
function getThreadCount(): number {
  return Math.min(MAX_THREAD_COUNT, Math.max(1, Math.floor(navigator.hardwareConcurrency / 2)));
}

/** expo-camera reports a busy or missing camera as a refusal. Those pass here, and fail as `camera` on mount. */
async function requestPermission(): Promise<boolean> {
  return (
    (await requestCameraPermission()) ||
    (await hasCameraPermission()) ||
    !(await CameraView.isAvailableAsync())
  );
}

export function createPoseSource(): PoseSource {
  const modelSelector = createModelSelector((variant) => startPoseWorker(variant, getThreadCount()));
  return {
    preload: () => void modelSelector.loadModel(),
    Camera: (props) => <BrowserPoseCamera {...props} modelSelector={modelSelector} />,
    requestPermission,
    hasPermission: hasCameraPermission,
  };
}
