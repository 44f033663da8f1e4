import { randomUUID } from 'node:crypto';
import { setImmediate as waitForWrites } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { CATALOGUE_PAGE_SIZE } from '@glowstep/core/contract/routines';
import { HISTORY_PAGE_SIZE, MAX_TIP_COUNT, MAX_TIP_LENGTH } from '@glowstep/core/contract/sessions';
import { createSampleCatalogue } from '../../dev/memoryApi/sampleCatalogue';
import { buildProgress, buildSession } from '../../server/tests/support/practice';
import { createQueryClient } from '../src/services/queryClient';
import { pruneRoutineDetails } from '../src/services/routines';
import { persistQueryCache } from '../src/storage/persistQueryCache';
import { createScopedStorage } from '../src/storage/scopedStorage';
import { createMemoryStorage } from './support/memoryStorage';

const [ROUTINE_DETAIL] = createSampleCatalogue();

async function launchClient(storage) {
  await waitForWrites();
  const queryClient = createQueryClient();
  await persistQueryCache(queryClient, createScopedStorage(storage, 'cache.'));
  return queryClient;
}

function splitIntoPages(items, pageSize: number, cursorPrefix = 'after') {
  const pageCount = Math.ceil(items.length / pageSize);
  const getCursor = (index) => (index > 0 && index < pageCount ? `${cursorPrefix}-${index}` : null);
  const pages = Array.from({ length: pageCount }, (_, index) => ({
    items: items.slice(index * pageSize, (index + 1) * pageSize),
    nextCursor: getCursor(index + 1),
  }));
  return { pages, pageParams: pages.map((_, index) => getCursor(index)) };
}

function createRoutine() {
  const { chapters, joinedMedia, ...routine } = ROUTINE_DETAIL;
  const coverUrl = `/api/v1/media/${randomUUID()}.jpg?expires=0&signature=${'s'.repeat(64)}`;
  return {
    ...routine,
    id: randomUUID(),
    coverUrl,
    chapterIds: Array.from({ length: 8 }, () => randomUUID()),
  };
}

function createLongestSession() {
  const tips = Array(MAX_TIP_COUNT).fill('ü'.repeat(MAX_TIP_LENGTH));
  return {
    ...buildSession(randomUUID(), { tips }),
    routineId: randomUUID(),
    routineTitle: 'Night Bus',
    chapterTitle: 'Intro',
  };
}

async function storeLargeAccount() {
  const storage = createMemoryStorage();
  const queryClient = await launchClient(storage);
  const sessions = Array.from({ length: 5000 }, createLongestSession);
  queryClient.setQueryData(
    ['catalogue'],
    splitIntoPages(Array.from({ length: 2000 }, createRoutine), CATALOGUE_PAGE_SIZE),
  );
  queryClient.setQueryData(['sessions'], splitIntoPages(sessions, HISTORY_PAGE_SIZE));
  queryClient.setQueryData(
    ['progress'],
    sessions.map(({ chapterId, routineId }) => ({ ...buildProgress(chapterId), routineId })),
  );
  for (let index = 0; index < 250; index++) queryClient.setQueryData(['routine', index], ROUTINE_DETAIL);
  await waitForWrites();
  return { storage, sessions };
}

test("2,000 routines and 5,000 sessions leave 1 MB of Android's 6 MB free, with no value over 1 MB", async () => {
  const { storage } = await storeLargeAccount();
  const sizes = [...storage.values].map(([key, text]) => Buffer.byteLength(key + text));
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(5_000_000);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('a large account restores its whole catalogue, its progress and its newest sessions', async () => {
  const { storage, sessions } = await storeLargeAccount();
  const queryClient = await launchClient(storage);
  const getItems = (name) => queryClient.getQueryData([name]).pages.flatMap(({ items }) => items);
  expect(getItems('catalogue')).toHaveLength(2000);
  expect(queryClient.getQueryData(['progress'])).toHaveLength(5000);
  expect(getItems('sessions').slice(0, 1000)).toEqual(sessions.slice(0, 1000));
});

test('a change to one page rewrites only that page', async () => {
  const storage = createMemoryStorage();
  (await launchClient(storage)).setQueryData(['sessions'], splitIntoPages([1, 2, 3, 4], 2));
  const queryClient = await launchClient(storage);
  const multiSet = vi.spyOn(storage, 'multiSet');

  queryClient.setQueryData(['sessions'], splitIntoPages([0, 2, 3, 4], 2));
  await waitForWrites();

  expect(multiSet.mock.calls).toEqual([[[['cache.["sessions"].0', expect.any(String)]]]]);
});

test("pages of another tab's fetch are not joined to this one's", async () => {
  const [storage, otherStorage] = [createMemoryStorage(), createMemoryStorage()];
  (await launchClient(storage)).setQueryData(['sessions'], splitIntoPages([1, 2, 3, 4], 2));
  (await launchClient(otherStorage)).setQueryData(['sessions'], splitIntoPages([0, 1, 2, 3], 2, 'other'));
  await waitForWrites();
  storage.values.set('cache.["sessions"].1', otherStorage.values.get('cache.["sessions"].1'));

  const { pages } = (await launchClient(storage)).getQueryData(['sessions']);

  expect(pages).toMatchObject([{ items: [1, 2] }]);
});

test('a record in version 1 of the stored format is restored as stale data', async () => {
  const text =
    '{"version":1,"value":{"queryKey":["profile"],"updatedAt":1,"data":{"level":"new"},"page":null}}';
  const queryClient = await launchClient(createMemoryStorage(new Map([['cache.["profile"].0', text]])));
  expect(queryClient.getQueryState(['profile'])).toMatchObject({
    data: { level: 'new' },
    isInvalidated: true,
  });
});

test.each([
  '',
  'null',
  '{"version":1',
  '{"version":1,"value":{}}',
  '{"version":1}',
  '{"version":2,"value":{}}',
])('the unreadable record %j is skipped', async (text) => {
  const queryClient = await launchClient(createMemoryStorage(new Map([['cache.["profile"].0', text]])));
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('pruning keeps the 50 newest routine details and those with a stored video', async () => {
  const storage = createMemoryStorage();
  const queryClient = await launchClient(storage);
  for (let index = 0; index < 52; index++) {
    queryClient.setQueryData(
      ['routine', index],
      { chapters: [{ videoUrl: `${index}.mp4` }] },
      { updatedAt: index },
    );
  }

  await pruneRoutineDetails(queryClient, {
    findUri: async (url) => (url === '0.mp4' ? 'file:///0.mp4' : null),
  });

  const restoredClient = await launchClient(storage);
  const isRestored = (index) => restoredClient.getQueryData(['routine', index]) !== undefined;
  expect([0, 1, 2].map(isRestored)).toEqual([true, false, true]);
});
