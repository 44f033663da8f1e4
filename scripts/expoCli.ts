import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps the CLI from contacting Expo's services and from downloading DevTools. */
const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  projectDirectory: string,
  args: string[],
  options: SpawnOptions = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env },
  });
}

/** Run one bundler at a time: concurrent runs corrupt NativeWind's shared cache. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  options?: SpawnOptions,
): Promise<void> {
  const [status] = await once(spawnExpo(projectDirectory, args, options), 'exit');
  if (status !== 0) throw new Error(`expo ${args.join(' ')} exited with status ${status}.`);
}
