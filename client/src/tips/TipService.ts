import type { RunResult } from '@glowstep/core/scoring/types';
import type { TipContext, TipMessage } from '@glowstep/core/tips/tipMessage';

export interface TipService {
  /** At most three untranslated tips, the first of them praise; none for a run without a score. */
  selectTips(result: RunResult, context: TipContext): TipMessage[];
}
