import express, { Router } from 'express';

/** Serves an exported web build. Paths without a file extension are the app's own routes. */
export function serveWebApp(webDirectory: string): Router {
  const router = Router();
  router.use(express.static(webDirectory));
  router.get(/^[^.]*$/, (_request, response) => response.sendFile('index.html', { root: webDirectory }));
  return router;
}
