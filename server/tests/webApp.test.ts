import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createApp } from '../src/app';
import { serveWebApp } from '../src/middleware/serveWebApp';
import { startTestServer, type TestServer } from './support/testServer';
import { BUNDLE_PATH, createMinimalWebBuild, WEB_FILES } from '../../dev/production/minimalWebBuild';

let server: TestServer;
let build, browser;

beforeAll(async () => {
  [server, build] = await Promise.all([startTestServer(), createMinimalWebBuild()]);
  browser = supertest(createApp(server.context, serveWebApp(build.webDirectory)));
});
afterAll(() => Promise.all([server.stop(), build.remove()]));

test.each(['/', '/routines/7?from=home.tab'])('the app route %s gives the page', async (urlPath) => {
  await browser
    .get(urlPath)
    .expect('Content-Type', /^text\/html/)
    .expect(200, WEB_FILES['/index.html']);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', undefined],
])('a client that accepts %s gets the encoding %s', async (acceptedEncodings, expectedEncoding) => {
  const { headers } = await browser
    .get(BUNDLE_PATH)
    .set('Accept-Encoding', acceptedEncodings)
    .expect('Vary', 'Accept-Encoding')
    .expect(200, WEB_FILES[BUNDLE_PATH]);

  expect(headers['content-encoding']).toBe(expectedEncoding);
});

test('compressed WebAssembly keeps the type that streaming compilation requires', async () => {
  await browser
    .get('/runtime/canvaskit.wasm')
    .expect('Content-Encoding', 'gzip')
    .expect('Content-Type', 'application/wasm');
});

test.each([
  [BUNDLE_PATH, 'public, max-age=31536000, immutable'],
  ['/', 'no-cache'],
  ['/service-worker.js', 'no-cache'],
  ['/runtime/canvaskit.wasm', 'no-cache'],
  ['/api/v1/health', 'no-store'],
])('%s has Cache-Control: %s', async (urlPath, expected) => {
  await browser.get(urlPath).expect('Cache-Control', expected).expect(200);
});

test.each(['/', BUNDLE_PATH])('%s is cross-origin isolated', async (urlPath) => {
  await browser
    .get(urlPath)
    .expect('Cross-Origin-Opener-Policy', 'same-origin')
    .expect('Cross-Origin-Embedder-Policy', 'require-corp');
});

test('the content policy allows no other origin and no inline script', async () => {
  const policy = (await browser.get('/')).headers['content-security-policy'];

  expect(policy).toContain("default-src 'self';script-src 'self' 'wasm-unsafe-eval';");
  expect(policy).not.toMatch(/https?:|wss?:|[*.]/);
});

test.each([
  ['get', '/missing.js', 404],
  ['get', '/api/v2/routines', 404],
  ['get', `${BUNDLE_PATH}.map`, 404],
  ['get', `/.source-maps/${path.basename(BUNDLE_PATH)}.map`, 404],
  ['get', '/%E0%A4%A', 400],
  ['post', '/', 404],
])('%s %s gives a %i in the API’s error shape', async (method, urlPath, expectedStatus) => {
  const { body } = await browser[method](urlPath).expect(expectedStatus);

  expect(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
});

test('a directory without a build is refused with the command that makes one', () => {
  expect(() => serveWebApp(server.context.settings.mediaDirectory)).toThrow('Run "npm run build" first.');
});

test('an API response cannot be sniffed, framed or run as a page', async () => {
  await browser
    .get('/api/v1/health')
    .expect('X-Content-Type-Options', 'nosniff')
    .expect('Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'");
});
