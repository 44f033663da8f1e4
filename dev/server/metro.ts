import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { spawnExpo } from '../../scripts/expoCli';
import { DEV_APP_DIRECTORY } from './devApp';

export interface MetroProcess {
  /** Resolves once the web bundle is built, so that the first page load does not wait for it. */
  waitUntilBundled(): Promise<void>;
  stop(): Promise<void>;
}

export function startMetro(metroUrl: URL): MetroProcess {
  const child = spawnExpo(DEV_APP_DIRECTORY, ['start', '--localhost', '--port', metroUrl.port], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  process.on('exit', () => child.kill());

  async function fetchIndexPage(): Promise<string> {
    while (child.exitCode === null && child.signalCode === null) {
      const response = await fetch(metroUrl, { headers: { Accept: 'text/html' } }).catch(() => null);
      if (response) return response.text();
      await setTimeout(250);
    }
    throw new Error(`Metro exited with status ${child.exitCode ?? child.signalCode} before it was ready.`);
  }

  return {
    async waitUntilBundled() {
      for (const [, scriptPath] of (await fetchIndexPage()).matchAll(/<script src="([^"]+)"/g)) {
        const response = await fetch(new URL(scriptPath, metroUrl));
        const body = await response.text();
        if (!response.ok) throw new Error(`Metro could not bundle the app: ${body}`);
      }
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
