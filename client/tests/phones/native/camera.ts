const FRAME_SIZE = { width: 48, height: 64 };

export const camera = { isRunning: false, onFrame: undefined, undisposedFrameCount: 0 };

const addListener = () => ({ remove: () => undefined });

function createSession() {
  return {
    configure: async () => [{ configure: async () => undefined, dispose: () => undefined }],
    start: async () => (camera.isRunning = true),
    stop: async () => (camera.isRunning = false),
    addOnErrorListener: addListener,
    addOnInterruptionStartedListener: addListener,
  };
}

export const fakeCameraFactory = {
  createCameraSession: async () => createSession(),
  createDeviceFactory: async () => ({ cameraDevices: [], addOnCameraDevicesChangedListener: addListener }),
  createFrameOutput: () => ({
    thread: { id: 'camera' },
    setOnFrameCallback: (onFrame) => (camera.onFrame = onFrame),
    setOnFrameDroppedCallback: () => undefined,
  }),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates: () => undefined,
    stopOrientationUpdates: () => undefined,
  }),
  createPreviewOutput: () => ({}),
};

/** Delivers a black frame in the platform's layout, if the camera is running. */
export function captureFrame() {
  if (!camera.isRunning || !camera.onFrame) return;
  const bytesPerRow = FRAME_SIZE.width * 4;
  const plane = { bytesPerRow, getPixelBuffer: () => new ArrayBuffer(bytesPerRow * FRAME_SIZE.height) };
  const layout =
    process.env.EXPO_OS === 'ios'
      ? {
          ...plane,
          getPlanes: () => [],
          pixelFormat: 'rgb-bgra-8-bit',
          isMirrored: false,
          timestamp: Date.now() / 1e3,
        }
      : {
          getPlanes: () => [plane],
          pixelFormat: 'rgb-rgba-8-bit',
          isMirrored: true,
          timestamp: Date.now() * 1e6,
        };
  camera.undisposedFrameCount++;
  camera.onFrame({
    ...FRAME_SIZE,
    ...layout,
    orientation: 'up',
    dispose: () => camera.undisposedFrameCount--,
  });
}
