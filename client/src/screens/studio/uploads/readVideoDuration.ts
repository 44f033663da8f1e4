import { createVideoPlayer } from 'expo-video';

const LOAD_TIMEOUT_MS = 5000;

/** In milliseconds. Null when this device cannot tell, which leaves the check to the server. */
export function readVideoDuration(uri: string): Promise<number | null> {
  const player = createVideoPlayer(uri);
  return new Promise<number | null>((resolve) => {
    setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
    player.addListener('sourceLoad', ({ duration }) => resolve(duration * 1000));
    player.addListener('statusChange', ({ status }) => {
      if (status === 'error') resolve(null);
    });
  }).finally(() => player.release());
}
