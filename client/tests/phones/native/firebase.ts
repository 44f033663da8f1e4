import { NativeModules } from 'react-native';

/** The native half of Crashlytics, with the settings of a release build. */
export const fakeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  setAttribute: async () => undefined,
  recordErrorPromise: jest.fn(async () => undefined),
};

Object.assign(NativeModules, {
  NativeRNFBTurboApp: {
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  NativeRNFBTurboCrashlytics: fakeCrashlytics,
});

/** Each report's `source` label and message. */
export function listErrorReports() {
  return fakeCrashlytics.recordErrorPromise.mock.calls.map(([{ frames, message }]) => ({
    source: frames[0].file,
    message,
  }));
}
