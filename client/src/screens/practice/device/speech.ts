import { speak, stop } from 'expo-speech';
import type { Language } from '@glowstep/core/contract/enums';

/** Speaks `text` until the returned function is called. */
export function startSpeech(text: string, language: Language): () => void {
  speak(text, { language });
  return () => void stop();
}
