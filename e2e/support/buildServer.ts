import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { json } from 'node:stream/consumers';
import { buildProductionApp } from '../../dev/production/buildProductionApp';
import { LOOPBACK_HOST } from '../../dev/server/devSettings';

/** Runs in Playwright's main process, and builds the production app when the first test worker asks for it. */
export async function startBuildServer(): Promise<Server> {
  let build: Promise<string> | undefined;
  const server = createServer(async (socket) => {
    // A worker that is stopped while it waits resets its connection.
    socket.on('error', () => socket.destroy());
    build ??= buildProductionApp();
    const [result] = await Promise.allSettled([build]);
    socket.end(JSON.stringify(result.status === 'fulfilled' ? result.value : null));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  process.env.BUILD_SERVER_PORT = String((server.address() as AddressInfo).port);
  return server;
}

/** Runs in a test worker, and returns the directory of this run's production build. */
export async function requestProductionBuild(): Promise<string> {
  const webDirectory = await json(connect(Number(process.env.BUILD_SERVER_PORT), LOOPBACK_HOST));
  if (typeof webDirectory !== 'string')
    throw new Error('npm run build failed. Its errors are printed above.');
  return webDirectory;
}
