import type { CrashReporter } from '../../src/interfaces/CrashReporter';

export const SILENT_CRASH_REPORTER: CrashReporter = { reportError: () => undefined };
