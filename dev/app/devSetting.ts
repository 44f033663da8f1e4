import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

export interface DevSetting<Value> {
  get(): Value;
  set(value: Value): void;
  subscribe(listener: () => void): () => void;
}

const pendingLoads: Promise<void>[] = [];

/** A persisted setting of a stand-in. Browser tests preset it as JSON in localStorage, at `glowstep.dev.<name>`. */
export function createDevSetting<Value>(name: string, defaultValue: Value): DevSetting<Value> {
  const storageKey = `glowstep.dev.${name}`;
  const listeners = new Set<() => void>();
  let currentValue = defaultValue;

  pendingLoads.push(
    AsyncStorage.getItem(storageKey).then((json) => {
      if (json !== null) currentValue = JSON.parse(json) as Value;
    }),
  );

  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      for (const listener of listeners) listener();
      void AsyncStorage.setItem(storageKey, JSON.stringify(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The dev app renders only after this resolves. */
export async function waitForDevSettings(): Promise<void> {
  await Promise.all(pendingLoads);
}

export function useDevSetting<Value>(setting: DevSetting<Value>): Value {
  return useSyncExternalStore(setting.subscribe, setting.get);
}
