import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import type { Language } from '@glowstep/core/contract/enums';
import { useLanguage } from './i18n';

const HALF_YEAR_MS = 183 * 24 * 60 * 60 * 1000;

function createFormatters(language: Language) {
  // The device's region decides the date order, as in "8 January" and "January 8".
  const locale = getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3, useGrouping: false });
  return {
    formatNumber: (value: number) => numberFormat.format(value),
    formatTempo: (tempo: number) => `${numberFormat.format(tempo)}×`,
    /** Day and month, and the year when the date is over half a year away. */
    formatDate(instant: Date | string, month: 'short' | 'long' = 'long'): string {
      const date = new Date(instant);
      const year = Math.abs(date.getTime() - Date.now()) > HALF_YEAR_MS ? 'numeric' : undefined;
      return date.toLocaleDateString(locale, { day: 'numeric', month, year });
    },
  };
}

export function useFormatters() {
  const language = useLanguage();
  return useMemo(() => createFormatters(language), [language]);
}
