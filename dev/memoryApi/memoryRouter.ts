import { randomUUID } from 'node:crypto';
import express, { Router, type Request, type RequestHandler } from 'express';
import type { SignInResult } from '@glowstep/core/contract/auth';
import type { Entitlement } from '@glowstep/core/contract/entitlement';
import type { ChapterProgress } from '@glowstep/core/contract/progress';
import type { Session } from '@glowstep/core/contract/sessions';
import { mergeProgress } from '@glowstep/core/progress/mergeProgress';
import { mergeSession } from '@glowstep/core/progress/mergeSession';
import { createNotFoundError } from '@glowstep/server/HttpError';
import { SAMPLE_DIRECTORY } from '../samples/manifest';
import { createSampleCatalogue, getSampleFileName } from './sampleCatalogue';

const NO_ENTITLEMENT: Omit<Entitlement, 'checkedAt'> = {
  active: false,
  productId: null,
  expiresAt: null,
  willRenew: false,
  managementUrl: null,
};

export function createMemoryAccount(): SignInResult {
  return {
    token: randomUUID(),
    user: {
      id: randomUUID(),
      email: 'sam@glowstep.test',
      displayName: 'Sam',
      level: 'new',
      favouriteStyles: ['kpop', 'hiphop'],
      weightKg: null,
      saveHistory: true,
      isEditor: false,
      createdAt: new Date().toISOString(),
    },
  };
}

/** Responds with the handler's result as JSON, or with 204 when it returns nothing. */
function respondWith(handler: (request: Request<{ id: string }>) => unknown): RequestHandler<{ id: string }> {
  return (request, response) => {
    const body = handler(request);
    response.status(body === undefined ? 204 : 200).json(body);
  };
}

/** The learner's routes for one account. It checks no token, code, input or signature. */
export function createMemoryRouter(account: SignInResult): Router {
  const routines = createSampleCatalogue();
  const sessions = new Map<string, Session>();
  const progress = new Map<string, ChapterProgress>();

  function getRoutine(routineId: string) {
    const routine = routines.find(({ id }) => id === routineId);
    if (!routine) throw createNotFoundError('Routine');
    return routine;
  }

  function describeChapter(chapterId: string) {
    const chapter = routines.flatMap(({ chapters }) => chapters).find(({ id }) => id === chapterId);
    if (!chapter) throw createNotFoundError('Chapter');
    const { routineId, title: chapterTitle } = chapter;
    return { routineId, routineTitle: getRoutine(routineId).title, chapterTitle };
  }

  function saveSession({ body }: Request): void {
    sessions.set(
      body.id,
      mergeSession(sessions.get(body.id), { ...body, ...describeChapter(body.chapterId) }),
    );
  }

  function saveProgress({ body }: Request): void {
    const { routineId } = describeChapter(body.chapterId);
    progress.set(body.chapterId, mergeProgress(progress.get(body.chapterId), { ...body, routineId }));
  }

  const listRoutines = () => routines.map(({ chapters, joinedMedia, ...routine }) => routine);
  const routes: ['get' | 'post' | 'patch' | 'delete', string, Parameters<typeof respondWith>[0]][] = [
    ['get', '/auth/providers', () => ({ providers: [] })],
    ['post', '/auth/codes', () => undefined],
    ['post', '/auth/tokens', () => account],
    ['delete', '/auth/tokens/current', () => undefined],
    ['get', '/profile', () => account.user],
    ['patch', '/profile', ({ body }) => Object.assign(account.user, body)],
    ['delete', '/profile', () => undefined],
    ['get', '/entitlement', () => ({ ...NO_ENTITLEMENT, checkedAt: new Date().toISOString() })],
    ['get', '/stores/:id/products', () => ({ productIds: [] })],
    ['get', '/routines', () => ({ items: listRoutines(), nextCursor: null })],
    ['get', '/routines/:id', ({ params }) => getRoutine(params.id)],
    ['get', '/progress', () => [...progress.values()]],
    ['post', '/progress', saveProgress],
    ['get', '/sessions', () => ({ items: [...sessions.values()].reverse(), nextCursor: null })],
    ['post', '/sessions', saveSession],
    ['delete', '/sessions', () => sessions.clear()],
    ['delete', '/sessions/:id', ({ params }) => void sessions.delete(params.id)],
  ];

  const router = Router().use(express.json());
  for (const [method, path, handler] of routes) router[method](path, respondWith(handler));
  return router.get('/media/:id', ({ params }, response) => {
    response.sendFile(getSampleFileName(params.id), { root: SAMPLE_DIRECTORY });
  });
}
