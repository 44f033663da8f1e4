import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LADDER_TEMPOS } from '@glowstep/core/practice/tempos';
import { getStage } from '@glowstep/core/progress/nextStage';
import { Button } from '../../../components/buttons/Button';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { AppText } from '../../../components/text/AppText';
import { formatDuration } from '../../../locales/formatDuration';
import { practiceActions } from '../../../store/practiceSlice';
import { SpeedControl } from '../controls/SpeedControl';
import { StageBar } from '../controls/StageBar';
import { MessagePage } from '../MessagePage';
import { useEngine, useLesson, usePracticeField } from '../PracticeContext';

/** Shows what is ahead and takes the tempo, before the camera is turned on. */
export function WholeRoutineSetup() {
  const { t } = useTranslation(['practice', 'common']);
  const { sendAction } = useEngine();
  const { progress } = useLesson();
  const { segments, durationMs } = usePracticeField('clip');
  const tempo = usePracticeField('tempo');

  const footer = (
    <View className="w-full max-w-[480px] gap-3 self-center px-4 pb-4 pt-2">
      <SpeedControl tempos={LADDER_TEMPOS} />
      <Button
        icon="play-arrow"
        label={t('whole.start')}
        onPress={() => sendAction(practiceActions.togglePlayback())}
      />
    </View>
  );
  return (
    <MessagePage header={<StageBar />} footer={footer}>
      <View className="w-full max-w-[480px] grow justify-center gap-6 self-center px-4 pb-4">
        <View className="items-center gap-1">
          <AppText variant="display">{formatDuration(durationMs / tempo)}</AppText>
          <AppText color="quiet" className="text-center">
            {t('whole.message')}
          </AppText>
        </View>
        <RowGroup>
          {segments.map(({ chapterId, title }) => {
            const stage = getStage(progress, chapterId);
            return (
              <Row
                key={chapterId}
                label={title}
                detail={t(`common:stage.${stage}`)}
                icon={stage === 'moved' ? 'check-circle' : 'music-note'}
                iconColor={stage === 'moved' ? 'positive' : 'quiet'}
              />
            );
          })}
        </RowGroup>
      </View>
    </MessagePage>
  );
}
