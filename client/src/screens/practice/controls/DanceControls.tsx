import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LADDER_TEMPOS, STUDY_TEMPOS } from '@glowstep/core/practice/tempos';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import { practiceActions } from '../../../store/practiceSlice';
import { usePlayerKeys } from '../device/usePlayerKeys';
import { useEngine, useIsDancing, usePracticeField } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { LoopSteppers } from './LoopSteppers';
import { LoopButton, MirrorButton, PlayButton, RestartButton, RewindButton } from './PlayerButtons';
import { SpeedControl } from './SpeedControl';
import { TempoLadder } from './TempoLadder';
import { Timeline } from './Timeline';

function DrillControls() {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  const isDancing = useIsDancing();
  return (
    <>
      {!isDancing && <SpeedControl tempos={STUDY_TEMPOS} />}
      <View className="flex-row items-center gap-2">
        <PlayButton />
        <Button
          variant="secondary"
          label={t('drill.stop')}
          onPress={() => sendAction(practiceActions.stopDrill())}
          className="flex-1"
        />
      </View>
    </>
  );
}

function TempoControl() {
  const mode = usePracticeField('mode');
  const tempo = usePracticeField('tempo');
  if (mode !== 'move')
    return <SpeedControl tempos={mode === 'match' ? STUDY_TEMPOS : LADDER_TEMPOS} className="flex-1" />;
  return (
    <View className="flex-1 rounded-xl bg-badge pb-1 pt-2">
      <TempoLadder currentTempo={tempo} />
    </View>
  );
}

/** One row while she dances; a pause or a loop adds the timeline. */
function RunControls() {
  const { t } = useTranslation('practice');
  const isMatch = usePracticeField('mode') === 'match';
  const isPaused = usePracticeField('phase') === 'paused';
  const isDancing = useIsDancing();
  const hasLoop = usePracticeField('loop') !== null;
  const isPracticeRun = usePracticeField('runKind') === 'practice';
  return (
    <>
      {isPracticeRun && !hasLoop && (
        <View role="status" className="self-center rounded-full bg-badge px-3 py-1">
          <AppText variant="captionStrong">{t('practiceRun.badge')}</AppText>
        </View>
      )}
      {(isPaused || hasLoop) && (
        <View className="rounded-xl bg-badge px-2">
          {!isDancing && <LoopSteppers />}
          <Timeline />
          {isPaused && (
            <View className="flex-row justify-evenly pb-1">
              <MirrorButton />
              <RewindButton />
              {isMatch && <RestartButton />}
            </View>
          )}
        </View>
      )}
      <View className="flex-row items-center gap-1.5">
        <PlayButton />
        <TempoControl />
        {isMatch ? <LoopButton /> : <RestartButton variant="overlay" />}
      </View>
    </>
  );
}

/** The controls over the camera. In landscape they move to the side, clear of her feet. */
export function DanceControls() {
  const { isLandscape } = useStageLayout();
  const isDrilling = usePracticeField('drill') !== null;
  usePlayerKeys();
  return (
    <View
      pointerEvents="box-none"
      className={`w-full gap-2 px-3 pb-4 ${isLandscape ? 'max-w-[330px] self-end' : 'max-w-[480px] self-center'}`}
    >
      {isDrilling ? <DrillControls /> : <RunControls />}
    </View>
  );
}
