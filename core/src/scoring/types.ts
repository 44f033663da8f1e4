import type { JointName } from '../pose/joints';
import type { TimeRange } from '../timing/types';
import type { Limb } from './limbs';

/** A way in which the run as a whole is not the guide's dance. It withholds a pass, never a lower score. */
export type Mismatch =
  | 'otherSide'
  | 'behindBeat'
  | 'aheadOfBeat'
  | 'stopped'
  | 'otherDance'
  | 'marking'
  | 'armsResting'
  | 'legsResting';

/** `noGuide`: the guide shows no dancer in the scored range. */
export type NoScoreReason = 'stepBack' | 'standingStill' | 'noGuide' | Mismatch;

export type FaultKind = 'late' | 'early' | 'small' | 'high' | 'low';

export interface Fault {
  /** The learner's own side. */
  limb: Limb;
  kind: FaultKind;
  /** The passage in which the limb missed most. */
  range: TimeRange;
}

export interface BeatScore extends TimeRange {
  /** Null where too little of the beat could be compared. */
  score: number | null;
}

export const STRENGTHS = [
  'timing',
  'footwork',
  'arms',
  'fullSize',
  'strongStart',
  'strongFinish',
  'posture',
] as const;

/** Something that was measured to have gone well. */
export type Strength = (typeof STRENGTHS)[number];

export interface RunResult {
  /** 0–100. Null exactly when `reason` is set, which includes a withheld pass. */
  score: number | null;
  isPassed: boolean;
  reason: NoScoreReason | null;
  /** Also set beside a score below the pass mark, which it then explains. */
  mismatch: Mismatch | null;
  /** Consecutive and covering the scored range; empty without a score. */
  beatScores: BeatScore[];
  /** Whole beats; null without a score, or when no passage needs work. */
  weakestPassage: TimeRange | null;
  /** At most one per limb, the limb that missed most first. */
  faults: Fault[];
  strengths: Strength[];
  /** The learner's own joint with the highest miss rate; null when nothing missed. */
  worstJoint: JointName | null;
}
