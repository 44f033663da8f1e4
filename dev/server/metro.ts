import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { spawnExpo } from '../../scripts/expoCli';
import { DEV_APP_DIRECTORY } from './devApp';

/** The page names the entry bundle, and each bundle names the deferred chunks and workers that it loads. */
const BUNDLE_PATH_PATTERN = /"(\/[^"\s]+\.bundle\?platform=web[^"\s]*)"/g;
const POLL_INTERVAL_MS = 250;

export interface MetroProcess {
  /** Resolves once every web bundle is built, so that no screen waits for one. */
  waitUntilBundled(): Promise<void>;
  stop(): Promise<void>;
}

/** Unlike `fetch`, it has no timeout, which a first build on a slow computer could exceed. */
async function requestText(url: URL): Promise<string> {
  const [response] = (await once(get(url), 'response')) as [IncomingMessage];
  return text(response);
}

/** Metro prints a failed build itself, and builds again once the source is fixed. */
async function buildBundles(metroUrl: URL): Promise<void> {
  // Iterating a set also visits the paths that are added meanwhile.
  const paths = new Set(['/']);
  for (const path of paths) {
    const source = await requestText(new URL(path, metroUrl));
    for (const [, bundlePath] of source.matchAll(BUNDLE_PATH_PATTERN)) paths.add(bundlePath);
  }
}

/** Starts Metro on the loopback address `metroUrl`. Clients reach it through the proxy at `publicUrl`. */
export function startMetro(metroUrl: URL, publicUrl: string): MetroProcess {
  const child = spawnExpo(DEV_APP_DIRECTORY, ['start', '--localhost', '--port', metroUrl.port], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PACKAGER_PROXY_URL: publicUrl, API_ORIGIN: publicUrl },
  });
  const exit = once(child, 'exit');
  process.on('exit', () => child.kill());

  async function waitUntilPageIsServed(): Promise<void> {
    while (child.exitCode === null && child.signalCode === null) {
      const page = await requestText(metroUrl).catch(() => '');
      if (page.match(BUNDLE_PATH_PATTERN)) return;
      await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`Metro exited with status ${child.exitCode ?? child.signalCode} before it was ready.`);
  }

  return {
    async waitUntilBundled() {
      await waitUntilPageIsServed();
      await buildBundles(metroUrl);
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
