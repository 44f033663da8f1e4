import type { TokenStore } from '../../src/interfaces/TokenStore';
import { CREDENTIALS_KEY, parseCredentials } from './parseCredentials';

export function createTokenStore(): TokenStore {
  return {
    async read() {
      try {
        return parseCredentials(localStorage.getItem(CREDENTIALS_KEY));
      } catch {
        return null;
      }
    },
    write: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    clear: async () => localStorage.removeItem(CREDENTIALS_KEY),
    subscribe(listener) {
      const handleStorageEvent = ({ key }: StorageEvent) => {
        // `key` is null when the whole storage was cleared.
        if (key === CREDENTIALS_KEY || key === null) listener();
      };
      window.addEventListener('storage', handleStorageEvent);
      return () => window.removeEventListener('storage', handleStorageEvent);
    },
  };
}
