import { once } from 'node:events';
import { createServer, STATUS_CODES, type RequestListener, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { ConfigurationError } from './config/environment';
import { HttpError } from './HttpError';

const HTTP_TIMEOUTS = {
  // The default of five minutes would abort a slow video upload. The idle timeout ends a stalled one.
  requestTimeout: 0,
  headersTimeout: 60_000,
  // Above the usual 60 s of reverse proxies, so that none reuses a connection that is being closed.
  keepAliveTimeout: 65_000,
};
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_GRACE_MS = 10_000;

const STATUS_BY_CLIENT_ERROR_CODE: Partial<Record<string, number>> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

export interface HttpListener {
  httpServer: Server;
  /** Refuses new connections, and gives requests in progress `SHUTDOWN_GRACE_MS` to finish. */
  stop(): Promise<void>;
}

/** Answers requests that Node's parser rejects, which by default get no body. */
function sendClientError({ code = '' }: NodeJS.ErrnoException, socket: Duplex): void {
  const status = STATUS_BY_CLIENT_ERROR_CODE[code] ?? 400;
  const body = JSON.stringify(new HttpError(status, 'invalidRequest', `${STATUS_CODES[status]}.`).toBody());
  const headers = `Connection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
  if (socket.writable)
    socket.write(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${headers}\r\n\r\n${body}`);
  socket.destroy();
}

function describeListenFailure({ code }: NodeJS.ErrnoException, host: string, port: number): string {
  return code === 'EADDRINUSE'
    ? `Port ${port} is already in use on ${host}. Stop the other process, or set PORT to a free port.`
    : `Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`;
}

export async function startHttpServer(
  app: RequestListener,
  host: string,
  port: number,
): Promise<HttpListener> {
  let activeRequestCount = 0;
  const httpServer = createServer(HTTP_TIMEOUTS, (request, response) => {
    activeRequestCount += 1;
    response.on('close', () => (activeRequestCount -= 1));
    if (!httpServer.listening) response.setHeader('Connection', 'close');
    app(request, response);
  });
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  httpServer.on('clientError', sendClientError);

  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new ConfigurationError(describeListenFailure(error as Error, host, port));
  }

  async function stop(): Promise<void> {
    // The "close" event is not awaited: it also waits for sockets on which no request was ever sent.
    httpServer.close();
    const deadline = Date.now() + SHUTDOWN_GRACE_MS;
    while (activeRequestCount > 0 && Date.now() < deadline) await setTimeout(20);
    httpServer.closeAllConnections();
  }

  return { httpServer, stop };
}
