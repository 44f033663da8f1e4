import type { Limb } from '../scoring/limbs';
import type { FaultKind, Mismatch, Strength } from '../scoring/types';
import type { BeatGrid, TimeRange } from '../timing/types';

export const VARIANTS = ['a', 'b', 'c'] as const;
type Variant = (typeof VARIANTS)[number];

export type BodyPart = Limb | 'head' | 'shoulders' | 'hips';

export interface TipContext {
  beatGrid: BeatGrid;
  tempo: number;
  /** A non-negative integer that grows by one per run; it varies the wording. */
  runIndex: number;
}

export interface LoopSuggestion {
  range: TimeRange;
  tempo: number;
  firstCount: number;
  lastCount: number;
}

/** A tip before translation. The keys belong to the `tips` namespace. */
export interface TipMessage {
  kind: 'praise' | 'advice';
  headlineKey:
    | `praise.${Strength | 'effort'}.${Variant}`
    | `fault.${FaultKind | 'drift'}.${Variant}`
    | `passage.${Variant}`
    | `reason.${Mismatch}.headline`
    | `fixed.${BodyPart}`;
  hintKey?: `reason.${Mismatch}.hint` | 'loop';
  limb?: Limb;
  loop?: LoopSuggestion;
}
