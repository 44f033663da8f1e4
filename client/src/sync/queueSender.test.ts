import { AxiosError } from 'axios';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAppStore } from '../store/store';
import { changeQueued } from '../store/syncQueueSlice';
import { createQueueSender } from './queueSender';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
});
afterEach(() => {
  vi.useRealTimers();
});

/** Queues one deletion for each of `sessionIds`, against an API that answers `getStatus(url)`. */
function startSender(sessionIds: string[], getStatus: (url: string) => number) {
  const requests = [];
  const api = {
    async request({ url }) {
      requests.push({ url, timeMs: Date.now() });
      const status = getStatus(url);
      if (status !== 204) throw new AxiosError('Request failed', undefined, undefined, undefined, { status });
    },
  };
  const store = createAppStore();
  const sender = createQueueSender(api, store, async () => {});
  for (const sessionId of sessionIds) store.dispatch(changeQueued({ type: 'deleteSession', sessionId }));
  return { requests, store, sender };
}

test('the retry delay doubles from one second up to five minutes', async () => {
  const { requests } = startSender(['first'], () => 500);
  await vi.advanceTimersByTimeAsync(30 * 60_000);

  for (const [index, expectedSec] of [1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300].entries()) {
    const delaySec = (requests[index + 1].timeMs - requests[index].timeMs) / 1000;
    expect(delaySec).toBeGreaterThanOrEqual(expectedSec);
    expect(delaySec).toBeLessThanOrEqual(expectedSec * 1.25);
  }
});

test('a change that always fails with a 500 does not block the next', async () => {
  const { store } = startSender(['failing', 'second'], (url) => (url.endsWith('failing') ? 500 : 204));
  await vi.advanceTimersByTimeAsync(0);
  expect(store.getState().syncQueue).toMatchObject([{ change: { sessionId: 'failing' } }]);
});

test('an outage costs one request for each attempt, however long the queue is', async () => {
  const { requests } = startSender(['first', 'second', 'third'], () => 503);
  await vi.advanceTimersByTimeAsync(0);
  expect(requests).toHaveLength(1);
});

test('a stopped sender does not retry', async () => {
  const { requests, sender } = startSender(['first'], () => 503);
  await vi.advanceTimersByTimeAsync(0);
  sender.stop();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(requests).toHaveLength(1);
});
