import { createLocalPurchase } from '../../../../dev/stores/localStore';
import { LOCAL_STORE_NAME } from '../../../../dev/stores/localStoreContract';
import { buildProgress } from '../practice';

export const PAGE_QUERY = { cursor: '2999-01-01T00:00:00.000Z_00000000-0000-0000-0000-000000000000' };

/** Every role names the same locked routine, and the learner's session. */
export const USER_ROUTES = {
  'DELETE /auth/tokens/current': { status: 204 },
  'GET /profile': { status: 200 },
  'PATCH /profile': {
    status: 200,
    createInput: () => ({
      body: { displayName: 'Mia', level: 'some', favouriteStyles: ['afro'], weightKg: 60, saveHistory: true },
    }),
  },
  'DELETE /profile': { status: 204 },
  'GET /routines': { status: 200, createInput: () => ({ query: PAGE_QUERY }) },
  'GET /routines/:routineId': {
    status: 200,
    rolesWithLockedMedia: ['currentSubscriber'],
    createInput: ({ lockedChapter }) => ({ params: { routineId: lockedChapter.routineId } }),
  },
  'GET /sessions': { status: 200, createInput: () => ({ query: PAGE_QUERY }) },
  'GET /sessions/durations': {
    status: 200,
    createInput: ({ session }) => ({ query: { before: session.startedAt } }),
  },
  'POST /sessions': { status: 204, createInput: ({ session }) => ({ body: { ...session, score: 100 } }) },
  'DELETE /sessions': {
    status: 204,
    createInput: ({ session }) => ({ query: { until: session.startedAt } }),
  },
  'DELETE /sessions/:sessionId': {
    status: 204,
    createInput: ({ session }) => ({ params: { sessionId: session.id } }),
  },
  'GET /progress': { status: 200 },
  'POST /progress': {
    status: 204,
    createInput: ({ lockedChapter }) => ({ body: buildProgress(lockedChapter.id, { bestScore: 100 }) }),
  },
  'GET /entitlement': { status: 200 },
  'GET /stores/:store/products': {
    status: 200,
    createInput: () => ({ params: { store: LOCAL_STORE_NAME } }),
  },
  'POST /stores/:store/purchases': {
    status: 200,
    async createInput({ accounts }, caller) {
      const accountId = (caller ?? accounts.learner).user.id;
      const { id } = await createLocalPurchase({ accountId, productId: 'monthly', state: 'active' });
      return { params: { store: LOCAL_STORE_NAME }, body: { proof: id, isRestore: false } };
    },
  },
};
