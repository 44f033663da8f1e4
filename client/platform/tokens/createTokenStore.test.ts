import { beforeEach, expect, test, vi } from 'vitest';
import { createTokenStore } from './createTokenStore';

const { keychain, appStorage } = vi.hoisted(() => ({ keychain: new Map(), appStorage: new Map() }));

vi.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, text) => keychain.set(key, text),
  deleteItemAsync: async (key) => keychain.delete(key),
}));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => appStorage.get(key) ?? null,
    setItem: async (key, text) => appStorage.set(key, text),
  },
}));

const CREDENTIALS = { token: 'secret-token', userId: 'user' };

beforeEach(() => createTokenStore().write(CREDENTIALS));

test('credentials are read back after a restart', async () => {
  expect(await createTokenStore().read()).toEqual(CREDENTIALS);
});

test('the token is written only to the secure store', () => {
  expect(JSON.stringify([...appStorage])).not.toContain(CREDENTIALS.token);
});

test('credentials that outlived a reinstallation are deleted', async () => {
  appStorage.clear();
  expect(await createTokenStore().read()).toBeNull();
  expect(keychain.size).toBe(0);
});

test('an unreadable value counts as signed out', async () => {
  keychain.set('glowstep.credentials', '{"token":');
  expect(await createTokenStore().read()).toBeNull();
});
