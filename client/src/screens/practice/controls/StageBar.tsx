import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PRACTICE_MODES, STAGES } from '@glowstep/core/contract/enums';
import { getStage } from '@glowstep/core/progress/nextStage';
import { StepBar } from '../../../components/steps/StepBar';
import { AppText } from '../../../components/text/AppText';
import { useLesson, usePracticeField } from '../PracticeContext';

/** Watch, Match and Move; the two modes beyond them show their name instead. */
export function StageBar() {
  const { t } = useTranslation(['practice', 'common']);
  const { routine, progress, openChapter } = useLesson();
  const mode = usePracticeField('mode');
  const [{ chapterId, title }] = usePracticeField('clip').segments;

  if (mode === 'memory' || mode === 'whole') {
    return (
      <View className="items-center">
        <AppText variant="heading" aria-level={1} numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {t(`${mode}.title`)}
        </AppText>
        <AppText variant="caption" color="quiet" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {mode === 'whole' ? routine.title : title}
        </AppText>
      </View>
    );
  }

  const doneCount = STAGES.indexOf(getStage(progress, chapterId));
  return (
    <StepBar
      steps={PRACTICE_MODES.map((name, index) => ({
        label: t(`common:mode.${name}`),
        isDone: index < doneCount,
      }))}
      currentIndex={PRACTICE_MODES.indexOf(mode)}
      onSelect={(index) => openChapter(chapterId, PRACTICE_MODES[index])}
    />
  );
}
