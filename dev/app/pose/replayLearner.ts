import type { PoseTrack } from '@glowstep/core/pose/types';
import { mirrorSkeleton, type Skeleton } from '@glowstep/core/scoring/skeleton';
import type { GuidePlayback } from '../../../client/src/interfaces/PoseSource';
import type { Dance } from './copyGuide';
import { applyMisses, createDanceWithScore, LIMB_MISSES } from './misses';
import type { ReplayBehavior } from './replayBehavior';
import { getStanceSkeleton } from './stances';

/** Returns her skeleton, in torso lengths, at the real time `timeMs`. Call it in time order. */
export type ReplayLearner = (behavior: ReplayBehavior, playback: GuidePlayback, timeMs: number) => Skeleton;

const HANDS_DOWN_MS = 2000;
const HANDS_UP_MS = 3000;

export function createReplayLearner(): ReplayLearner {
  let cached: { score: number; track: PoseTrack; isMirrored: boolean; dance: Dance } | null = null;
  let gestureCycleStartMs: number | null = null;

  function getDance({ score }: ReplayBehavior, { track, isMirrored }: GuidePlayback): Dance {
    if (cached?.score !== score || cached.track !== track || cached.isMirrored !== isMirrored) {
      cached = { score, track, isMirrored, dance: createDanceWithScore(score, track, isMirrored) };
    }
    return cached.dance;
  }

  function getRunSkeleton(
    { duringRuns, poorRange }: ReplayBehavior,
    dance: Dance,
    positionMs: number,
  ): Skeleton {
    if (duringRuns === 'otherSide') return mirrorSkeleton(dance(positionMs));
    if (duringRuns !== 'dance') return getStanceSkeleton(duringRuns);
    const isInPoorRange = poorRange && positionMs >= poorRange.startMs && positionMs < poorRange.endMs;
    return applyMisses(dance(positionMs), isInPoorRange ? LIMB_MISSES : []);
  }

  return (behavior, playback, timeMs) => {
    // Fitting a dance to a score takes a moment, so it is done before the run that needs it.
    const dance = getDance(behavior, playback);
    const { betweenRuns } = behavior;
    if (!playback.isRunActive && (betweenRuns === 'oneHand' || betweenRuns === 'bothHands')) {
      gestureCycleStartMs ??= timeMs;
      const areHandsDown = (timeMs - gestureCycleStartMs) % (HANDS_DOWN_MS + HANDS_UP_MS) < HANDS_DOWN_MS;
      return getStanceSkeleton(areHandsDown ? 'stand' : betweenRuns);
    }

    gestureCycleStartMs = null;
    if (playback.isRunActive) return getRunSkeleton(behavior, dance, playback.positionMs);
    return betweenRuns === 'finalPose' ? dance(Infinity) : getStanceSkeleton('stand');
  };
}
