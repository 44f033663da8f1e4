// Fakes of the Expo modules' native halves. Their JavaScript halves run unchanged.
import { fakeAudio, fakeVideo } from './players';
import { fakeStoreBilling } from './storeBilling';

const expoModulesCore = require('expo-modules-core');

export const keychain = new Map();
export const cameraPermission = { granted: true };
export const fakeSpeech = { speak: jest.fn(), stop: async () => undefined };

const FAKE_MODULES = {
  ExpoAsset: { downloadAsync: async (_url, hash, type) => `file:///mock/cache/${hash}.${type}` },
  ExpoAudio: fakeAudio,
  ExpoCamera: {
    getCameraPermissionsAsync: async () => cameraPermission,
    requestCameraPermissionsAsync: async () => cameraPermission,
  },
  ExpoCrypto: { randomUUID: () => crypto.randomUUID() },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
  ExpoSpeech: fakeSpeech,
  ExpoVideo: fakeVideo,
  FileSystem: {
    async downloadFileAsync(url, file) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`${url} responded with status ${response.status}.`);
      file.write(new Uint8Array(await response.arrayBuffer()));
      return file.uri;
    },
  },
  StoreBilling: fakeStoreBilling,
};

// Each fake extends jest-expo's own mock of the module, where there is one.
const { requireOptionalNativeModule, requireNativeModule, NativeModule } = expoModulesCore;
expoModulesCore.requireNativeModule = (name) =>
  name in FAKE_MODULES
    ? Object.assign(requireOptionalNativeModule(name) ?? new NativeModule(), FAKE_MODULES[name])
    : requireNativeModule(name);
