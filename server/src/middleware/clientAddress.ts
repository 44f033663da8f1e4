import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The subject of per-client rate limits. An IPv6 client can use any address in its /64, so that counts as one. */
export function getClientAddress({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}
