import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Express } from 'express';

export async function listenOnLoopback(app: Express) {
  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    origin: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop() {
      listener.close();
      listener.closeAllConnections();
    },
  };
}
