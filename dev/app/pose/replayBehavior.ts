import type { TimeRange } from '@glowstep/core/timing/types';

export type Placement =
  'inFrame' | 'upperBody' | 'feetCutOff' | 'tooFar' | 'screenLeft' | 'screenRight' | 'absent';

/** `oneHand` raises her left hand. */
export type Stance = 'stand' | 'oneHand' | 'bothHands';

/** What the replayed learner does. */
export interface ReplayBehavior {
  /** The score of a whole run, from 30 to 100. Below 65 it can be off by a point or two. */
  score: number;
  /** A passage, in video time, in which her arms and legs all miss. */
  poorRange: TimeRange | null;
  placement: Placement;
  /** `otherSide` dances with left and right exchanged. */
  duringRuns: 'dance' | 'lowLeftArm' | 'otherSide' | Stance;
  /** Between runs, a raised hand is lowered and raised in turn, so that it counts as a gesture each time. */
  betweenRuns: 'finalPose' | Stance;
  /** The source delivers no samples at all. */
  isSilent: boolean;
}

export const DEFAULT_BEHAVIOR: ReplayBehavior = {
  score: 100,
  poorRange: null,
  placement: 'inFrame',
  duringRuns: 'dance',
  betweenRuns: 'stand',
  isSilent: false,
};
