import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FAULTS } from './support/faultyProxy';
import { setUpSyncEnvironment } from './support/syncEnvironment';

const { getProxy, createAccount, startSignedInDevice, createSession, createProgress, listServerSessions } =
  setUpSyncEnvironment();

/** Each acts on a device, and updates what its signed-in learner expects to find in the end. */
const ACTIONS = {
  startSession({ device, learner, value }) {
    const session = createSession({
      durationSec: 1,
      score: null,
      startedAt: new Date(2026, 2, 1, value).toJSON(),
    });
    learner.sessions.set(session.id, session);
    device.saveSession(session);
  },
  growSession({ device, learner, value }) {
    const session = pickSession(learner, value);
    if (!session) return;
    const revision = { ...session, durationSec: session.durationSec + 10, score: value };
    learner.sessions.set(session.id, { ...revision, score: Math.max(value, session.score ?? 0) });
    device.saveSession(revision);
  },
  deleteSession({ device, learner, value }) {
    const session = pickSession(learner, value);
    if (!session) return;
    learner.deletedIds.add(session.id);
    device.queueChange({ type: 'deleteSession', sessionId: session.id });
  },
  saveProgress({ device, learner, value }) {
    learner.scores.push(value);
    device.queueChange({ type: 'saveProgress', progress: createProgress({ bestScore: value }) });
  },
  async switchAccount({ device, otherLearner }) {
    await device.signOut();
    await device.signIn(otherLearner.account);
  },
  restart: ({ device }) => device.restart(),
  sync: ({ device }) => device.sync(),
  fetchHistory: ({ device }) => device.fetchHistory(),
  deliverLateRequests: () => getProxy().deliverLateRequests(),
};

/** Includes deleted sessions, which another device may still be extending. */
function pickSession({ sessions }, value: number) {
  return [...sessions.values()][value % sessions.size];
}

async function createLearner() {
  return { account: await createAccount(), sessions: new Map(), deletedIds: new Set(), scores: [] };
}

const sortById = (sessions) => sessions.toSorted((first, second) => first.id.localeCompare(second.id));

async function runStep(learners, device, { action, value }) {
  const isSignedIn = ({ account }) => account.user.id === device.getScope().credentials.userId;
  const otherLearner = learners.find((learner) => !isSignedIn(learner));
  await ACTIONS[action]({ device, learner: learners.find(isSignedIn), otherLearner, value });

  const { sessions } = learners.find(isSignedIn);
  expect(device.getHistory().filter(({ id }) => !sessions.has(id))).toEqual([]);
}

async function expectConvergence({ account, sessions, deletedIds, scores }, devices) {
  for (const device of devices) {
    await device.restart();
    await device.signIn(account);
    await device.sync();
    expect(device.getQueue()).toEqual([]);
  }
  await getProxy().deliverLateRequests();

  const expectedSessions = sortById([...sessions.values()].filter(({ id }) => !deletedIds.has(id)));
  const expectedProgress = scores.length > 0 ? [{ bestScore: Math.max(...scores) }] : [];
  expect(sortById(await listServerSessions(account))).toEqual(expectedSessions);
  expect((await account.api.get('/progress')).body).toMatchObject(expectedProgress);
  for (const device of devices) {
    await device.fetchHistory();
    expect(sortById(device.getHistory())).toMatchObject(expectedSessions);
  }
}

const stepArbitrary = fc.record({
  action: fc.constantFrom('startSession', 'startSession', 'growSession', ...Object.keys(ACTIONS)),
  deviceIndex: fc.nat(1),
  value: fc.nat(100),
});

test('two devices and two accounts end with every session exactly once, under the right user', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    fc.infiniteStream(fc.constantFrom('none', 'none', ...FAULTS)),
    async (steps, faults) => {
      const proxy = getProxy();
      const learners = [await createLearner(), await createLearner()];
      const devices = await Promise.all([0, 1].map(() => startSignedInDevice(learners[0].account)));

      proxy.selectFault = () => faults.next().value;
      for (const step of steps) await runStep(learners, devices[step.deviceIndex], step);

      proxy.setFault('none');
      for (const learner of learners) await expectConvergence(learner, devices);
    },
  );
  await fc.assert(property, { seed: 20270108, numRuns: 15, endOnFailure: true });
}, 240_000);
