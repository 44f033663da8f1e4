// The real server on a temporary database, for client/tests/phones. The local store answers for both app stores.
import { Router } from 'express';
import { runCommand, waitForShutdownSignal } from '@glowstep/server/commands/runCommand';
import { createTemporaryStorage } from '../../database/databases';
import { createDevSettings } from '../../server/devSettings';
import { findFreePort } from '../../server/findFreePort';
import { startDevServer } from '../../server/startDevServer';
import { localStore } from '../../stores/localStore';

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const storage = await createTemporaryStorage();
  const settings = createDevSettings(storage, await findFreePort());
  const stores = new Map(['apple', 'google', 'local'].map((storeName) => [storeName, localStore]));
  const server = await startDevServer(settings, Router(), stores);
  process.send?.(settings.publicUrl);
  await shutdownSignal;
  await server.stop();
  await storage.remove();
});
