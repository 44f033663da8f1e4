import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { clampValue } from '@glowstep/core/scoring/statistics';
import type { StorageSettings } from '../config/settings';

export interface WorkerProcess {
  /** The id of the current child process, which changes when it is restarted. */
  getProcessId(): number | undefined;
  stop(): Promise<void>;
}

const WORKER_PATH = path.join(import.meta.dirname, '../commands/worker.ts');
const MIN_RESTART_DELAY_MS = 500;
const MAX_RESTART_DELAY_MS = 15_000;

/** Keeps one media worker running in a child process, off the API's event loop. */
export function forkWorker({ databaseUrl, mediaDirectory }: StorageSettings): WorkerProcess {
  let child: ChildProcess | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopping = false;

  /** The delay doubles while the child keeps exiting soon after its start, as it does without a database. */
  function startChild(previousDelayMs: number): void {
    const startedAtMs = performance.now();
    child = fork(WORKER_PATH, {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    });
    // A failed fork emits `error` and then `close`; without a listener it would end the API too.
    child.on('error', (error) => console.error(`The worker process failed: ${error.message}`));
    child.once('close', () => {
      child = undefined;
      if (isStopping) return;
      const wasStable = performance.now() - startedAtMs > MAX_RESTART_DELAY_MS;
      const delayMs = clampValue(
        wasStable ? 0 : 2 * previousDelayMs,
        MIN_RESTART_DELAY_MS,
        MAX_RESTART_DELAY_MS,
      );
      restartTimer = setTimeout(() => startChild(delayMs), delayMs);
    });
  }

  startChild(0);
  return {
    getProcessId: () => child?.pid,
    async stop() {
      isStopping = true;
      clearTimeout(restartTimer);
      if (child?.kill()) await once(child, 'exit');
    },
  };
}
