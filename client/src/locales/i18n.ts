import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LANGUAGES, type Language } from '@glowstep/core/contract/enums';
import { getPreferences, subscribeToPreferences } from '../preferences/preferences';
import { GERMAN } from './de';
import { ENGLISH } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH;
  }
}

/** The language chosen in Profile, otherwise the first of the device's languages that the app has. */
function resolveLanguage(): Language {
  const { language } = getPreferences();
  if (language !== 'system') return language;
  const supportedLanguages = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

export async function initializeI18n(): Promise<void> {
  if (Platform.OS === 'web') {
    i18next.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language));
  }
  await i18next.use(initReactI18next).init({
    resources: { en: ENGLISH, de: GERMAN },
    lng: resolveLanguage(),
    fallbackLng: 'en',
    defaultNS: 'common',
    // React renders every string as text.
    interpolation: { escapeValue: false },
  });
  subscribeToPreferences(() => {
    const language = resolveLanguage();
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
