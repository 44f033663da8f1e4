import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Runs `npm run build` and returns its output directory. Setting `PRODUCTION_WEB_DIRECTORY` reuses a build. */
export async function buildProductionApp(): Promise<string> {
  if (process.env.PRODUCTION_WEB_DIRECTORY) return path.resolve(process.env.PRODUCTION_WEB_DIRECTORY);
  const child = spawn('npm', ['run', 'build'], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // Browser tests that play video in real time may be running meanwhile.
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Error(`npm run build exited with status ${status}.`);
  return path.join(PROJECT_DIRECTORY, 'client/dist');
}
