import { ConfigurationError, loadEnvironmentFile } from '../config/environment';

/** Runs a command's main function with `.env` loaded, and exits with status 1 if it fails. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  loadEnvironmentFile();
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves on SIGINT or SIGTERM, or when the parent process that forked this one is gone. */
export function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, () => resolve());
    process.channel?.unref();
  });
}
