import { LADDER_TEMPOS } from '@glowstep/core/practice/tempos';
import { StepBar } from '../../../components/steps/StepBar';
import { useFormatters } from '../../../locales/useFormatters';
import { practiceActions } from '../../../store/practiceSlice';
import { useChapterId, useEngine, useLesson } from '../PracticeContext';

/** The steps of Move. Passed steps carry a tick, and any step can be chosen. */
export function TempoLadder({ currentTempo }: { currentTempo: number }) {
  const { formatTempo } = useFormatters();
  const { sendAction } = useEngine();
  const highestTempo = useLesson().progress.get(useChapterId())?.highestTempo ?? 0;
  return (
    <StepBar
      steps={LADDER_TEMPOS.map((tempo) => ({ label: formatTempo(tempo), isDone: tempo <= highestTempo }))}
      currentIndex={LADDER_TEMPOS.indexOf(currentTempo)}
      onSelect={(index) => sendAction(practiceActions.setTempo(LADDER_TEMPOS[index]))}
    />
  );
}
