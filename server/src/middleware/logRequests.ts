import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the URL, which can hold a signature, a code or an id. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.headersSent ? response.statusCode : undefined,
        durationMs: Math.round(performance.now() - startedAtMs),
      };
      logger.info(entry, response.writableFinished ? 'Request completed' : 'Request aborted');
    });
    next();
  };
}
