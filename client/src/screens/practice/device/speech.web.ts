import type { Language } from '@glowstep/core/contract/enums';

// A browser starts loading its voices at the first request for them.
speechSynthesis.getVoices();

/** Speaks `text` until the returned function is called. A voice that runs on its vendor's servers is never used. */
export function startSpeech(text: string, language: Language): () => void {
  const voices = speechSynthesis.getVoices();
  const voice = voices.find(({ localService, lang }) => localService && lang.startsWith(language)) ?? null;
  if (voice || voices.every(({ localService }) => localService)) {
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: language }));
  }
  return () => speechSynthesis.cancel();
}
