import { Router } from 'express';
import type { ServerContext } from '../../context';
import { HttpError } from '../../HttpError';
import { isMediaSignatureValid } from '../../media/mediaUrls';

export function createMediaRouter({ settings }: ServerContext): Router {
  const router = Router();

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
