import type { Adapter, AdapterPayload } from 'oidc-provider';

/** In-memory storage for one model of a local provider. The provider checks expiry itself. */
export function createProviderStorage(): Adapter {
  const payloads = new Map<string, AdapterPayload>();
  return {
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    findByUserCode: async () => undefined,
    async upsert(id, payload) {
      payloads.set(id, payload);
    },
    async consume(id) {
      payloads.set(id, { ...payloads.get(id), consumed: true });
    },
    async destroy(id) {
      payloads.delete(id);
    },
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}
