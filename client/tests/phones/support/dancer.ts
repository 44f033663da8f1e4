import { setTimeout } from 'node:timers/promises';
import { act } from '@testing-library/react-native';
import guide from '../../../../dev/samples/output/neon-hearts/chapter-1.json';
import { captureFrame } from '../native/camera';
import { videoPlayers } from '../native/players';
import { detection } from '../native/poseModel';

const FRAME_INTERVAL_MS = 100;
const MAX_FRAME_COUNT = 1000;
/** Leaves room above her head and below her feet. */
const DANCER_SCALE = 0.85;

function getGuidePoints(timeSec) {
  const { pts } = guide.frames[Math.round(timeSec * guide.fps)] ?? guide.frames.at(-1);
  return pts.map(([x, y]) => ({
    x: ((x - 0.5) * DANCER_SCALE * guide.width) / guide.height,
    y: (y - 0.55) * DANCER_SCALE,
  }));
}

/** Copies the first sample chapter in front of the camera. The clock is simulated, so a slow run drops no frame. */
export async function danceUntil(isDone) {
  const [player] = videoPlayers;
  const startMs = Date.now();
  const clock = jest.spyOn(Date, 'now');
  for (let frameIndex = 0; !isDone(); frameIndex++) {
    if (frameIndex > MAX_FRAME_COUNT)
      throw new Error(`isDone is still false after ${MAX_FRAME_COUNT} frames.`);
    clock.mockReturnValue(startMs + frameIndex * FRAME_INTERVAL_MS);
    await act(async () => {
      player.advance(FRAME_INTERVAL_MS);
      detection.points = getGuidePoints(player.currentTime);
      captureFrame();
      await setTimeout(10);
    });
  }
  clock.mockRestore();
}
