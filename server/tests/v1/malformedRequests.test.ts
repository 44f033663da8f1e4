import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_JSON_BODY_BYTES } from '../../src/config/limits';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import {
  createRouteFixture,
  ROUTE_TABLE,
  sendRouteRequest,
  startServerWithProviders,
} from '../support/routeTable/routeTable';
import type { TestServer } from '../support/testServer';

const VALUES_PER_LOCATION = 8;

const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  "'",
  '$1',
  '%',
  'a/../b',
  'NaN',
  '-1',
  '1e999',
  '1,5',
  '__proto__',
  '2026-02-30T00:00:00.000Z',
  '9'.repeat(400),
  '💃'.repeat(300),
];
const EDGE_VALUES = [
  null,
  true,
  -1,
  0,
  0.5,
  2 ** 31,
  1e308,
  5e-324,
  '\ud800',
  [],
  [[]],
  [null],
  {},
  { toString: 1, valueOf: 1 },
  { constructor: 1 },
  [{ constructor: 1 }],
];

const textArbitrary = fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' }));
const ARBITRARY_BY_PART = {
  params: textArbitrary,
  query: fc.oneof(textArbitrary, fc.array(textArbitrary, { maxLength: 2 })),
  body: fc.oneof(textArbitrary, fc.constantFrom(undefined, ...EDGE_VALUES), fc.jsonValue()),
  rawBody: fc.oneof(fc.uint8Array(), fc.json()).map((content) => Buffer.from(content)),
};

const ERROR_BODY = { error: { code: expect.any(String), message: expect.any(String) } };

let server: TestServer;

beforeAll(async () => {
  server = await startServerWithProviders();
});
afterAll(() => server.stop());

function listNestedLocations(value: unknown, location: string[]): string[][] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [location, ...entries.flatMap(([key, item]) => listNestedLocations(item, [...location, key]))];
}

/** The key paths in `input` of every value that a client controls. */
function listLocations(routeName: string, input): string[][] {
  return [
    ...[...routeName.matchAll(/:(\w+)/g)].map(([, name]) => ['params', name]),
    ...Object.keys(input.query ?? {}).map((name) => ['query', name]),
    ...(input.body ? listNestedLocations(input.body, ['body']) : []),
    ...(input.rawBody ? [['rawBody']] : []),
  ];
}

function replaceValue(target, [key, ...remainingKeys]: string[], value: unknown) {
  if (key === undefined) return value;
  return Object.assign(Array.isArray(target) ? [] : {}, target, {
    [key]: replaceValue(target[key], remainingKeys, value),
  });
}

const routesWithInput = ROUTE_TABLE.filter(({ createInput }) => createInput);

test.for(routesWithInput.map((route, index) => [route.name, route, index]))(
  '%s answers malformed input without a server error',
  async ([name, { createInput, needsFfmpeg }, routeIndex], testContext) => {
    if (needsFfmpeg) skipWithoutFfmpeg(testContext);
    const fixture = await createRouteFixture(server);
    const { editor } = fixture.accounts;
    const input = await createInput(fixture, editor);

    for (const [locationIndex, location] of listLocations(name, input).entries()) {
      const seed = routeIndex * 100 + locationIndex;
      for (const value of fc.sample(ARBITRARY_BY_PART[location[0]], { seed, numRuns: VALUES_PER_LOCATION })) {
        const { status, body } = await sendRouteRequest(
          server,
          name,
          replaceValue(input, location, value),
          editor,
        );

        const description = `${location.join('.')} = ${JSON.stringify(value)}`;
        expect(status, description).toBeLessThan(500);
        if (status >= 400) expect(body, description).toMatchObject(ERROR_BODY);
      }
    }
  },
);

const OVERSIZED_JSON = JSON.stringify({ email: 'x'.repeat(MAX_JSON_BODY_BYTES) });

test.each([
  ['truncated JSON', 400, '{"email":', {}],
  ['an empty body', 400, '', {}],
  ['a form', 400, 'email=mia@glowstep.test', { 'Content-Type': 'application/x-www-form-urlencoded' }],
  ['an object that cannot be cast to text', 400, '{"email":{"toString":1}}', {}],
  ['keys of Object.prototype', 400, '{"__proto__":{"email":"mia@glowstep.test"},"constructor":1}', {}],
  ['30,000 nested arrays', 400, `{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, {}],
  ['a corrupt gzip stream', 400, '{}', { 'Content-Encoding': 'gzip' }],
  ['an unknown charset', 415, '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
  ['a body past the size limit', 413, OVERSIZED_JSON, {}],
  ['a body that inflates past the size limit', 413, gzipSync(OVERSIZED_JSON), { 'Content-Encoding': 'gzip' }],
])('%s gives a %i', async (_name, expectedStatus, body, headers) => {
  const response = await fetch(`${server.origin}/api/v1/auth/codes`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body,
  });

  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toMatchObject(ERROR_BODY);
});

test('an array past the length limit is refused before its items are validated', async () => {
  const { api } = await server.createAccount();

  await api
    .patch('/profile')
    .send({ favouriteStyles: Array(501).fill('waltz') })
    .expect(413, { error: { code: 'tooLarge', message: 'favouriteStyles has more than 500 items.' } });
});

test.each([
  ['/routines/%E0%A4%A', 400],
  ['/covers/%00', 404],
  ['/unknown', 404],
])('the path %s gives a %i', async (path, expectedStatus) => {
  const { api } = await server.createAccount();

  expect((await api.get(path).expect(expectedStatus)).body).toMatchObject(ERROR_BODY);
});
