import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { issueToken } from '../../server/src/controllers/tokens';
import { setUpSyncEnvironment } from './support/syncEnvironment';

const { getProxy, createAccount, startSignedInDevice, createSession, listServerSessions } =
  setUpSyncEnvironment();

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 30_000 });

async function startLearner() {
  const account = await createAccount();
  return { account, device: await startSignedInDevice(account), proxy: getProxy(), session: createSession() };
}

describe('saving a session', () => {
  test('shows it at once, as waiting', async () => {
    const { device, session } = await startLearner();
    device.saveSession(session);
    expect(device.getHistory()).toEqual([{ ...session, pendingSync: true, isRefused: false }]);
  });

  test('leaves one row when its reply is lost and it is then posted twice at once', async () => {
    const { account, device, proxy, session } = await startLearner();
    const faults = ['lostReply', 'repeated'];
    proxy.selectFault = () => faults.shift() ?? 'none';

    device.saveSession(session);
    await device.sync();

    expect(faults).toEqual([]);
    expect(await listServerSessions(account)).toEqual([session]);
    expect(device.getHistory()).toMatchObject([{ id: session.id, pendingSync: false }]);
  });

  test('is shown as waiting through five server errors and a restart, then syncs', async () => {
    const { account, device, proxy, session } = await startLearner();
    proxy.selectFault = vi.fn(() => 'serverError');
    device.saveSession(session);
    while (proxy.selectFault.mock.calls.length < 5) await device.sync();

    await device.restart();
    expect(device.getHistory()).toMatchObject([{ id: session.id, pendingSync: true, isRefused: false }]);

    proxy.setFault('none');
    await device.sync();
    expect(device.getHistory()).toMatchObject([{ id: session.id, pendingSync: false }]);
    expect(await listServerSessions(account)).toEqual([session]);
  });

  test('stays waiting when it grew while an earlier revision was in flight', async () => {
    const { device, proxy, session } = await startLearner();
    const heldReply = proxy.holdNextReply('POST');
    device.saveSession(session);
    const releaseReply = await heldReply;

    device.saveSession({ ...session, durationSec: 90 });
    proxy.setFault('lostRequest');
    releaseReply();
    await device.sync();

    expect(device.getHistory()).toMatchObject([{ durationSec: 90, pendingSync: true }]);
  });

  test('is not overwritten by a history response that predates it', async () => {
    const { device, proxy, session } = await startLearner();
    const heldReply = proxy.holdNextReply('GET');
    const staleFetch = device.fetchHistory();
    const releaseReply = await heldReply;

    device.saveSession(session);
    await device.sync();
    releaseReply();
    await staleFetch;

    expect(device.getHistory()).toMatchObject([{ id: session.id, pendingSync: false }]);
  });

  test('is still listed after it syncs and the app restarts offline', async () => {
    const { device, session } = await startLearner();
    device.saveSession(session);
    await device.sync();
    await device.restart();
    expect(device.getHistory()).toMatchObject([{ id: session.id, pendingSync: false }]);
  });

  test('on a full device reports the error, and is stored with the next change', async () => {
    const { device, proxy, session } = await startLearner();
    proxy.setFault('lostRequest');
    device.storage.isFull = true;
    device.saveSession(session);
    await waitUntil(() => expect(device.storageErrorCount).toBe(1));

    device.storage.isFull = false;
    device.saveSession(createSession());
    await device.restart();

    expect(device.getHistory()).toHaveLength(2);
  });
});

describe('a session that the server does not take', () => {
  test.each([
    ['an unknown chapter', { chapterId: randomUUID() }],
    ['an invalid field', { tempo: 3 }],
  ])('because of %s stays visible after a restart', async (_cause, overrides) => {
    const { device } = await startLearner();
    device.saveSession(createSession(overrides));
    await device.restart();
    await device.sync();
    expect(device.getHistory()).toMatchObject([{ ...overrides, isRefused: true }]);
  });

  test('does not block the next one when it is refused', async () => {
    const { account, device, session } = await startLearner();
    device.saveSession(createSession({ chapterId: randomUUID() }));
    device.saveSession(session);
    await device.sync();
    expect(await listServerSessions(account)).toEqual([session]);
  });
});

