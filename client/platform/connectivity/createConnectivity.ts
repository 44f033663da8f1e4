import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../../src/interfaces/Connectivity';
import { createNetInfoConnectivity } from './netInfoConnectivity';

export function createConnectivity(apiOrigin: string): Connectivity {
  const connectivity = createNetInfoConnectivity(apiOrigin);
  return {
    subscribe(listener) {
      const unsubscribe = connectivity.subscribe(listener);
      // iOS delivers no network changes to an app in the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        subscription.remove();
      };
    },
  };
}
