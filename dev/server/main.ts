import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { runCommand, waitForShutdownSignal } from '@glowstep/server/commands/runCommand';
import { forkWorker } from '@glowstep/server/jobs/forkWorker';
import { getDatabaseUrl } from '../database/databases';
import { TEST_LOGINS } from '../testLogins';
import { selectDevAddress } from './devAddress';
import { createDevSettings, LOOPBACK_HOST } from './devSettings';
import { findFreePort } from './findFreePort';
import { startMetro } from './metro';
import { createMetroProxy } from './metroProxy';
import { addRuntimeFiles } from './runtimeFiles';
import { startDevServer } from './startDevServer';

const DEFAULT_PORT = 3000;
const MEDIA_DIRECTORY = path.join(import.meta.dirname, '../../.data/media');

function printInstructions(loopbackUrl: string, publicUrl: string): void {
  console.log(`\nGlowstep is ready at ${loopbackUrl}`);
  if (publicUrl !== loopbackUrl)
    console.log(
      `On a phone, open ${publicUrl} in Glowstep Dev. Anyone on this network can use the test logins.`,
    );
  console.log('\nTest logins (the code appears here and in the dev menu):');
  for (const { email, description } of Object.values(TEST_LOGINS))
    console.log(`  ${email.padEnd(26)}${description}`);
  console.log('\nPress Ctrl-C to stop.');
}

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const { listenHost, publicHost } = selectDevAddress(process.argv.slice(2), networkInterfaces());
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const storage = { databaseUrl: getDatabaseUrl(), mediaDirectory: MEDIA_DIRECTORY };
  const loopbackSettings = createDevSettings(storage, port);
  const settings = { ...loopbackSettings, host: listenHost, publicUrl: `http://${publicHost}:${port}` };

  const metroUrl = new URL(`http://${LOOPBACK_HOST}:${await findFreePort()}`);
  const server = await startDevServer(settings, addRuntimeFiles(createMetroProxy(metroUrl)));
  const worker = forkWorker(settings);
  const metro = startMetro(metroUrl, settings.publicUrl);

  console.log('Bundling the app. The first start takes a minute or two.');
  const ready = metro
    .waitUntilBundled()
    .then(() => printInstructions(loopbackSettings.publicUrl, settings.publicUrl));
  await Promise.race([ready, shutdownSignal]);
  await shutdownSignal;
  await Promise.all([metro.stop(), worker.stop(), server.stop()]);
});
