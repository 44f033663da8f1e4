import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';
import { insertRoutine } from '../../../server/tests/support/catalogue';
import { buildProgress, buildSession } from '../../../server/tests/support/practice';
import { startTestServer, type TestServer } from '../../../server/tests/support/testServer';
import { startFaultyProxy, type FaultyProxy } from './faultyProxy';
import { startDevice } from './testDevice';

/** Registers the hooks that give a test file the real server, behind a proxy that injects faults. */
export function setUpSyncEnvironment() {
  const devices = [];
  let server: TestServer;
  let proxy: FaultyProxy;
  let routine;
  let chapters;

  beforeAll(async () => {
    server = await startTestServer();
    proxy = await startFaultyProxy(server.origin);
    ({ routine, chapters } = await insertRoutine());
  });
  beforeEach(() => proxy.setFault('none'));
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.kill())));
  afterAll(async () => {
    await proxy.stop();
    await server.stop();
  });

  return {
    getProxy: () => proxy,
    createAccount: () => server.createAccount(),
    /** Devices that share `storedValues` are tabs of one browser. */
    async startSignedInDevice(account, storedValues?: Map<string, string>) {
      const device = await startDevice(proxy.origin, storedValues);
      devices.push(device);
      await device.signIn(account);
      await device.fetchHistory();
      return device;
    },
    createSession: (overrides = {}) => ({
      ...buildSession(chapters[0].id, overrides),
      routineId: routine.id,
      routineTitle: routine.title,
      chapterTitle: chapters[0].title,
    }),
    createProgress: (overrides = {}) => ({
      ...buildProgress(chapters[0].id, overrides),
      routineId: routine.id,
    }),
    listServerSessions: async (account) => (await account.api.get('/sessions').expect(200)).body.items,
  };
}
