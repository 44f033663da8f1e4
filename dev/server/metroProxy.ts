import { Router, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const POLICY_HEADER = 'Content-Security-Policy';

/** Fast Refresh applies each update with `eval`. */
const allowEval: RequestHandler = (_request, response, next) => {
  const policy = String(response.getHeader(POLICY_HEADER));
  response.setHeader(POLICY_HEADER, policy.replace('script-src ', "script-src 'unsafe-eval' "));
  next();
};

/** Serves Metro from the API's origin: browsers get its cross-origin isolation headers, and phones need one port. */
export function createMetroProxy(metroUrl: URL): RequestHandler {
  return Router().use(allowEval, createProxyMiddleware({ target: metroUrl.href, ws: true }));
}
