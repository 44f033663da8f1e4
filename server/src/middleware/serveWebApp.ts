import { existsSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { Router, type RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { ConfigurationError } from '../config/environment';

/** Expo puts a content hash in the names of bundles and assets. */
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

function setCacheControl(response: ServerResponse, filePath: string): void {
  const isImmutable = CONTENT_HASH.test(path.basename(filePath));
  response.setHeader('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Paths without a file extension are the app's own routes. */
const rewriteAppRoute: RequestHandler = (request, _response, next) => {
  if (path.extname(request.path) === '') request.url = '/index.html';
  next();
};

/** Serves an exported web build, preferring the compressed copies that `npm run build` writes. */
export function serveWebApp(webDirectory: string): Router {
  if (!existsSync(path.join(webDirectory, 'index.html'))) {
    throw new ConfigurationError(`${webDirectory} holds no web app. Run "npm run build" first.`);
  }
  const serveFiles = expressStaticGzip(webDirectory, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { setHeaders: setCacheControl },
  });
  return Router().get('/{*segments}', rewriteAppRoute, serveFiles);
}
