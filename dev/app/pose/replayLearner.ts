import type { PoseTrack } from '@glowstep/core/pose/types';
import { mirrorSkeleton, type Skeleton } from '@glowstep/core/scoring/skeleton';
import type { GuidePlayback } from '../../../client/src/interfaces/PoseSource';
import { copyGuide, type Dance } from './copyGuide';
import { applyMisses, getMissesForScore, LEFT_ARM_MISSES, LIMB_MISSES } from './misses';
import type { ReplayBehavior } from './replayBehavior';
import { getStanceSkeleton } from './stances';

/** Returns her skeleton, in torso lengths, at the real time `timeMs`. Call it in time order. */
type ReplayLearner = (behavior: ReplayBehavior, playback: GuidePlayback, timeMs: number) => Skeleton;

const HANDS_DOWN_MS = 2000;
const HANDS_UP_MS = 3000;

function getRunSkeleton(
  { duringRuns, poorRange, score }: ReplayBehavior,
  { track, positionMs }: GuidePlayback,
  dance: Dance,
): Skeleton {
  const skeleton = dance(positionMs);
  if (duringRuns === 'otherSide') return mirrorSkeleton(skeleton);
  if (duringRuns === 'lowLeftArm') return applyMisses(skeleton, LEFT_ARM_MISSES);
  if (duringRuns !== 'dance') return getStanceSkeleton(duringRuns);
  if (poorRange && positionMs >= poorRange.startMs && positionMs < poorRange.endMs) {
    return applyMisses(skeleton, LIMB_MISSES);
  }
  const durationMs = (track.frames.length * 1000) / track.fps;
  return applyMisses(skeleton, getMissesForScore(score, positionMs / durationMs));
}

export function createReplayLearner(): ReplayLearner {
  let cached: { track: PoseTrack; isMirrored: boolean; dance: Dance } | null = null;
  let gestureCycleStartMs: number | null = null;

  function getDance({ track, isMirrored }: GuidePlayback): Dance {
    if (cached?.track !== track || cached.isMirrored !== isMirrored) {
      cached = { track, isMirrored, dance: copyGuide(track, isMirrored) };
    }
    return cached.dance;
  }

  return (behavior, playback, timeMs) => {
    const { betweenRuns } = behavior;
    if (!playback.isRunActive && (betweenRuns === 'oneHand' || betweenRuns === 'bothHands')) {
      gestureCycleStartMs ??= timeMs;
      const areHandsDown = (timeMs - gestureCycleStartMs) % (HANDS_DOWN_MS + HANDS_UP_MS) < HANDS_DOWN_MS;
      return getStanceSkeleton(areHandsDown ? 'stand' : betweenRuns);
    }

    gestureCycleStartMs = null;
    if (playback.isRunActive) return getRunSkeleton(behavior, playback, getDance(playback));
    return betweenRuns === 'finalPose' ? getDance(playback)(Infinity) : getStanceSkeleton('stand');
  };
}
