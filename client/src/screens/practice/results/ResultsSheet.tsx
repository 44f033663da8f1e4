import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { summarizeRun } from '@glowstep/core/practice/runSummary';
import { PracticeHeader } from '../controls/PracticeHeader';
import { StageBar } from '../controls/StageBar';
import { TempoLadder } from '../controls/TempoLadder';
import { useSpeech } from '../device/useSpeech';
import { useSkiaViews } from '../phantom/useSkiaViews';
import { usePracticeField } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { GestureLegend, ResultsActions } from './ResultsActions';
import { RunDetails } from './RunDetails';
import { ScoreRing } from './ScoreRing';
import { useHandsFree } from './useHandsFree';
import { useNextSteps } from './useNextSteps';
import { useVerdict } from './useVerdict';
import { WorkoutStats } from './WorkoutStats';

export function ResultsSheet() {
  const { t } = useTranslation('practice');
  const { isLandscape, insets } = useStageLayout();
  const { data: skiaViews } = useSkiaViews();
  const mode = usePracticeField('mode');
  const tempo = usePracticeField('tempo');
  const isFirstRun = usePracticeField('workout').runCount === 1;
  const summary = summarizeRun(usePracticeField('clip'), usePracticeField('results'));
  const isPassed = summary?.isPassed ?? false;
  const verdict = useVerdict(summary);
  const nextSteps = useNextSteps();

  useHandsFree(nextSteps);
  // She cannot read the gestures' legend from across the room, so she hears it once.
  useSpeech(isFirstRun ? `${verdict.spokenText}. ${t('results.gestures')}` : verdict.spokenText);
  useEffect(() => {
    if (isPassed) void notificationAsync(NotificationFeedbackType.Success);
  }, [isPassed]);

  const header = (
    <PracticeHeader>
      {mode === 'move' ? <TempoLadder currentTempo={verdict.unlockedTempo ?? tempo} /> : <StageBar />}
    </PracticeHeader>
  );
  const overview = (
    <>
      <ScoreRing summary={summary} verdict={verdict} nextSteps={nextSteps} />
      <WorkoutStats />
    </>
  );

  // In landscape the overview takes a column of its own, beside the sheet.
  return (
    <View
      role="region"
      aria-label={t('results.title')}
      className={`absolute inset-0 bg-page ${isLandscape ? 'flex-row' : 'flex-col'}`}
      style={{ paddingTop: insets.paddingTop, paddingLeft: insets.paddingLeft }}
    >
      {isLandscape ? (
        <View className="min-w-[300px] flex-1">
          {header}
          <ScrollView
            contentContainerClassName="w-full max-w-[480px] grow justify-center gap-3 self-center px-4 pb-4"
            tabIndex={0}
          >
            {overview}
          </ScrollView>
        </View>
      ) : (
        header
      )}
      <View
        className={`flex-1 bg-card ${isLandscape ? 'max-w-[520px] rounded-l-3xl' : 'w-full max-w-[640px] self-center rounded-t-3xl'}`}
        style={{ paddingBottom: insets.paddingBottom, paddingRight: insets.paddingRight }}
      >
        <ScrollView contentContainerClassName="grow gap-3 px-4 pb-1 pt-5" tabIndex={0}>
          {!isLandscape && overview}
          <View className={isLandscape ? 'grow justify-center' : 'grow'}>
            <RunDetails summary={summary} tips={verdict.tips} />
          </View>
          <GestureLegend />
        </ScrollView>
        <View className="px-4 pb-4 pt-2">
          <ResultsActions nextSteps={nextSteps} isPassed={isPassed} />
        </View>
      </View>
      {isPassed && skiaViews && <skiaViews.Celebration />}
    </View>
  );
}
