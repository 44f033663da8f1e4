import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { practiceActions } from '../../../store/practiceSlice';
import { DanceControls } from '../controls/DanceControls';
import { HEADER_HEIGHT, PracticeHeader } from '../controls/PracticeHeader';
import { StageBar } from '../controls/StageBar';
import { DistanceText, TEXT_SHADOW } from '../DistanceText';
import { useEngine, useIsDancing, usePracticeField } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { useCount } from '../video/useCount';
import { Countdown } from './Countdown';
import { FramingGuide } from './FramingGuide';
import { LapResult } from './LapResult';
import { useTickSound } from './useTickSound';

/** Keeps the stages in the corner, clear of her head. */
const LANDSCAPE_HEADER_WIDTH = 310;

function Count() {
  const { isLandscape } = useStageLayout();
  return (
    <View
      pointerEvents="none"
      className={`absolute top-0 ${isLandscape ? 'left-20' : 'inset-x-0'}`}
      aria-hidden
    >
      <DistanceText testID="count" size={96} style={TEXT_SHADOW}>
        {useCount()}
      </DistanceText>
    </View>
  );
}

/** Everything around the dancer during framing, the countdown and a run. A tap elsewhere switches the view. */
export function DanceOverlay() {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  const { insets, isLandscape, width } = useStageLayout();
  const headerWidth = isLandscape ? LANDSCAPE_HEADER_WIDTH : width;
  const phase = usePracticeField('phase');
  const tempo = usePracticeField('tempo');
  const seekCount = usePracticeField('seekCount');
  const isProView = usePracticeField('isProView');
  const lastLap = usePracticeField('drill')?.lastLap;
  const isDancing = useIsDancing();
  const playTick = useTickSound();

  return (
    <View className="absolute inset-0" style={insets}>
      <Pressable
        role="button"
        aria-label={isProView ? t('view.showPhantom') : t('view.showPro')}
        onPress={() => sendAction(practiceActions.toggleView())}
        className="absolute inset-0"
      />
      {!isDancing && (
        <View
          className={`absolute left-0 top-0 bg-badge ${isLandscape ? 'rounded-br-xl' : ''}`}
          style={{ width: insets.paddingLeft + headerWidth, height: insets.paddingTop + HEADER_HEIGHT }}
        />
      )}
      <View pointerEvents="box-none" className="flex-1">
        {phase === 'playing' && <Count />}
        <View pointerEvents="box-none" style={{ maxWidth: headerWidth }}>
          <PracticeHeader>{!isDancing && <StageBar />}</PracticeHeader>
        </View>
        <View pointerEvents="none" className="flex-1 items-center justify-center">
          {phase === 'framing' && <FramingGuide />}
          {phase === 'countdown' && (
            <Countdown key={`${seekCount}/${tempo}`} onTick={playTick} isNumberShown={!lastLap} />
          )}
          {isDancing && lastLap && <LapResult key={lastLap.number} {...lastLap} />}
        </View>
        <DanceControls />
      </View>
    </View>
  );
}
