import { ConfigurationError, loadEnvironmentFile } from '../config/environment';
import { serializeError } from '../config/logger';
import { isDatabaseOutage } from '../queries/databaseOutage';

const SHUTDOWN_TIMEOUT_MS = 30_000;

/** Node would print every property of the error, SQL parameters included. */
function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigurationError ? error.message : serializeError(error));
  process.exit(1);
}

/** pg-boss does not await the query that records a job's outcome. Such a job expires and is retried. */
function ignoreDatabaseOutage(reason: unknown): void {
  if (!isDatabaseOutage(reason)) exitWithError(reason);
}

/** Runs a command's main function with `.env` loaded, and exits with status 1 if it fails. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  process.on('unhandledRejection', ignoreDatabaseOutage);
  process.on('uncaughtException', exitWithError);
  await main().catch(exitWithError);
}

/**
 * Resolves on SIGINT or SIGTERM, or when the parent process that forked this one is gone.
 * A process that is still running `SHUTDOWN_TIMEOUT_MS` later exits with status 1.
 */
export async function waitForShutdownSignal(): Promise<void> {
  await new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, resolve);
    // The parent may have exited while this process was loading its modules.
    if (process.connected === false) resolve(undefined);
    process.channel?.unref();
  });
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
}
