import { MAX_TIP_COUNT } from '../contract/sessions';
import { getDrillTempo } from '../practice/tempos';
import { LIMBS } from '../scoring/limbs';
import { getCountSpan } from '../scoring/passages';
import type { RunResult } from '../scoring/types';
import type { TimeRange } from '../timing/types';
import { BODY_PARTS } from './fixedTips';
import { VARIANTS, type TipContext, type TipMessage } from './tipMessage';

/** Praise first, then what to change. A run without a score gets no tips: its reason is the advice. */
export function selectTips(result: RunResult, context: TipContext): TipMessage[] {
  if (result.score === null) return [];
  return [selectPraise(result, context), ...selectAdvice(result, context)].slice(0, MAX_TIP_COUNT);
}

function selectPraise({ strengths }: RunResult, { runIndex }: TipContext): TipMessage {
  const topics = strengths.length > 0 ? strengths : (['effort'] as const);
  // The wording advances once per round of topics, so that every pair comes up.
  const variant = pickCyclically(VARIANTS, Math.floor(runIndex / topics.length));
  return { kind: 'praise', headlineKey: `praise.${topics[runIndex % topics.length]}.${variant}` };
}

function selectAdvice(result: RunResult, context: TipContext): TipMessage[] {
  const { mismatch, faults, weakestPassage, worstJoint, isPassed } = result;
  if (mismatch) {
    return [
      { kind: 'advice', headlineKey: `reason.${mismatch}.headline`, hintKey: `reason.${mismatch}.hint` },
    ];
  }
  if (faults.length > 0) {
    return faults.map(({ limb, kind, range }, index) => ({
      kind: 'advice',
      headlineKey: `fault.${kind}.${pickCyclically(VARIANTS, context.runIndex + index)}`,
      limb,
      ...suggestLoop(range, context),
    }));
  }
  if (!weakestPassage) return [];

  const variant = pickCyclically(VARIANTS, context.runIndex);
  const limb = LIMBS.find((candidate) => worstJoint && candidate === BODY_PARTS[worstJoint]);
  const advice = { kind: 'advice', ...suggestLoop(weakestPassage, context) } as const;
  return limb && !isPassed
    ? [{ ...advice, headlineKey: `fault.drift.${variant}`, limb }]
    : [{ ...advice, headlineKey: `passage.${variant}` }];
}

function suggestLoop(
  range: TimeRange,
  { beatGrid, tempo }: TipContext,
): Pick<TipMessage, 'hintKey' | 'loop'> {
  const loop = { range, tempo: getDrillTempo(tempo), ...getCountSpan(range, beatGrid) };
  return { hintKey: 'loop', loop };
}

function pickCyclically<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}
