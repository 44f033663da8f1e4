import type { Size } from '@glowstep/core/pose/types';

export interface CapturedFrame {
  image: ImageBitmap;
  frameSize: Size;
  /** On the `Date.now()` clock. */
  capturedAtMs: number;
}

const FRAME_TIMEOUT_MS = 15_000;
/** About two seconds of frames. */
const MAX_ATTEMPT_COUNT = 60;

/** Rejects when the camera is unplugged, loses its permission or stalls. */
function waitForFrame(video: HTMLVideoElement): Promise<VideoFrameCallbackMetadata> {
  return new Promise((resolve, reject) => {
    const rejectFrame = () => reject(new Error('The camera stopped delivering frames.'));
    if (video.ended) return rejectFrame();
    const timeout = setTimeout(rejectFrame, FRAME_TIMEOUT_MS);
    video.onended = rejectFrame;
    const requestFrame = () =>
      video.requestVideoFrameCallback((_, metadata) => {
        clearTimeout(timeout);
        resolve(metadata);
      });
    // expo-camera reports that it is ready before it attaches the stream.
    if (video.readyState < video.HAVE_CURRENT_DATA)
      video.addEventListener('loadeddata', requestFrame, { once: true });
    else requestFrame();
  });
}

/** Resolves to the next frame that the camera delivers, so a frame is never older than the call. */
export async function captureFrame(video: HTMLVideoElement): Promise<CapturedFrame> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const { captureTime, presentationTime } = await waitForFrame(video);
    const capturedAtMs = Date.now() - (performance.now() - (captureTime ?? presentationTime));
    // Chromium sometimes cannot copy a frame of a camera that has just started.
    const image = await createImageBitmap(video).catch(() => null);
    if (image) return { image, frameSize: { width: image.width, height: image.height }, capturedAtMs };
  }
  throw new Error(`createImageBitmap failed for ${MAX_ATTEMPT_COUNT} consecutive frames.`);
}
