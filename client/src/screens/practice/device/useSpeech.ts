import { useEffect } from 'react';
import { useLanguage } from '../../../locales/i18n';
import { usePreferences } from '../../../preferences/preferences';
import { startSpeech } from './speech';

/** Speaks `text` once, unless speech is off in Profile, and stops on unmount. */
export function useSpeech(text: string): void {
  const language = useLanguage();
  const { isSpeechEnabled } = usePreferences();
  useEffect(
    () => (isSpeechEnabled ? startSpeech(text, language) : undefined),
    [text, language, isSpeechEnabled],
  );
}
