import { findFreePort } from '../../../../dev/server/findFreePort';
import { createLocalSignIn } from '../../../../dev/signIn/localSignIn';
import { insertRoutine } from '../catalogue';
import { buildProgress, buildSession } from '../practice';
import { startTestServer, type TestServer } from '../testServer';
import { EDITOR_ROUTES } from './editorRoutes';
import { PUBLIC_ROUTES } from './publicRoutes';
import { USER_ROUTES } from './userRoutes';

/**
 * One row for each route of the API. `createInput(fixture, caller)` gives the `params`, `query` and `body`
 * or `rawBody` of a well-formed request, and `status` is the answer to a caller who has `access`.
 */
export const ROUTE_TABLE = Object.entries({
  public: PUBLIC_ROUTES,
  user: USER_ROUTES,
  editor: EDITOR_ROUTES,
}).flatMap(([access, routes]) => Object.entries(routes).map(([name, row]) => ({ name, access, ...row })));

export async function startServerWithProviders(): Promise<TestServer> {
  const port = await findFreePort();
  const publicUrl = `http://127.0.0.1:${port}`;
  const { identityProviders, router } = createLocalSignIn(publicUrl);
  return startTestServer({
    settings: { port, publicUrl },
    adapters: { identityProviders },
    webHandler: router,
  });
}

/** An account for each role. The learner, who comes last, has practised a chapter that is now locked. */
export async function createRouteFixture(server: TestServer) {
  const accounts = {
    stranger: undefined,
    anotherLearner: await server.createAccount(),
    lapsedSubscriber: await server.createSubscriber('expired'),
    currentSubscriber: await server.createSubscriber('active'),
    editor: await server.createAccount({ isEditor: true }),
    learner: await server.createAccount(),
  };
  const [lockedChapter] = (await insertRoutine({ isFree: false })).chapters;
  const session = buildSession(lockedChapter.id);
  await accounts.learner.api.post('/sessions').send(session).expect(204);
  await accounts.learner.api.post('/progress').send(buildProgress(lockedChapter.id)).expect(204);
  return { server, accounts, lockedChapter, session };
}

export function sendRouteRequest(
  server: TestServer,
  routeName: string,
  { params, query, body, rawBody },
  caller,
) {
  const [method, pattern] = routeName.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(params[name]));
  const request = server.anonymous[method.toLowerCase()](path).query(query ?? {});
  if (caller) request.auth(caller.token, { type: 'bearer' });
  return body === undefined ? request.send(rawBody) : request.type('json').send(JSON.stringify(body));
}
