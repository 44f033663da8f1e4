import { mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';

/** The server does not serve a directory whose name starts with a dot. */
export function getSourceMapDirectory(webDirectory: string): string {
  return path.join(webDirectory, '.source-maps');
}

/** Keeps a build's source maps for reading stack traces, without publishing the app's source. */
export async function hideSourceMaps(webDirectory: string): Promise<void> {
  const fileNames = await readdir(webDirectory, { recursive: true });
  const sourceMapDirectory = getSourceMapDirectory(webDirectory);
  await mkdir(sourceMapDirectory);
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    await rename(path.join(webDirectory, fileName), path.join(sourceMapDirectory, path.basename(fileName)));
  }
}
