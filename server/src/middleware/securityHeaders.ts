import type { RequestHandler } from 'express';
import helmet from 'helmet';

/** The API serves no pages, so it needs few of the headers that a page does. */
const API_HEADERS = new Map([
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'no-referrer'],
  ['Strict-Transport-Security', 'max-age=31536000; includeSubDomains'],
  ['X-Content-Type-Options', 'nosniff'],
  // Keeps a user's data out of the browser's cache. Routes that may be cached override it.
  ['Cache-Control', 'no-store'],
]);

export const setApiHeaders: RequestHandler = (_request, response, next) => {
  response.setHeaders(API_HEADERS);
  next();
};

export function setPageHeaders(): RequestHandler {
  return helmet({
    // Cross-origin isolation lets the pose model use threads.
    crossOriginEmbedderPolicy: true,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:'],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
