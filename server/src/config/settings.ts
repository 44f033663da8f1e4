import path from 'node:path';
import { number, object, string } from 'yup';
import { readEnvironment } from './environment';
import { DEFAULT_LIMITS, type Limits } from './limits';
import { getConfiguredServiceFields, readServiceSettings, type ServiceSettings } from './serviceSettings';

/** What every process needs: the API, the workers and the commands. */
export interface StorageSettings {
  databaseUrl: string;
  mediaDirectory: string;
}

export interface ServerSettings extends StorageSettings {
  host: string;
  port: number;
  /** The origin at which users reach the server. */
  publicUrl: string;
  /** Keys media signatures, the hashes of sign-in codes and the encryption of providers' tokens. */
  secret: string;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  limits: Limits;
}

export interface SmtpSettings {
  url: string;
  from: string;
}

interface ProductionSettings {
  server: ServerSettings;
  smtp: SmtpSettings;
  services: ServiceSettings;
  webDirectory: string;
}

const storageSchema = object({
  DATABASE_URL: string()
    .required()
    .matches(/^postgres(ql)?:\/\//, {
      message: 'DATABASE_URL must start with postgres://',
      excludeEmptyString: true,
    }),
  MEDIA_DIRECTORY: string().required(),
});

const serverSchema = storageSchema.shape({
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65_535).default(3000),
  PUBLIC_URL: string()
    .required()
    .matches(/^https?:\/\/[^/]+\/?$/i, {
      message: 'PUBLIC_URL must be an origin, such as https://example.com',
      excludeEmptyString: true,
    }),
  SERVER_SECRET: string().required().min(32),
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  SMTP_URL: string()
    .required()
    .matches(/^smtps?:\/\//, {
      message: 'SMTP_URL must start with smtp:// or smtps://',
      excludeEmptyString: true,
    }),
  MAIL_FROM: string().required(),
  WEB_DIRECTORY: string().default(path.join(import.meta.dirname, '../../../client/dist')),
});

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return readEnvironment(storageSchema.pick(['DATABASE_URL']), environment).DATABASE_URL;
}

export function readStorageSettings(environment: NodeJS.ProcessEnv): StorageSettings {
  const values = readEnvironment(storageSchema, environment);
  return { databaseUrl: values.DATABASE_URL, mediaDirectory: path.resolve(values.MEDIA_DIRECTORY) };
}

export function readProductionSettings(environment: NodeJS.ProcessEnv): ProductionSettings {
  // Checked together first, so that one error names every invalid variable.
  readEnvironment(serverSchema.shape(getConfiguredServiceFields(environment)), environment);
  const values = readEnvironment(serverSchema, environment);
  return {
    server: {
      ...readStorageSettings(environment),
      host: values.HOST,
      port: values.PORT,
      publicUrl: new URL(values.PUBLIC_URL).origin,
      secret: values.SERVER_SECRET,
      trustedProxyCount: values.TRUSTED_PROXY_COUNT,
      limits: DEFAULT_LIMITS,
    },
    smtp: { url: values.SMTP_URL, from: values.MAIL_FROM },
    services: readServiceSettings(environment),
    webDirectory: path.resolve(values.WEB_DIRECTORY),
  };
}
