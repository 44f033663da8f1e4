import { CameraView } from 'expo-camera';
import { createRoot } from 'react-dom/client';

/**
 * Shows the front camera in `parent` until `signal` aborts, and resolves to its video element.
 * expo-camera never stops a stream that arrives after it was unmounted, so it gets a React root of its
 * own, which outlives `parent` until the camera has opened or failed.
 */
export async function openCamera(parent: HTMLElement, signal: AbortSignal): Promise<HTMLVideoElement> {
  const container = parent.appendChild(document.createElement('div'));
  container.style.display = 'contents';
  const root = createRoot(container);
  const opened = new Promise<void>((resolve, reject) => {
    root.render(<CameraView facing="front" onCameraReady={resolve} onMountError={reject} />);
  });
  signal.addEventListener('abort', async () => {
    container.remove();
    await Promise.allSettled([opened]);
    root.unmount();
  });

  await opened;
  const video = container.querySelector('video');
  if (!video) throw new Error('expo-camera rendered no video element.');
  // expo-camera mirrors only a camera that reports facing the user.
  video.style.transform = 'scaleX(-1)';
  return video;
}
