import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RunSummary } from '@glowstep/core/practice/runSummary';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { usePracticeField } from '../PracticeContext';
import { Ring } from '../Ring';
import { useStageLayout } from '../useStageLayout';
import type { NextSteps } from './useNextSteps';
import type { Verdict } from './useVerdict';

interface ScoreRingProps {
  summary: RunSummary | null;
  verdict: Verdict;
  nextSteps: NextSteps;
}

function Score({ score, ringSize }: { score: number; ringSize: number }) {
  const { t } = useTranslation('practice');
  const fontSize = Math.round(ringSize * (score < 100 ? 0.5 : 0.4));
  return (
    <View accessible role="img" aria-label={t('results.score', { score })}>
      <AppText testID="score" variant="display" style={{ fontSize, lineHeight: Math.round(fontSize * 1.2) }}>
        {score}
      </AppText>
    </View>
  );
}

/** The score and its headline. While a gesture is held, the ring fills to confirm it instead. */
export function ScoreRing({ summary, verdict, nextSteps }: ScoreRingProps) {
  const { height, isLandscape, isShort } = useStageLayout();
  const held = usePracticeField('gesture');
  const size = Math.round(clampValue(height * (isLandscape ? 0.38 : 0.23), 160, 300));
  const score = summary?.score ?? null;
  const isRetrying = held?.gesture === 'oneHand';
  const heldStep = isRetrying ? nextSteps.retry : nextSteps.onward;

  return (
    <View className="items-center gap-2">
      {held ? (
        <Ring key={held.gesture} size={size} progress={held.progress} color="ink">
          <View testID="gesture-ring">
            <Icon name={isRetrying ? 'replay' : 'arrow-forward'} size={size / 2} />
          </View>
        </Ring>
      ) : (
        <Ring size={size} progress={(score ?? 0) / 100} color={summary?.isPassed ? 'matched' : 'unmatched'}>
          {score === null ? (
            <Icon name={summary ? 'accessibility-new' : 'music-note'} size={size / 2} />
          ) : (
            <Score score={score} ringSize={size} />
          )}
        </Ring>
      )}
      <AppText
        variant={isShort ? 'heading' : 'title'}
        aria-level={2}
        aria-live="polite"
        className="text-center"
      >
        {held ? heldStep.label : verdict.headline}
      </AppText>
      {verdict.hint ? (
        <AppText color="quiet" className={`-mt-1 text-center ${held ? 'opacity-0' : 'opacity-100'}`}>
          {verdict.hint}
        </AppText>
      ) : null}
    </View>
  );
}
