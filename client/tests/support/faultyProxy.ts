import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

export const FAULTS = [
  'lostRequest',
  'lostReply',
  'repeated',
  'late',
  'serverError',
  'captivePortal',
] as const;
export type Fault = (typeof FAULTS)[number] | 'none';

export type FaultyProxy = Awaited<ReturnType<typeof startFaultyProxy>>;

/** A loopback proxy in front of the API that applies `selectFault(request)` to each request. */
export async function startFaultyProxy(targetOrigin: string) {
  const lateRequests: (() => Promise<unknown>)[] = [];

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const body = (await text(request)) || undefined;
    const forwardRequest = async () => {
      const reply = await fetch(targetOrigin + url, {
        method,
        body,
        headers: { Authorization: headers.authorization ?? '', 'Content-Type': 'application/json' },
      });
      return { status: reply.status, body: await reply.text() };
    };

    const fault = proxy.selectFault(request);
    if (fault === 'serverError') return response.writeHead(500).end();
    if (fault === 'captivePortal')
      return response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>');
    if (fault === 'late') lateRequests.push(forwardRequest);
    if (fault === 'late' || fault === 'lostRequest') return response.destroy();

    const [reply] = await Promise.all([forwardRequest(), fault === 'repeated' && forwardRequest()]);
    if (fault === 'lostReply') return response.destroy();
    await proxy.beforeReply(request);
    return response.writeHead(reply.status, { 'Content-Type': 'application/json' }).end(reply.body);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const proxy = {
    origin: `http://127.0.0.1:${server.address().port}`,
    selectFault: (_request): Fault => 'none',
    beforeReply: async (_request) => {},
    setFault(fault: Fault) {
      proxy.selectFault = () => fault;
    },
    /** Resolves, once the server has answered the next `method` request, to a function that passes its reply on. */
    holdNextReply: (method: string) =>
      new Promise<() => void>((resolve) => {
        proxy.beforeReply = async (request) => {
          if (request.method !== method) return;
          proxy.beforeReply = async () => {};
          await new Promise<void>(resolve);
        };
      }),
    /** Delivers the requests that the device had given up on. */
    deliverLateRequests: () => Promise.all(lateRequests.splice(0).map((forwardRequest) => forwardRequest())),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return proxy;
}
