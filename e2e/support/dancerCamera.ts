import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

interface DancerCameraOptions {
  /** With mirror off, copying the screen means using the pro's other arm. */
  isFlipped?: boolean;
  /** She dances this video, at the pro's speed. By default she dances what the pro does. */
  videoPath?: string;
}

declare const cameraTracks: MediaStreamTrack[];

/** Replaces the camera with a picture of a dancer in step with the pro's video. Call it before `page.goto`. */
export async function installDancerCamera(
  page: Page,
  { isFlipped = false, videoPath }: DancerCameraOptions = {},
) {
  await page.context().grantPermissions(['camera']);
  await page.addInitScript(
    ({ scaleX, videoBase64 }) => {
      Object.assign(window, { cameraTracks: [] });
      MediaDevices.prototype.getUserMedia = async () => {
        const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
        const context = canvas.getContext('2d', { alpha: false }) as CanvasRenderingContext2D;
        context.setTransform(scaleX, 0, 0, 1, canvas.width / 2, 0);
        const stream = canvas.captureStream();
        const [track] = stream.getTracks();
        cameraTracks.push(track);

        const ownVideo = videoBase64
          ? Object.assign(document.createElement('video'), { muted: true, preload: 'auto' })
          : null;
        if (ownVideo) {
          const bytes = Uint8Array.from(atob(videoBase64), (character) => character.charCodeAt(0));
          ownVideo.src = URL.createObjectURL(new Blob([bytes]));
        }

        const timer = setInterval(() => {
          if (track.readyState === 'ended') {
            cameraTracks.splice(cameraTracks.indexOf(track), 1);
            return clearInterval(timer);
          }
          const proVideo = document.querySelector<HTMLVideoElement>('[data-testid=pro-video] video');
          if (!proVideo) return;
          if (ownVideo?.paused && !proVideo.paused) {
            ownVideo.playbackRate = proVideo.playbackRate;
            void ownVideo.play();
          }
          context.fillRect(-240, 0, 480, 640);
          context.drawImage(ownVideo ?? proVideo, -171, 0, 342, 608);
        }, 1000 / 30);
        return stream;
      };
    },
    { scaleX: isFlipped ? -1 : 1, videoBase64: videoPath ? readFileSync(videoPath, 'base64') : '' },
  );
}

export function countOpenCameras(page: Page): Promise<number> {
  return page.evaluate(() => cameraTracks.filter(({ readyState }) => readyState === 'live').length);
}
