import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { FramingHint } from '@glowstep/core/coaching/framingHint';
import { Icon, type IconName } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { usePalette } from '../../../theme/ThemeScope';
import { useSpeech } from '../device/useSpeech';
import { DistanceText, TEXT_SHADOW } from '../DistanceText';
import { usePracticeField } from '../PracticeContext';
import { useStageLayout } from '../useStageLayout';
import { useHasElapsed } from './useHasElapsed';

const PLACEMENT_ADVICE_DELAY_MS = 15_000;

/** The picture is a mirror, so her left is the screen's left. */
const HINT_ICONS: Partial<Record<FramingHint, IconName>> = {
  moveLeft: 'arrow-back',
  moveRight: 'arrow-forward',
};

function Caption({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="mx-3 mb-2 max-w-[456px] flex-row items-center gap-2.5 rounded-xl bg-badge px-3.5 py-2">
      <Icon name={icon} size={20} />
      <AppText variant="captionStrong" className="shrink" maxFontSizeMultiplier={1.4}>
        {text}
      </AppText>
    </View>
  );
}

function PlacementAdvice() {
  const { t } = useTranslation('practice');
  useSpeech(t('framing.placement'));
  return <Caption icon="stay-current-portrait" text={t('framing.placement')} />;
}

function Hint({ hint }: { hint: FramingHint }) {
  const { t } = useTranslation('practice');
  const { isLandscape } = useStageLayout();
  const needsPlacementAdvice = useHasElapsed(PLACEMENT_ADVICE_DELAY_MS);
  const icon = HINT_ICONS[hint];
  return (
    <>
      <View
        role="status"
        aria-live="polite"
        className={`flex-1 items-center justify-center self-stretch ${isLandscape ? 'flex-row' : 'flex-col'}`}
      >
        {icon && <Icon name={icon} size={96} />}
        <DistanceText style={TEXT_SHADOW}>{t(`framing.${hint}`)}</DistanceText>
      </View>
      {needsPlacementAdvice ? (
        <PlacementAdvice />
      ) : (
        <Caption icon="accessibility-new" text={t('framing.goal')} />
      )}
    </>
  );
}

/** One large hint at a time, until her whole body is in the picture. */
export function FramingGuide() {
  const { t } = useTranslation('practice');
  const palette = usePalette();
  const framing = usePracticeField('framing');
  if (framing === 'fits') return null;
  if (framing !== 'unknown') return <Hint hint={framing} />;
  return (
    <>
      <View className="flex-1 justify-center">
        <View role="status" className="items-center gap-3 rounded-xl bg-badge p-5">
          <ActivityIndicator size="large" color={palette.ink} aria-hidden />
          <AppText variant="label">{t('framing.starting')}</AppText>
        </View>
      </View>
      <Caption icon="lock" text={t('framing.privacy')} />
    </>
  );
}
