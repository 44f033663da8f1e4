import { configureStore } from '@reduxjs/toolkit';
import { practiceSlice } from './practiceSlice';
import { syncQueueSlice } from './syncQueueSlice';

export function createAppStore() {
  return configureStore({ reducer: { practice: practiceSlice.reducer, syncQueue: syncQueueSlice.reducer } });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;

/** Calls `listener` when the sync queue changes, and not for the far more frequent practice actions. */
export function subscribeToSyncQueue(store: AppStore, listener: () => void): () => void {
  let previousQueue = store.getState().syncQueue;
  return store.subscribe(() => {
    if (store.getState().syncQueue === previousQueue) return;
    previousQueue = store.getState().syncQueue;
    listener();
  });
}
