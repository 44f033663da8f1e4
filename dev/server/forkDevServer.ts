import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { ServerSettings } from '@glowstep/server/config/settings';

export interface ServerProcess {
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts the dev server in a child process, serving the exported app in `webDirectory`. */
export async function forkDevServer(settings: ServerSettings, webDirectory: string): Promise<ServerProcess> {
  const child = fork(
    path.join(import.meta.dirname, 'serveExport.ts'),
    [webDirectory, JSON.stringify(settings)],
    {
      execArgv: ['--import', 'tsx'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    },
  );
  const exit = once(child, 'exit');
  const [outcome] = await Promise.race([once(child, 'message'), exit]);
  if (outcome !== 'ready')
    throw new Error(`The dev server exited with status ${outcome} before it was ready.`);
  return {
    async stop(signal) {
      child.kill(signal);
      await exit;
    },
  };
}
