import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { STUDY_TEMPOS } from '@glowstep/core/practice/tempos';
import { Button } from '../../../components/buttons/Button';
import { RowGroup } from '../../../components/rows/RowGroup';
import { usePlayerKeys } from '../device/usePlayerKeys';
import { useChapterId, useLesson } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { ChapterList } from './ChapterList';
import { LoopSteppers } from './LoopSteppers';
import { LoopButton, MirrorButton, PlayButton, RepeatButton, RewindButton } from './PlayerButtons';
import { PracticeHeader } from './PracticeHeader';
import { SpeedControl } from './SpeedControl';
import { StageBar } from './StageBar';
import { Timeline } from './Timeline';

/** The controls of Watch: below the video in portrait, and beside it in landscape. */
export function WatchPanel() {
  const { t } = useTranslation('practice');
  const { routine, openChapter } = useLesson();
  const chapterId = useChapterId();
  const { isLandscape, isShort } = useStageLayout();
  usePlayerKeys();

  const controls = (
    <View className={`w-full max-w-[640px] self-center px-4 ${isShort ? 'gap-1.5 pb-3' : 'gap-4 pb-4 pt-1'}`}>
      <View>
        <LoopSteppers />
        <Timeline />
        <SpeedControl tempos={STUDY_TEMPOS} />
      </View>
      <View className="flex-row items-center justify-between px-2">
        <MirrorButton />
        <RewindButton />
        <PlayButton size={52} />
        <RepeatButton />
        <LoopButton />
      </View>
      <Button label={t('next.match')} onPress={() => openChapter(chapterId, 'match')} />
    </View>
  );
  if (!isLandscape) return controls;
  return (
    <View className="w-[44%] min-w-[310px] max-w-[400px]">
      <PracticeHeader>
        <StageBar />
      </PracticeHeader>
      <ScrollView contentContainerClassName="grow justify-end">
        {!isShort && (
          <View className="grow p-4">
            <RowGroup title={routine.title}>
              <ChapterList />
            </RowGroup>
          </View>
        )}
        {controls}
      </ScrollView>
    </View>
  );
}
