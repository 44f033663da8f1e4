import path from 'node:path';
import { runExpo } from './expoCli';
import { generateServiceWorker } from './generateServiceWorker';
import { precompressFiles } from './precompressFiles';
import { hideSourceMaps } from './sourceMaps';

const CLIENT_DIRECTORY = path.join(import.meta.dirname, '../client');
const WEB_DIRECTORY = path.join(CLIENT_DIRECTORY, 'dist');

await runExpo(CLIENT_DIRECTORY, ['export', '--platform', 'web', '--source-maps']);
await hideSourceMaps(WEB_DIRECTORY);
await generateServiceWorker(WEB_DIRECTORY);
await precompressFiles(WEB_DIRECTORY);
console.log('Built the web app in client/dist. "npm start" serves it.');
