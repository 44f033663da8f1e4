import type { Size } from '@glowstep/core/pose/types';
import type { PoseCameraProps } from '../../../client/src/interfaces/PoseSource';
import { placeSkeleton } from './placeSkeleton';
import { DEFAULT_BEHAVIOR } from './replayBehavior';
import { createReplayLearner } from './replayLearner';
import { replayBehaviorSetting } from './replaySettings';

const SAMPLE_INTERVAL_MS = 40;

/**
 * Emits the learner's poses until the returned function is called. A late timer also emits the samples
 * that it missed, with their own capture times, so that a busy machine does not change a score.
 */
export function startReplay(
  frameSize: Size,
  { onSample, getPlayback }: Omit<PoseCameraProps, 'onFailure'>,
): () => void {
  const getSkeleton = createReplayLearner();
  let previous: { timeMs: number; positionMs: number } | null = null;

  const timer = setInterval(() => {
    const behavior = { ...DEFAULT_BEHAVIOR, ...replayBehaviorSetting.get() };
    const playback = getPlayback();
    const current = { timeMs: Date.now(), positionMs: playback.positionMs };
    const elapsedMs = current.timeMs - (previous ?? current).timeMs;
    // A seek or a loop is not an advance that she could have danced through.
    const advanceMs = Math.min(elapsedMs, Math.max(0, current.positionMs - (previous ?? current).positionMs));
    previous = current;
    if (behavior.isSilent) return;

    const sampleCount = Math.max(1, Math.round(elapsedMs / SAMPLE_INTERVAL_MS));
    for (let index = sampleCount - 1; index >= 0; index--) {
      const ageFraction = index / sampleCount;
      const capturedAtMs = current.timeMs - ageFraction * elapsedMs;
      const positionMs = current.positionMs - ageFraction * advanceMs;
      const skeleton = getSkeleton(behavior, { ...playback, positionMs }, capturedAtMs);
      onSample({ pose: placeSkeleton(skeleton, behavior.placement, frameSize), frameSize, capturedAtMs });
    }
  }, SAMPLE_INTERVAL_MS);
  return () => clearInterval(timer);
}
