import type { AxiosInstance } from 'axios';
import { createSerialRunner } from '../storage/serialRunner';
import { subscribeToSyncQueue, type AppStore } from '../store/store';
import { entryAccepted, entryRefused, type QueueEntry } from '../store/syncQueueSlice';
import type { Change } from './changes';
import { sendChange } from './sendChange';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

export interface QueueSender {
  /** Sends the whole queue now, without waiting for a backoff. Resolves after the attempt. */
  sendQueue(): Promise<void>;
  stop(): void;
}

/** Exponential, with jitter so that devices do not all return at once after an outage. */
function getRetryDelayMs(retryCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS) * (1 + Math.random() / 4);
}

/** Sends each new queue entry, one at a time. `onAccepted` finishes before the entry leaves the queue. */
export function createQueueSender(
  api: AxiosInstance,
  store: AppStore,
  onAccepted: (change: Change) => Promise<void>,
): QueueSender {
  const deferredIds = new Set<string>();
  const runInOrder = createSerialRunner();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;
  let isStopped = false;

  const getPendingEntries = () => store.getState().syncQueue.filter(({ isRefused }) => !isRefused);
  const getNextEntry = () => getPendingEntries().find(({ id }) => !deferredIds.has(id));

  async function sendEntry({ id, change }: QueueEntry): Promise<void> {
    switch (await sendChange(api, change)) {
      case 'accepted':
        await onAccepted(change);
        store.dispatch(entryAccepted(id));
        break;
      case 'refused':
        store.dispatch(entryRefused(id));
        break;
      case 'failed':
        deferredIds.add(id);
        break;
      case 'unavailable':
        for (const entry of getPendingEntries()) deferredIds.add(entry.id);
    }
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function sendEntries(): Promise<void> {
    for (let entry = getNextEntry(); entry && !isStopped; entry = getNextEntry()) await sendEntry(entry);
    if (isStopped || getPendingEntries().length === 0) {
      cancelRetry();
      retryCount = 0;
    } else {
      retryTimer ??= setTimeout(() => void sendQueue(), getRetryDelayMs(retryCount++));
    }
  }

  function sendQueue(): Promise<void> {
    return runInOrder(() => {
      cancelRetry();
      deferredIds.clear();
      return sendEntries();
    });
  }

  const unsubscribe = subscribeToSyncQueue(store, () => void runInOrder(sendEntries));

  return {
    sendQueue,
    stop() {
      isStopped = true;
      cancelRetry();
      unsubscribe();
    },
  };
}
