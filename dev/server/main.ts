import path from 'node:path';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { runCommand, waitForShutdownSignal } from '@glowstep/server/commands/runCommand';
import { forkWorker } from '@glowstep/server/jobs/forkWorker';
import { getDatabaseUrl } from '../database/databases';
import { TEST_LOGINS } from '../testLogins';
import { createDevSettings } from './devSettings';
import { findFreePort } from './findFreePort';
import { startMetro } from './metro';
import { addRuntimeFiles } from './runtimeFiles';
import { startDevServer } from './startDevServer';

const DEFAULT_PORT = 3000;
const MEDIA_DIRECTORY = path.join(import.meta.dirname, '../../.data/media');

function printInstructions(appUrl: string): void {
  console.log(`\nGlowstep is ready at ${appUrl}\n\nTest logins (the code appears here and in the dev menu):`);
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(26)}${description}`);
  console.log('\nPress Ctrl-C to stop.');
}

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const storage = { databaseUrl: getDatabaseUrl(), mediaDirectory: MEDIA_DIRECTORY };
  const settings = createDevSettings(storage, Number(process.env.PORT || DEFAULT_PORT));

  // Metro cannot set the cross-origin isolation headers, so the API server proxies it.
  const metroUrl = new URL(`http://localhost:${await findFreePort()}`);
  const metroProxy = createProxyMiddleware({ target: metroUrl.href, ws: true });
  const server = await startDevServer(settings, addRuntimeFiles(metroProxy));
  const worker = forkWorker(settings);
  const metro = startMetro(metroUrl);

  console.log('Bundling the app. The first start takes a minute or two.');
  const ready = metro.waitUntilBundled().then(() => printInstructions(settings.publicUrl));
  await Promise.race([ready, shutdownSignal]);
  await shutdownSignal;
  await Promise.all([metro.stop(), worker.stop(), server.stop()]);
});
