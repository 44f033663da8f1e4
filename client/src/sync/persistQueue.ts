import { array, lazy, number, object, string, type ObjectSchema } from 'yup';
import { PRACTICE_MODES, STAGES } from '@glowstep/core/contract/enums';
import { createEnumField } from '@glowstep/core/contract/fields';
import type { ScopedStorage } from '../storage/scopedStorage';
import { createSerialRunner } from '../storage/serialRunner';
import { createStoredFormat } from '../storage/storedFormat';
import { subscribeToSyncQueue, type AppStore } from '../store/store';
import { entriesRestored } from '../store/syncQueueSlice';
import type { Change } from './changes';

const textField = string().defined();
const numberField = number().defined();

/** Shapes without the contract's limits, so that a row which the server refuses still loads. */
const CHANGE_SCHEMAS: { [Type in Change['type']]: ObjectSchema<Extract<Change, { type: Type }>> } = {
  saveSession: object({
    type: createEnumField(['saveSession']),
    session: object({
      id: textField,
      chapterId: textField,
      routineId: textField,
      routineTitle: textField,
      chapterTitle: textField,
      mode: createEnumField(PRACTICE_MODES),
      tempo: numberField,
      durationSec: numberField,
      score: numberField.nullable(),
      caloriesKcal: numberField.nullable(),
      startedAt: textField,
      tips: array(textField).defined(),
    }),
  }),
  saveProgress: object({
    type: createEnumField(['saveProgress']),
    progress: object({
      chapterId: textField,
      routineId: textField,
      stage: createEnumField(STAGES),
      bestScore: numberField,
      highestTempo: numberField,
      updatedAt: textField,
    }),
  }),
  deleteSession: object({ type: createEnumField(['deleteSession']), sessionId: textField }),
  deleteHistory: object({ type: createEnumField(['deleteHistory']), until: textField }),
};

const changeFormat = createStoredFormat<Change>(
  1,
  lazy((change: Change) => CHANGE_SCHEMAS[change.type]),
);

export interface PersistedQueue {
  /** Adds the stored entries that this store has not seen, such as those of a closed browser tab. */
  restore(): Promise<void>;
}

/**
 * Mirrors the store's queue to the device. Each revision has its own key and is never rewritten, so two
 * browser tabs cannot overwrite each other's changes.
 */
export function persistQueue(
  store: AppStore,
  storage: ScopedStorage,
  onWriteError: () => void,
): PersistedQueue {
  const seenIds = new Set<string>();
  const storedIds = new Set<string>();
  const runInOrder = createSerialRunner();

  // After a failure `storedIds` is unchanged, so the next write includes this one's entries.
  async function writeDifference(): Promise<void> {
    const entries = store.getState().syncQueue;
    const queuedIds = new Set(entries.map(({ id }) => id));
    const addedEntries = entries.filter(({ id }) => !storedIds.has(id));
    const removedIds = [...storedIds].filter((id) => !queuedIds.has(id));
    for (const { id } of addedEntries) seenIds.add(id);
    await storage.update(
      addedEntries.map(({ id, change }) => [id, changeFormat.serialize(change)]),
      removedIds,
    );
    for (const { id } of addedEntries) storedIds.add(id);
    for (const id of removedIds) storedIds.delete(id);
  }

  subscribeToSyncQueue(store, () => void runInOrder(writeDifference).catch(onWriteError));

  return {
    async restore() {
      const entries = (await storage.readAll()).flatMap(([id, text]) => {
        const change = seenIds.has(id) ? undefined : changeFormat.parse(text);
        return change ? { id, change, isRefused: false } : [];
      });
      for (const { id } of entries) {
        seenIds.add(id);
        storedIds.add(id);
      }
      if (entries.length > 0) store.dispatch(entriesRestored(entries));
    },
  };
}
