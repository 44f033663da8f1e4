import { expect, test } from 'vitest';
import lockfile from '../../../../package-lock.json';
import clientPackage from '../../../package.json';

// After changing the client's dependencies, `npx vitest run libraryLicences --update` rewrites the list.
test('the Licences screen lists every dependency of the client', async () => {
  const licences = Object.keys(clientPackage.dependencies)
    .filter((name) => !name.startsWith('@glowstep/'))
    .map((name) => [name, lockfile.packages[`node_modules/${name}`].license]);

  await expect(`${JSON.stringify(Object.fromEntries(licences), null, 2)}\n`).toMatchFileSnapshot(
    './libraryLicences.json',
  );
});