describe('deleting', () => {
  test('a session offline hides it through a restart, then deletes it on the server', async () => {
    const { account, device, proxy, session } = await startLearner();
    device.saveSession(session);
    await device.sync();

    proxy.setFault('lostRequest');
    device.queueChange({ type: 'deleteSession', sessionId: session.id });
    await device.restart();
    expect(device.getHistory()).toEqual([]);

    proxy.setFault('none');
    await device.sync();
    expect(await listServerSessions(account)).toEqual([]);
  });

  test('the history also covers a post that arrives afterwards', async () => {
    const { account, device, proxy, session } = await startLearner();
    proxy.setFault('late');
    device.saveSession(session);
    await device.sync();

    proxy.setFault('none');
    device.queueChange({ type: 'deleteHistory', until: session.startedAt });
    await device.sync();
    await proxy.deliverLateRequests();

    expect(await listServerSessions(account)).toEqual([]);
  });

  test('the history offline keeps the sessions that start later', async () => {
    const { account, device, proxy, session } = await startLearner();
    const laterSession = createSession({ startedAt: '2026-04-01T10:00:00.000Z' });
    proxy.setFault('lostRequest');
    device.saveSession(session);
    device.queueChange({ type: 'deleteHistory', until: session.startedAt });
    device.saveSession(laterSession);
    await device.sync();

    proxy.setFault('none');
    await device.sync();

    expect(await listServerSessions(account)).toEqual([laterSession]);
  });
});

describe('waiting sessions', () => {
  test('outlast a 401, and go up at the next sign-in', async () => {
    const { account, device, session } = await startLearner();
    const { token } = await issueToken(account.user);
    await device.signIn({ ...account, token });
    await device.getScope().api.delete('/auth/tokens/current');

    device.saveSession(session);
    await waitUntil(() => expect(device.getScope().credentials).toBeNull());
    await device.signIn(account);
    await device.sync();

    expect(await listServerSessions(account)).toEqual([session]);
  });

  test('are neither shown to another account nor sent as it', async () => {
    const { device, proxy, session } = await startLearner();
    const otherAccount = await createAccount();
    proxy.setFault('lostRequest');
    device.saveSession(session);
    await device.sync();
    await device.signOut();

    proxy.setFault('none');
    await device.signIn(otherAccount);
    expect(device.getHistory()).toEqual([]);
    await device.sync();
    expect(await listServerSessions(otherAccount)).toEqual([]);
  });

  test('of two browser tabs are both kept, and the tab that stays open sends them', async () => {
    const { account, device: firstTab, proxy } = await startLearner();
    const secondTab = await startSignedInDevice(account, firstTab.storage.values);
    proxy.setFault('lostRequest');
    secondTab.saveSession(createSession());
    firstTab.saveSession(createSession());
    await Promise.all([firstTab.sync(), secondTab.sync()]);
    await secondTab.kill();

    proxy.setFault('none');
    await firstTab.sync();

    expect(await listServerSessions(account)).toHaveLength(2);
  });

  test('in version 1 of the stored format are sent', async () => {
    const account = await createAccount();
    const session = createSession();
    const key = `glowstep.account.${account.user.id}.queue.V1StGXR8`;
    const text = JSON.stringify({ version: 1, value: { type: 'saveSession', session } });
    const device = await startSignedInDevice(
      account,
      new Map([
        [`${key}0`, '{"version":1,"val'],
        [key, text],
      ]),
    );

    await device.sync();

    expect(await listServerSessions(account)).toEqual([session]);
  });
});

test("a captive portal's page does not replace the cached history", async () => {
  const { device, proxy, session } = await startLearner();
  device.saveSession(session);
  await device.sync();

  proxy.setFault('captivePortal');
  await device.fetchHistory();

  expect(device.getHistory()).toMatchObject([{ id: session.id }]);
});
