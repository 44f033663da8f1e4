import { API_BASE_PATH } from '@glowstep/core/contract/media';
import type { ServerSettings } from '../config/settings';
import { computeHmac, isEqualInConstantTime } from '../security/hashing';

export const PUBLISHED_COVER_PATH = `${API_BASE_PATH}/covers`;

const NO_EXPIRY = 0;

function signMedia(secret: string, mediaId: string, expiresAtSec: number): string {
  return computeHmac(secret, 'media', `${mediaId}\n${expiresAtSec}`);
}

function formatMediaUrl(secret: string, mediaId: string, expiresAtSec: number): string {
  const signature = signMedia(secret, mediaId, expiresAtSec);
  return `${API_BASE_PATH}/media/${mediaId}?expires=${expiresAtSec}&signature=${signature}`;
}

export function createExpiringMediaUrl({ secret, limits }: ServerSettings, mediaId: string): string {
  return formatMediaUrl(secret, mediaId, Math.ceil(Date.now() / 1000) + limits.mediaUrlLifetimeSec);
}

/** A URL that does not expire and, unlike `PUBLISHED_COVER_PATH`, also serves the cover of a draft. */
export function createCoverUrl({ secret }: ServerSettings, mediaId: string): string {
  return formatMediaUrl(secret, mediaId, NO_EXPIRY);
}

export function isMediaSignatureValid(
  { secret }: ServerSettings,
  mediaId: string,
  expiresAtSec: number,
  signature: string,
): boolean {
  const isCurrent = expiresAtSec === NO_EXPIRY || expiresAtSec * 1000 > Date.now();
  return isCurrent && isEqualInConstantTime(signature, signMedia(secret, mediaId, expiresAtSec));
}
