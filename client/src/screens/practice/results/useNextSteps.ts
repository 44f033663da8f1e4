import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getNextLadderTempo } from '@glowstep/core/practice/tempos';
import { getStage, NEXT_MODE } from '@glowstep/core/progress/nextStage';
import { useFormatters } from '../../../locales/useFormatters';
import { practiceActions } from '../../../store/practiceSlice';
import { getNextChapterId } from '../nextChapter';
import { useChapterId, useEngine, useLesson, usePracticeField } from '../PracticeContext';

interface NextStep {
  label: string;
  onPress: () => void;
}

export interface NextSteps {
  retry: NextStep;
  nextChapter: NextStep | null;
  done: NextStep;
  /** Going on: from Match to Move, then up the ladder, then `nextChapter`, and last `done`. */
  onward: NextStep;
}

/** Where the Results sheet's buttons and gestures lead. */
export function useNextSteps(): NextSteps {
  const { t } = useTranslation(['practice', 'common']);
  const { formatTempo } = useFormatters();
  const navigation = useNavigation();
  const { sendAction } = useEngine();
  const { routine, progress, openChapter } = useLesson();
  const chapterId = useChapterId();
  const mode = usePracticeField('mode');
  const nextTempo = getNextLadderTempo(usePracticeField('tempo'));
  const nextChapterId = mode === 'whole' ? undefined : getNextChapterId(routine, chapterId);

  const retry = { label: t('common:actions.retry'), onPress: () => sendAction(practiceActions.restartRun()) };
  const done = { label: t('common:actions.done'), onPress: () => navigation.goBack() };
  const nextChapter = nextChapterId
    ? {
        label: t('next.chapter'),
        onPress: () => openChapter(nextChapterId, NEXT_MODE[getStage(progress, nextChapterId)]),
      }
    : null;

  function getOnwardStep(): NextStep {
    if (mode === 'match') return { label: t('next.move'), onPress: () => openChapter(chapterId, 'move') };
    if (nextTempo === null) return nextChapter ?? done;
    return {
      label: t('next.tempo', { tempo: formatTempo(nextTempo) }),
      onPress: () => sendAction(practiceActions.setTempo(nextTempo)),
    };
  }

  return { retry, nextChapter, done, onward: getOnwardStep() };
}
