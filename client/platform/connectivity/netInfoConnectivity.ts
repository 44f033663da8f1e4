import NetInfo from '@react-native-community/netinfo';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import type { Connectivity } from '../../src/interfaces/Connectivity';

export function createNetInfoConnectivity(apiOrigin: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();

  // By default NetInfo probes a Google host. It must be configured before its first listener is added.
  NetInfo.configure({
    reachabilityUrl: `${apiOrigin}${API_BASE_PATH}/health`,
    useNativeReachability: false,
    // Android's events carry the system's verdict even so, and NetInfo reports a probe only when its result
    // changes. Reporting every probe corrects that verdict on a network that reaches our API but not Google.
    async reachabilityTest({ ok: isReachable }) {
      for (const listener of listeners) listener(isReachable);
      return isReachable;
    },
  });

  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = NetInfo.addEventListener(({ isInternetReachable }) => {
        if (isInternetReachable === false) listener(false);
      });
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
