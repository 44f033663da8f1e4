/** expo-video's browser player loads nothing without a view, so this uses a detached element. */
export function readVideoDuration(uri: string): Promise<number | null> {
  const video = document.createElement('video');
  return new Promise((resolve) => {
    video.onloadedmetadata = () => resolve(Number.isFinite(video.duration) ? video.duration * 1000 : null);
    video.onerror = () => resolve(null);
    video.preload = 'metadata';
    video.src = uri;
  });
}
