import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { useFormatters } from '../../../locales/useFormatters';
import { practiceActions } from '../../../store/practiceSlice';
import { useEngine, usePracticeField } from '../PracticeContext';
import { LOOP_MARKERS } from './loopMarkers';

/** Shows the times of A and B, and moves each by a beat. Renders nothing without a loop. */
export function LoopSteppers() {
  const { t } = useTranslation('practice');
  const { formatNumber } = useFormatters();
  const { sendAction } = useEngine();
  const loop = usePracticeField('loop');
  if (!loop) return null;

  return (
    <View className="flex-row justify-between">
      {LOOP_MARKERS.map(({ marker, letter }) => (
        <View key={marker} className="max-w-[160px] flex-1 flex-row items-center">
          <IconButton
            icon="chevron-left"
            label={t('loop.stepBack', { letter })}
            onPress={() => sendAction(practiceActions.stepLoopMarker({ marker, direction: -1 }))}
          />
          <AppText
            variant="captionStrong"
            className="-mx-3 flex-1 text-center"
            maxFontSizeMultiplier={1.3}
            pointerEvents="none"
          >
            {t('loop.markerTime', { letter, seconds: formatNumber(Math.round(loop[marker] / 100) / 10) })}
          </AppText>
          <IconButton
            icon="chevron-right"
            label={t('loop.stepForward', { letter })}
            onPress={() => sendAction(practiceActions.stepLoopMarker({ marker, direction: 1 }))}
          />
        </View>
      ))}
    </View>
  );
}
