import { configureStore } from '@reduxjs/toolkit';
import { practiceSlice } from './practiceSlice';
import { syncQueueSlice } from './syncQueueSlice';

export function createAppStore() {
  return configureStore({ reducer: { practice: practiceSlice.reducer, syncQueue: syncQueueSlice.reducer } });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type RootState = ReturnType<AppStore['getState']>;
