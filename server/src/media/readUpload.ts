import type { IncomingMessage } from 'node:http';
import { MAX_UPLOAD_BYTES, type UploadKind } from '@glowstep/core/studio/limits';
import { HttpError } from '../HttpError';
import { createRefusal } from '../studio/refusal';

/** An editor may cancel after the last byte was sent, while the file is still being checked. */
export function assertNotCancelled(request: IncomingMessage): void {
  if (request.socket.destroyed) throw new HttpError(400, 'invalidRequest', 'The upload was cancelled.');
}

/** Yields the request body with backpressure. A declared length past the limit is refused before any is read. */
export async function* readUpload(request: IncomingMessage, kind: UploadKind): AsyncGenerator<Buffer> {
  const maxBytes = MAX_UPLOAD_BYTES[kind];
  const assertWithinLimit = (byteCount: number) => {
    if (byteCount > maxBytes) throw createRefusal({ code: 'fileTooLarge', maxBytes });
  };

  assertWithinLimit(Number(request.headers['content-length']));
  let receivedByteCount = 0;
  try {
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      receivedByteCount += chunk.length;
      assertWithinLimit(receivedByteCount);
      yield chunk;
    }
  } catch (error) {
    assertNotCancelled(request);
    throw error;
  } finally {
    // Browsers read a response only after sending the whole body, so the rest of a refused one is discarded.
    request.resume();
  }
}
