import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST } from '../server/devSettings';
import { PROJECT_DIRECTORY } from './buildProductionApp';

export interface ProductionProcess {
  origin: string;
  /** Standard output and standard error so far. */
  getOutput(): string;
  /** Signals the server, and resolves with the exit status of `npm start`. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs `npm start` until it listens. If it exits first, the rejection's message holds its output. */
export async function startProductionProcess(environment: NodeJS.ProcessEnv): Promise<ProductionProcess> {
  const child = spawn('npm', ['start', '--silent'], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');

  // npm runs the server under a shell, which does not forward signals, so its pid is read from the log.
  const { pid, port } = await new Promise<{ pid: number; port: number }>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (line.includes('"msg":"Server started"')) resolve(JSON.parse(line));
    });
    closed.then(
      ([status]) => reject(new Error(`npm start exited with status ${status}:\n${output}`)),
      reject,
    );
  });

  function signalServer(signal?: NodeJS.Signals): void {
    if (child.exitCode === null && child.signalCode === null) process.kill(pid, signal);
  }
  const terminateServer = () => signalServer('SIGTERM');
  process.on('exit', terminateServer);

  return {
    origin: `http://${LOOPBACK_HOST}:${port}`,
    getOutput: () => output,
    async stop(signal) {
      process.off('exit', terminateServer);
      signalServer(signal);
      await closed;
      return child.exitCode;
    },
  };
}
