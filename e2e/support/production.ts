import { startDeployment, type Deployment } from '../../dev/production/startDeployment';
import { storeCredentials } from './accounts';
import { requestProductionBuild } from './buildServer';
import { expect, test as devTest } from './fixtures';

const BUILD_TIMEOUT_MS = 15 * 60_000;

/** Points `baseURL` and `signInAsNewLearner` at `npm start`, serving the output of `npm run build`. */
export const test = devTest.extend<object, { production: Deployment }>({
  production: [
    async ({}, provide) => {
      const deployment = await startDeployment(await requestProductionBuild());
      await provide(deployment);
      await deployment.stop();
    },
    { scope: 'worker', timeout: BUILD_TIMEOUT_MS },
  ],

  baseURL: ({ production }, provide) => provide(production.origin),

  signInAsNewLearner: ({ page, production }, provide) =>
    provide(async (profile) => storeCredentials(page, await production.createAccount(profile))),
});

export { expect };
