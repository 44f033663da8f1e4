import type * as CrashlyticsSdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import type { CrashReporter } from '../../src/interfaces/CrashReporter';
import { redactError } from './redactError';
import { SILENT_CRASH_REPORTER } from './silentCrashReporter';

/** Crashlytics' handler passes the error on to React Native's, so the native crash is redacted as well. */
function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));
}

export function createCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.hasFirebase) return SILENT_CRASH_REPORTER;

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluating the SDK needs its native module, which is linked only with the Firebase files.
  const sdk = require('@react-native-firebase/crashlytics') as typeof CrashlyticsSdk;
  // Creating the instance installs Crashlytics' global error handler.
  const crashlytics = sdk.getCrashlytics();
  redactUncaughtErrors();
  return { reportError: (source, error) => sdk.recordError(crashlytics, redactError(error), source) };
}
