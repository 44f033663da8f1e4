import path from 'node:path';
import { runExpo } from '../../scripts/expoCli';

export const DEV_APP_DIRECTORY = path.join(import.meta.dirname, '../app');

/** Exports the dev app and returns its directory. Setting `DEV_WEB_DIRECTORY` reuses an earlier export. */
export async function exportDevApp(): Promise<string> {
  if (process.env.DEV_WEB_DIRECTORY) return path.resolve(process.env.DEV_WEB_DIRECTORY);
  await runExpo(DEV_APP_DIRECTORY, ['export', '--platform', 'web'], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return path.join(DEV_APP_DIRECTORY, 'dist');
}
