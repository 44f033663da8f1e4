import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Routine } from '@glowstep/core/contract/routines';
import type { NextStep } from '@glowstep/core/progress/nextStage';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Cover } from '../../components/routines/Cover';
import { AppText } from '../../components/text/AppText';
import { useStartPractice } from '../routine/useStartPractice';

interface ContinueCardProps {
  /** `first` invites a learner who has not practised yet. */
  kind: 'continue' | 'first';
  routine: Routine;
  nextStep: NextStep | null;
}

export function ContinueCard({ kind, routine, nextStep }: ContinueCardProps) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useNavigation();
  const startPractice = useStartPractice(routine);

  function openNextStep() {
    // Routine Detail goes beneath practice, so that Done leads to the chapter list.
    navigation.navigate('RoutineDetail', { routineId: routine.id });
    startPractice(nextStep);
  }

  return (
    <Card className="max-w-[520px] flex-row gap-3.5 p-3">
      <Cover coverUrl={routine.coverUrl} className="w-[29%] rounded-xl" />
      <View className="flex-1">
        <AppText variant="caption" color="quiet">
          {t(`home.${kind}.caption`)}
        </AppText>
        <AppText variant="heading" numberOfLines={2}>
          {routine.title}
        </AppText>
        <AppText variant="caption" color="quiet">
          {nextStep
            ? t('home.nextStep', { number: nextStep.chapterNumber, mode: t(`common:mode.${nextStep.mode}`) })
            : t('routine.whole')}
        </AppText>
        <Button icon="play-arrow" label={t(`home.${kind}.action`)} onPress={openNextStep} className="mt-2" />
      </View>
    </Card>
  );
}
