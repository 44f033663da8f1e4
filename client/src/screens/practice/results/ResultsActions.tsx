import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { usePracticeField } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import type { NextSteps } from './useNextSteps';

export function GestureLegend() {
  const { t } = useTranslation('practice');
  const isCameraOff = usePracticeField('framing') === 'unknown';
  return (
    <View role="status" className="flex-row items-center justify-center gap-2">
      <Icon name={isCameraOff ? 'videocam-off' : 'emoji-people'} size={20} color="quiet" />
      <AppText variant="caption" color="quiet" className="shrink">
        {isCameraOff ? t('results.cameraOff') : t('results.gestures')}
      </AppText>
    </View>
  );
}

/** After a pass the main button goes on; otherwise it retries. */
export function ResultsActions({ nextSteps, isPassed }: { nextSteps: NextSteps; isPassed: boolean }) {
  const { retry, nextChapter, done, onward } = nextSteps;
  const { isShort } = useStageLayout();
  const mainStep = isPassed ? onward : retry;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...mainStep} className={isShort ? 'max-w-full grow' : 'w-full'} />
      {[retry, nextChapter, done].map(
        (step) =>
          step &&
          step !== mainStep && (
            <Button key={step.label} {...step} variant="secondary" className="max-w-full grow" />
          ),
      )}
    </View>
  );
}
