import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../../src/interfaces/Connectivity';
import { createNetInfoConnectivity } from './netInfoConnectivity';

/** NetInfo ignores these events in browsers that have `navigator.connection`. */
const CONNECTION_EVENTS = ['online', 'offline'];

export function createConnectivity(apiOrigin: string): Connectivity {
  const connectivity = createNetInfoConnectivity(apiOrigin);
  return {
    subscribe(listener) {
      const unsubscribe = connectivity.subscribe(listener);
      const refreshState = () => void NetInfo.refresh();
      for (const eventName of CONNECTION_EVENTS) window.addEventListener(eventName, refreshState);
      return () => {
        unsubscribe();
        for (const eventName of CONNECTION_EVENTS) window.removeEventListener(eventName, refreshState);
      };
    },
  };
}
