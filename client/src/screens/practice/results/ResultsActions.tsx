import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { usePracticeField } from '../PracticeContext';
import type { NextSteps } from './useNextSteps';

export function GestureLegend() {
  const { t } = useTranslation('practice');
  const isCameraIdle = usePracticeField('isCameraIdle');
  return (
    <View role="status" className="flex-row items-center justify-center gap-2">
      <Icon name={isCameraIdle ? 'videocam-off' : 'emoji-people'} size={20} color="quiet" />
      <AppText variant="caption" color="quiet" className="shrink">
        {isCameraIdle ? t('results.cameraOff') : t('results.gestures')}
      </AppText>
    </View>
  );
}

/** After a pass the main button goes on; otherwise it retries. */
export function ResultsActions({ nextSteps, isPassed }: { nextSteps: NextSteps; isPassed: boolean }) {
  const { retry, nextChapter, done, onward } = nextSteps;
  const mainStep = isPassed ? onward : retry;
  return (
    <View className="gap-2">
      <Button {...mainStep} />
      <View className="flex-row gap-2">
        {[retry, nextChapter, done].map(
          (step) =>
            step &&
            step !== mainStep && (
              <Button
                key={step.label}
                {...step}
                variant="secondary"
                className={step === nextChapter ? 'shrink grow' : 'grow'}
              />
            ),
        )}
      </View>
    </View>
  );
}
