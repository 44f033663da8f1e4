import type { NoScoreReason, RunResult } from '@glowstep/core/scoring/types';
import { selectFixedTips } from '@glowstep/core/tips/fixedTips';
import type { LoopSuggestion, TipContext, TipMessage } from '@glowstep/core/tips/tipMessage';
import type { TFunction } from 'i18next';
import { formatDuration } from '../locales/formatDuration';
import { onDeviceTipService } from './onDeviceTipService';
import type { TipService } from './TipService';

interface TipText {
  headline: string;
  hint: string | null;
  /** `headline` and `hint` as one text of at most 120 characters, to store or to speak. */
  text: string;
}

export interface Tip extends TipText {
  kind: TipMessage['kind'];
  /** The loop that `hint` suggests. */
  loop: LoopSuggestion | null;
}

/** The translated tips for a run. The fixed tips take over when `service` fails. */
export function createTips(
  result: RunResult,
  context: TipContext,
  t: TFunction<'tips'>,
  service: TipService = onDeviceTipService,
): Tip[] {
  try {
    return service.selectTips(result, context).map((message) => translateTip(message, t));
  } catch {
    return selectFixedTips(result).map((message) => translateTip(message, t));
  }
}

/** Says why a run has no score, and what to try. */
export function describeNoScore(reason: NoScoreReason, t: TFunction<'tips'>): TipText {
  return joinText(t(`reason.${reason}.headline`), t(`reason.${reason}.hint`));
}

function translateTip({ kind, headlineKey, hintKey, limb, loop }: TipMessage, t: TFunction<'tips'>): Tip {
  const headline = t(headlineKey, { limb: limb && t(`limb.${limb}`) });
  const hint = hintKey
    ? t(hintKey, { replace: loop && { ...loop, time: formatDuration(loop.range.startMs) } })
    : null;
  return { kind, loop: loop ?? null, ...joinText(headline, hint) };
}

function joinText(headline: string, hint: string | null): TipText {
  return { headline, hint, text: hint ? `${headline}. ${hint}` : headline };
}
