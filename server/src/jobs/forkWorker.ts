import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { StorageSettings } from '../config/settings';

export interface WorkerProcess {
  stop(): Promise<void>;
}

/** Runs one media worker in a child process, off the API's event loop. */
export function forkWorker({ databaseUrl, mediaDirectory }: StorageSettings): WorkerProcess {
  const child = fork(path.join(import.meta.dirname, '../commands/worker.ts'), {
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
  });
  const exit = once(child, 'exit');
  return {
    async stop() {
      child.kill();
      await exit;
    },
  };
}
