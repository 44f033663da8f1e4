import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import express, { type RequestHandler } from 'express';
import { pino } from 'pino';
import type { SignInResult } from '@glowstep/core/contract/auth';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { HttpError } from '@glowstep/server/HttpError';
import { handleErrors } from '@glowstep/server/middleware/handleErrors';
import { serveWebApp } from '@glowstep/server/middleware/serveWebApp';
import { createMemoryAccount, createMemoryRouter } from './memoryRouter';

const ERRORS = {
  fail: new HttpError(500, 'internalError', 'The in-memory API is set to fail.'),
  refuse: new HttpError(401, 'unauthorized', 'The in-memory API is set to refuse.'),
};

interface ApiBehavior {
  delayMs?: number;
  outcome?: keyof typeof ERRORS;
}

export interface MemoryApi {
  origin: string;
  account: SignInResult;
  /** Applies to every later request but the health check. `{}` restores normal responses. */
  setBehavior(behavior: ApiBehavior): void;
  stop(): void;
}

/** Serves the web export in `webDirectory`, with an API that needs no database. */
export async function startMemoryApi(webDirectory: string): Promise<MemoryApi> {
  const account = createMemoryAccount();
  let currentBehavior: ApiBehavior = {};

  const applyBehavior: RequestHandler = async (_request, _response, next) => {
    const { delayMs = 0, outcome } = currentBehavior;
    await sleep(delayMs, undefined, { ref: false });
    next(outcome && ERRORS[outcome]);
  };

  const server = express()
    .get(`${API_BASE_PATH}/health`, (_request, response) => void response.json({ status: 'ok' }))
    .use(API_BASE_PATH, applyBehavior, createMemoryRouter(account))
    .use('/dev', (_request, response) => void response.sendStatus(404))
    .use(serveWebApp(webDirectory))
    .use(handleErrors(pino({ level: 'silent' })))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    account,
    setBehavior(behavior) {
      currentBehavior = behavior;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
