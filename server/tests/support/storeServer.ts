import { createLogger } from '../../src/config/logger';
import { startLoopbackAppStore } from './loopbackAppStore';
import { startLoopbackPlayStore } from './loopbackPlayStore';
import { startTestServer } from './testServer';

/** The real server with its real Apple and Google verifiers, connected to loopback stores. */
export async function startStoreServer() {
  const appStore = await startLoopbackAppStore();
  const playStore = await startLoopbackPlayStore();
  const stores = new Map(Object.entries({ apple: appStore.adapter, google: playStore.adapter }));
  const server = await startTestServer({ adapters: { stores, logger: createLogger('silent') } });

  return {
    context: server.context,
    origin: server.origin,
    appStore,
    playStore,
    async createBuyer(storeName: 'apple' | 'google') {
      const { api, token, user } = await server.createAccount();
      return {
        id: user.id,
        api,
        token,
        claimPurchase: ({ proof }, options = {}) =>
          api.post(`/stores/${storeName}/purchases`).send({ proof, ...options }),
        getEntitlement: async () => (await api.get('/entitlement').expect(200)).body,
      };
    },
    async stop() {
      appStore.stop();
      playStore.stop();
      await server.stop();
    },
  };
}
