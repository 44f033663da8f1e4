import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Sequelize } from 'sequelize';
import type { SignInProvider } from '@glowstep/core/contract/platformSignIn';
import type { Mailer } from './adapters/Mailer';
import type { IdentityProvider } from './adapters/signIn/IdentityProvider';
import type { Store } from './adapters/stores/Store';
import type { ServerSettings } from './config/settings';

/** The external services. An entry point passes them to `startServer`. */
export interface ServerAdapters {
  logger: Logger;
  mailer: Mailer;
  /** Keyed by the store's name in the API's paths. */
  stores: ReadonlyMap<string, Store>;
  identityProviders: ReadonlyMap<SignInProvider, IdentityProvider>;
}

export interface ServerContext extends ServerAdapters {
  settings: ServerSettings;
  sequelize: Sequelize;
  jobQueue: PgBoss;
}
