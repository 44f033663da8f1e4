import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '../../src/interfaces/TokenStore';
import { CREDENTIALS_KEY, parseCredentials } from './parseCredentials';

/** The iOS keychain outlives the app, so credentials count only if this installation wrote them. */
const INSTALLATION_MARKER_KEY = 'glowstep.hasCredentials';

export function createTokenStore(): TokenStore {
  return {
    async read() {
      try {
        if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
          await SecureStore.deleteItemAsync(CREDENTIALS_KEY);
          return null;
        }
        return parseCredentials(await SecureStore.getItemAsync(CREDENTIALS_KEY));
      } catch {
        return null;
      }
    },
    async write(credentials) {
      await SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
    clear: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY),
  };
}
