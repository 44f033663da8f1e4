import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/server/devSettings';
import { startHttpServer } from '../src/startHttpServer';

async function connectToEchoServer() {
  const listener = await startHttpServer(
    async (request, response) => response.end(await text(request)),
    LOOPBACK_HOST,
    0,
  );
  onTestFinished(listener.stop);
  const { port } = listener.httpServer.address();
  return { ...listener, port, socket: connect(port, LOOPBACK_HOST) };
}

test('stopping refuses new connections and lets a request in progress finish', async () => {
  const { httpServer, stop, port, socket } = await connectToEchoServer();
  socket.write('PUT / HTTP/1.1\r\nHost: glowstep.test\r\nContent-Length: 11\r\n\r\nfirst ');
  await once(httpServer, 'request');

  const stopped = stop();
  await expect(once(connect(port, LOOPBACK_HOST), 'connect')).rejects.toMatchObject({ code: 'ECONNREFUSED' });
  socket.write('count');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200 .*first count$/s);
  await stopped;
});

test('a request has no total timeout, but its headers and its idle time have one', async () => {
  const { httpServer, socket } = await connectToEchoServer();
  socket.destroy();

  expect(httpServer).toMatchObject({ requestTimeout: 0, headersTimeout: 60_000, timeout: 120_000 });
});

test.each([
  ['a request that is not HTTP', 400, 'DANCE\r\n\r\n'],
  ['an oversized header', 431, `GET / HTTP/1.1\r\nCookie: ${'x'.repeat(17_000)}\r\n\r\n`],
])('%s gives a %i in the API’s error shape', async (_name, expectedStatus, request) => {
  const { socket } = await connectToEchoServer();

  socket.write(request);
  const [headers, body] = (await text(socket)).split('\r\n\r\n');

  expect(headers).toContain(`HTTP/1.1 ${expectedStatus}`);
  expect(JSON.parse(body)).toEqual({ error: { code: 'invalidRequest', message: expect.any(String) } });
});
