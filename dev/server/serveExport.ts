// Serves an exported dev app for browser tests and benchmarks. `forkDevServer` starts this process.
import { runCommand, waitForShutdownSignal } from '@glowstep/server/commands/runCommand';
import type { ServerSettings } from '@glowstep/server/config/settings';
import { serveWebApp } from '@glowstep/server/middleware/serveWebApp';
import { addRuntimeFiles } from './runtimeFiles';
import { startDevServer } from './startDevServer';

await runCommand(async () => {
  const [webDirectory, settingsJson] = process.argv.slice(2);
  const shutdownSignal = waitForShutdownSignal();
  const server = await startDevServer(
    JSON.parse(settingsJson) as ServerSettings,
    addRuntimeFiles(serveWebApp(webDirectory)),
  );
  process.send?.('ready');
  await shutdownSignal;
  await server.stop();
});
