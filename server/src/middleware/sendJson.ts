import type { Response } from 'express';

/** Sends JSON text that is never cached, and so skips the ETag that `response.json` would compute. */
export function sendJson(response: Response, json: string): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8').end(json);
}
