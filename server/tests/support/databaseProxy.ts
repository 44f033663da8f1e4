import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { LOOPBACK_HOST } from '../../../dev/server/devSettings';

/** A TCP proxy in front of PostgreSQL, which simulates outages for the clients that use its `databaseUrl`. */
export async function startDatabaseProxy(upstreamUrl: string) {
  const url = new URL(upstreamUrl);
  const upstreamAddress = { host: url.hostname, port: Number(url.port || 5432) };
  const upstreamByClient = new Map<Socket, Socket>();
  let isStalled = false;

  const proxy = createServer((client) => {
    const upstream = connect(upstreamAddress);
    upstreamByClient.set(client, upstream);
    client.on('error', () => client.destroy());
    upstream.on('error', () => client.destroy());
    client.on('close', () => {
      upstreamByClient.delete(client);
      upstream.destroy();
    });
    if (!isStalled) client.pipe(upstream).pipe(client);
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = proxy.address() as AddressInfo;
  url.host = `${LOOPBACK_HOST}:${port}`;

  /** Refuses new connections, and ends the open ones with a FIN or an RST. */
  function stop(method: 'destroy' | 'resetAndDestroy' = 'destroy') {
    proxy.close();
    for (const client of upstreamByClient.keys()) client[method]();
  }

  return {
    databaseUrl: url.href,
    stop,
    /** Drops all traffic without closing anything. The affected connections never recover. */
    stall() {
      isStalled = true;
      for (const [client, upstream] of upstreamByClient) {
        client.unpipe().resume();
        upstream.unpipe();
      }
    },
    async restore() {
      isStalled = false;
      if (!proxy.listening) await once(proxy.listen(port, LOOPBACK_HOST), 'listening');
    },
  };
}
