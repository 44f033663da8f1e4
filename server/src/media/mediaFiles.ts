import { randomUUID } from 'node:crypto';
import { open, rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createRefusal } from '../studio/refusal';

export const MEDIA_ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(?:upload|mp4|json|jpg)/;

type MediaExtension = 'upload' | 'mp4' | 'json' | 'jpg';

const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT'];
const MIN_FREE_BYTES = 1024 * 1024;

async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath);
  await handle.sync().finally(() => handle.close());
}

/** ffmpeg's errors carry no errno, so the free space is checked as well. */
async function isStorageFull(mediaDirectory: string, error: unknown): Promise<boolean> {
  if (STORAGE_FULL_CODES.includes((error as NodeJS.ErrnoException).code ?? '')) return true;
  const { bavail, bsize } = await statfs(mediaDirectory);
  return bavail * bsize < MIN_FREE_BYTES;
}

export async function deleteMedia(mediaDirectory: string, mediaId: string): Promise<void> {
  await rm(path.join(mediaDirectory, mediaId), { force: true });
}

/**
 * Has `write` create a media file, and resolves to its id once it would survive a power failure.
 * Nothing refers to the id before then, so a file that a killed process leaves half-written is never served.
 */
export async function createMedia(
  mediaDirectory: string,
  extension: MediaExtension,
  write: (filePath: string) => Promise<unknown>,
): Promise<string> {
  const mediaId = `${randomUUID()}.${extension}`;
  const filePath = path.join(mediaDirectory, mediaId);
  try {
    await write(filePath);
    await flushToDisk(filePath);
    await flushToDisk(mediaDirectory);
    return mediaId;
  } catch (error) {
    const isFull = await isStorageFull(mediaDirectory, error);
    await deleteMedia(mediaDirectory, mediaId);
    throw isFull ? createRefusal({ code: 'storageFull' }) : error;
  }
}

export function writeMedia(
  mediaDirectory: string,
  extension: MediaExtension,
  content: string | Buffer | AsyncIterable<Buffer>,
): Promise<string> {
  return createMedia(mediaDirectory, extension, (filePath) => writeFile(filePath, content));
}
