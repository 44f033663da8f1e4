/** An implementation also reports crashes, from the moment that it is created. */
export interface CrashReporter {
  /** Reports a non-fatal error, without its data. `source` is a fixed label that groups the reports. */
  reportError(source: string, error: unknown): void;
}
