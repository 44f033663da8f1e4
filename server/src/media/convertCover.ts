import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createRefusal } from '../studio/refusal';

const CONVERTER_PATH = path.join(import.meta.dirname, 'coverConverter.ts');
const CONVERSION_TIMEOUT_MS = 60_000;

/** Converts an uploaded image in a child process, because decoding HEIC blocks its thread for seconds. */
export async function convertCover(image: Buffer): Promise<Buffer> {
  const child = spawn(process.execPath, ['--import', 'tsx', CONVERTER_PATH], {
    stdio: ['pipe', 'pipe', 'ignore'],
    timeout: CONVERSION_TIMEOUT_MS,
  });
  const [cover, [exitCode]] = await Promise.all([
    buffer(child.stdout),
    once(child, 'close'),
    pipeline([image], child.stdin),
  ]);
  if (exitCode !== 0) throw createRefusal({ code: 'unreadableImage' });
  return cover;
}
