import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../../theme/ThemeScope';

const SLOW_RESPONSE_MS = 2000;

/** Appears after being mounted for `delayMs`, so that a fast response shows no spinner. */
export function DelayedSpinner({
  delayMs = SLOW_RESPONSE_MS,
  size,
}: {
  delayMs?: number;
  size?: 'small' | 'large';
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  return isVisible ? (
    <ActivityIndicator size={size} color={palette.accent} aria-label={t('loading')} />
  ) : null;
}
