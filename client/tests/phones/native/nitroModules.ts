// Replaces react-native-nitro-modules, so that the JavaScript halves of VisionCamera and fast-tflite run unchanged.
import { fakeCameraFactory } from './camera';
import { fakeTfliteModule } from './poseModel';

const HYBRID_OBJECTS = {
  AssetLoader: { loadAsset: async () => new ArrayBuffer(0) },
  CameraFactory: fakeCameraFactory,
  TfliteModule: fakeTfliteModule,
  WorkletQueueFactory: { wrapThreadInQueue: () => ({}) },
};

export const NitroModules = { createHybridObject: (name) => HYBRID_OBJECTS[name] };
export const getHostComponent = (name) => name;
export const callback = (f) => ({ f });
