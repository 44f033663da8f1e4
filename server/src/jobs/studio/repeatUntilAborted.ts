import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';

/** Calls `action` at once, and again `intervalMs` after each call ends. Never rejects: a failed call is logged. */
export async function repeatUntilAborted(
  logger: Logger,
  intervalMs: number,
  signal: AbortSignal,
  action: () => Promise<void>,
): Promise<void> {
  while (!signal.aborted) {
    await action().catch((error) => signal.aborted || logger.warn({ err: error }, 'Periodic action failed'));
    await setTimeout(intervalMs, undefined, { ref: false });
  }
}
