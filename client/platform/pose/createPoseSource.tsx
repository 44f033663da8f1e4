import { createModelSelector } from '@glowstep/core/pose/modelSelector';
import type { PoseSource } from '../../src/interfaces/PoseSource';
import { hasCameraPermission, requestCameraPermission } from './cameraPermission';
import { loadPhoneModel } from './phone/loadPhoneModel';
import { PhonePoseCamera } from './phone/PhonePoseCamera';

export function createPoseSource(): PoseSource {
  const modelSelector = createModelSelector(loadPhoneModel);
  return {
    preload: () => void modelSelector.loadModel(),
    Camera: (props) => <PhonePoseCamera {...props} modelSelector={modelSelector} />,
    requestPermission: requestCameraPermission,
    hasPermission: hasCameraPermission,
  };
}
