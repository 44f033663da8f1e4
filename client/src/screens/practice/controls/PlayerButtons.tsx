import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';
import { AppText } from '../../../components/text/AppText';
import { updatePreferences, usePreferences } from '../../../preferences/preferences';
import { practiceActions } from '../../../store/practiceSlice';
import { useEngine, useIsDancing, usePracticeField } from '../PracticeContext';

const REWIND_MS = 5000;

export function PlayButton({ size }: { size?: number }) {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  const isDancing = useIsDancing();
  const isFraming = usePracticeField('phase') === 'framing';
  const isCameraStarting = usePracticeField('framing') === 'unknown';
  const playLabel = isFraming ? t('controls.startAnyway') : t('controls.play');
  return (
    <IconButton
      icon={isDancing ? 'pause' : 'play-arrow'}
      label={isDancing ? t('controls.pause') : playLabel}
      variant="filled"
      size={size}
      isDisabled={isFraming && isCameraStarting}
      onPress={() => sendAction(practiceActions.togglePlayback())}
    />
  );
}

export function RewindButton() {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  return (
    <IconButton
      icon="replay-5"
      label={t('controls.rewind')}
      onPress={() => sendAction(practiceActions.seekBy(-REWIND_MS))}
    />
  );
}

export function RestartButton({ variant }: { variant?: 'overlay' }) {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  return (
    <IconButton
      icon="skip-previous"
      label={t('controls.restart')}
      variant={variant}
      onPress={() => sendAction(practiceActions.restartRun())}
    />
  );
}

export function RepeatButton() {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  return (
    <IconButton
      icon="repeat"
      label={t('controls.repeat')}
      isOn={usePracticeField('isRepeating')}
      onPress={() => sendAction(practiceActions.toggleRepeat())}
    />
  );
}

export function MirrorButton() {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  const { isMirrored } = usePreferences();

  function toggleMirror(): void {
    sendAction(practiceActions.markAsPractice());
    updatePreferences({ isMirrored: !isMirrored });
  }

  return <IconButton icon="flip" label={t('controls.mirror')} isOn={isMirrored} onPress={toggleMirror} />;
}

/** Sets A, then B, then clears the loop. */
export function LoopButton() {
  const { t } = useTranslation('practice');
  const { sendAction } = useEngine();
  const loop = usePracticeField('loop');
  const activeLabel = loop?.isEndSet ? t('loop.clear') : t('loop.setEnd');
  return (
    <Pressable
      role="button"
      aria-label={loop ? activeLabel : t('loop.setStart')}
      onPress={() => sendAction(practiceActions.cycleLoop())}
      className="h-11 w-11 flex-row items-center justify-center rounded-full bg-badge active:opacity-60"
    >
      <AppText variant="captionStrong" color={loop ? 'accent' : 'ink'} maxFontSizeMultiplier={1.3}>
        A–
      </AppText>
      <AppText variant="captionStrong" color={loop?.isEndSet ? 'accent' : 'ink'} maxFontSizeMultiplier={1.3}>
        B
      </AppText>
    </Pressable>
  );
}
