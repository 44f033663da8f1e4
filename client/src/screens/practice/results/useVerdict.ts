import { useTranslation } from 'react-i18next';
import type { RunSummary } from '@glowstep/core/practice/runSummary';
import { getNextLadderTempo } from '@glowstep/core/practice/tempos';
import { PASSING_SCORE } from '@glowstep/core/scoring/runScorer';
import { useFormatters } from '../../../locales/useFormatters';
import type { Tip } from '../../../tips/createTips';
import { useTips } from '../../../tips/useTips';
import { usePracticeField } from '../PracticeContext';

const NEAR_PASS_SCORE = PASSING_SCORE - 15;

export interface Verdict {
  headline: string;
  hint: string | null;
  tips: Tip[];
  spokenText: string;
  /** The ladder step that this run unlocked. */
  unlockedTempo: number | null;
}

/** Puts a run into words. `summary` is null for a practice run. */
export function useVerdict(summary: RunSummary | null): Verdict {
  const { t } = useTranslation('practice');
  const { formatTempo } = useFormatters();
  const { createTips, describeNoScore } = useTips();
  const mode = usePracticeField('mode');
  const tempo = usePracticeField('tempo');
  const runIndex = usePracticeField('runIndex');
  const hasGuideReturned = usePracticeField('hasGuideReturned');

  if (!summary || summary.score === null) {
    const reason = summary?.weakestChapter.result.reason;
    const { headline, hint } = reason
      ? describeNoScore(reason)
      : { headline: t('practiceRun.headline'), hint: t('practiceRun.hint') };
    return { headline, hint, tips: [], spokenText: [headline, hint].join('. '), unlockedTempo: null };
  }

  const { score, isPassed, weakestChapter } = summary;
  const unlockedTempo = mode === 'move' && isPassed ? getNextLadderTempo(tempo) : null;

  function getHeadline(): string {
    if (unlockedTempo) return t('verdict.unlocked', { tempo: formatTempo(unlockedTempo) });
    if (!isPassed) return score >= NEAR_PASS_SCORE ? t('verdict.near') : t('verdict.start');
    if (mode === 'memory') return hasGuideReturned ? t('verdict.nearlyByHeart') : t('verdict.byHeart');
    if (mode === 'whole') return t('verdict.whole');
    return mode === 'move' ? t('verdict.moved') : t('verdict.matched');
  }

  const tips = createTips(weakestChapter.result, { beatGrid: weakestChapter.segment, tempo, runIndex });
  const mainTip = tips.find(({ kind }) => kind === 'advice') ?? tips.at(0);
  return {
    headline: getHeadline(),
    hint: mode === 'move' && !isPassed ? t('verdict.goal', { score: PASSING_SCORE }) : null,
    tips,
    spokenText: t('verdict.spoken', { score, tip: mainTip?.headline ?? '' }),
    unlockedTempo,
  };
}
