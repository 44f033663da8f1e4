import { Router } from 'express';
import type { ServerContext } from '../../context';
import { createNotFoundError, HttpError } from '../../HttpError';
import { isMediaSignatureValid } from '../../media/mediaUrls';
import { Routine } from '../../models/Routine';

export function createMediaRouter({ settings }: ServerContext): Router {
  const router = Router();

  // Needs no signature, which would cost more to compute than the rest of a catalogue page.
  router.get('/covers/:mediaId', async (request, response) => {
    const { mediaId } = request.params;
    const routineCount = await Routine.count({ where: { coverMediaId: mediaId, status: 'published' } });
    if (routineCount === 0) throw createNotFoundError('Cover');
    response.sendFile(mediaId, {
      root: settings.mediaDirectory,
      headers: { 'Cache-Control': 'public, max-age=31536000, immutable' },
    });
  });

  router.get('/media/:mediaId', (request, response) => {
    const { mediaId } = request.params;
    const { expires, signature } = request.query;
    if (!isMediaSignatureValid(settings, mediaId, Number(expires), String(signature))) {
      throw new HttpError(403, 'invalidSignature', 'The media URL is expired or its signature is invalid.');
    }
    response.sendFile(mediaId, {
      root: settings.mediaDirectory,
      headers: { 'Cache-Control': `private, max-age=${settings.limits.mediaUrlLifetimeSec}, immutable` },
    });
  });

  return router;
}
