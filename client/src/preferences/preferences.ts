import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { boolean, object, type InferType } from 'yup';
import { LANGUAGES } from '@glowstep/core/contract/enums';
import { createEnumField } from '@glowstep/core/contract/fields';
import { createStoredFormat } from '../storage/storedFormat';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;

const STORAGE_KEY = 'glowstep.preferences';

const preferencesSchema = object({
  theme: createEnumField(THEME_CHOICES).default('system'),
  language: createEnumField(LANGUAGE_CHOICES).default('system'),
  isMirrored: boolean().default(true),
  isSpeechEnabled: boolean().default(true),
});

/** Settings of the device, shared by every account that signs in on it. */
export type Preferences = InferType<typeof preferencesSchema>;

const storedFormat = createStoredFormat(1, preferencesSchema);

let preferences: Preferences = preferencesSchema.getDefault();
const listeners = new Set<() => void>();

export function getPreferences(): Preferences {
  return preferences;
}

export function subscribeToPreferences(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function loadPreferences(): Promise<void> {
  preferences = storedFormat.parse(await AsyncStorage.getItem(STORAGE_KEY)) ?? preferences;
}

export function updatePreferences(update: Partial<Preferences>): void {
  preferences = { ...preferences, ...update };
  for (const listener of listeners) listener();
  void AsyncStorage.setItem(STORAGE_KEY, storedFormat.serialize(preferences));
}

export function usePreferences(): Preferences {
  return useSyncExternalStore(subscribeToPreferences, getPreferences);
}
