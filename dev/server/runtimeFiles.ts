import path from 'node:path';
import express, { Router, type RequestHandler } from 'express';

const RUNTIME_DIRECTORY = path.join(import.meta.dirname, '../../client/public/runtime');

/** Adds the client's models and wasm files, since Expo serves no public directory from outside the dev project. */
export function addRuntimeFiles(webHandler: RequestHandler): Router {
  return Router().use('/runtime', express.static(RUNTIME_DIRECTORY)).use(webHandler);
}
