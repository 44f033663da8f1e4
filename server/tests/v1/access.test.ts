import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApiRouter } from '../../src/api/v1';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import { listRoutes } from '../support/routeTable/listRoutes';
import {
  createRouteFixture,
  ROUTE_TABLE,
  sendRouteRequest,
  startServerWithProviders,
} from '../support/routeTable/routeTable';
import type { TestServer } from '../support/testServer';

const REFUSALS_BY_ACCESS = {
  public: {},
  user: { stranger: 401 },
  editor: { stranger: 401, learner: 403, anotherLearner: 403, lapsedSubscriber: 403, currentSubscriber: 403 },
};

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithProviders();
});
afterAll(() => server.stop());

function fetchPersonalData({ api }) {
  return Promise.all(['/profile', '/sessions', '/progress'].map(async (path) => (await api.get(path)).body));
}

test('the table has a row for every route', () => {
  expect(ROUTE_TABLE.map(({ name }) => name).sort()).toEqual(
    listRoutes(createApiRouter(server.context)).sort(),
  );
});

test.for(ROUTE_TABLE.map((route) => [route.name, route]))(
  '%s gives each role only what it may have',
  async ([name, { access, status, createInput, needsFfmpeg, rolesWithLockedMedia = [] }], testContext) => {
    if (needsFfmpeg) skipWithoutFfmpeg(testContext);
    const fixture = await createRouteFixture(server);
    const { accounts, lockedChapter, session } = fixture;
    const learnerData = await fetchPersonalData(accounts.learner);

    for (const [role, caller] of Object.entries(accounts)) {
      if (role === 'learner')
        expect(await fetchPersonalData(caller), 'after the other roles').toEqual(learnerData);

      const response = await sendRouteRequest(
        server,
        name,
        (await createInput?.(fixture, caller)) ?? {},
        caller,
      );
      const { text = '' } = response;

      expect(response.status, `${role}: ${text}`).toBe(REFUSALS_BY_ACCESS[access][role] ?? status);
      expect(text.includes(lockedChapter.videoMediaId), role).toBe(rolesWithLockedMedia.includes(role));
      if (role !== 'learner')
        expect(text, role).not.toMatch(new RegExp(`${accounts.learner.user.id}|${session.id}`));
    }
  },
);
