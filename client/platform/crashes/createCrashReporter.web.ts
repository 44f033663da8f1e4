import type { CrashReporter } from '../../src/interfaces/CrashReporter';
import { SILENT_CRASH_REPORTER } from './silentCrashReporter';

/** Crashlytics has no browser SDK. */
export function createCrashReporter(): CrashReporter {
  return SILENT_CRASH_REPORTER;
}
