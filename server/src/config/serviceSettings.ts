import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { number, object, string, type AnyObjectSchema, type InferType, type ObjectShape } from 'yup';
import type { AppleSignInSettings } from '../adapters/signIn/appleProvider';
import type { GoogleSignInSettings } from '../adapters/signIn/googleProvider';
import type { AppStoreSettings } from '../adapters/stores/appStore';
import type { PlayStoreSettings } from '../adapters/stores/playStore';
import { readEnvironment } from './environment';

/** The optional services. Each is off when none of its variables is set, and needs all of them otherwise. */
export interface ServiceSettings {
  appStore?: AppStoreSettings;
  playStore?: PlayStoreSettings & { serviceAccount: { email: string; key: string } };
  appleSignIn?: AppleSignInSettings;
  googleSignIn?: GoogleSignInSettings;
}

function splitList(text: string): string[] {
  return text.split(/\s*,\s*/).filter(Boolean);
}

function readAppleKey(filePath: string): string {
  const pem = readFileSync(filePath, 'utf8');
  if (createPrivateKey(pem).asymmetricKeyType !== 'ec') throw new Error('Not an elliptic curve key.');
  return pem;
}

function readCertificates(filePaths: string): Buffer[] {
  return splitList(filePaths).map((filePath) => new X509Certificate(readFileSync(filePath)).raw);
}

function readServiceAccount(filePath: string) {
  const schema = object({ client_email: string().required(), private_key: string().required() });
  const account = schema.validateSync(JSON.parse(readFileSync(filePath, 'utf8')));
  return { email: account.client_email, key: account.private_key };
}

/** The message omits the parser's error, which can quote a secret. */
function createFileField(readFile: (filePath: string) => unknown, description: string) {
  return string()
    .required()
    .test('file', `\${path} must be the path of ${description}`, (filePath) => {
      try {
        return !filePath || Boolean(readFile(filePath));
      } catch {
        return false;
      }
    });
}

const appleKeyField = createFileField(readAppleKey, 'a readable .p8 private key');

const appStoreSchema = object({
  APP_STORE_BUNDLE_ID: string().required(),
  APP_STORE_APP_ID: number().integer().positive().required(),
  APP_STORE_ISSUER_ID: string().required(),
  APP_STORE_KEY_ID: string().required(),
  APP_STORE_KEY_FILE: appleKeyField,
  APP_STORE_ROOT_CERTIFICATE_FILES: createFileField(
    readCertificates,
    'a readable certificate, or several with commas between',
  ),
  APP_STORE_PRODUCT_IDS: string().required(),
});

const playStoreSchema = object({
  PLAY_PACKAGE_NAME: string().required(),
  PLAY_SERVICE_ACCOUNT_FILE: createFileField(readServiceAccount, 'a readable JSON key of a service account'),
  PLAY_PRODUCT_IDS: string().required(),
});

const appleSignInSchema = object({
  APPLE_SIGN_IN_CLIENT_ID: string().required(),
  APPLE_SIGN_IN_TEAM_ID: string().required(),
  APPLE_SIGN_IN_KEY_ID: string().required(),
  APPLE_SIGN_IN_KEY_FILE: appleKeyField,
});

const googleSignInSchema = object({
  GOOGLE_SIGN_IN_CLIENT_ID: string().required(),
  GOOGLE_SIGN_IN_CLIENT_SECRET: string().required(),
});

function isConfigured(schema: AnyObjectSchema, environment: NodeJS.ProcessEnv): boolean {
  return Object.keys(schema.fields).some((name) => environment[name]?.trim());
}

export function getConfiguredServiceFields(environment: NodeJS.ProcessEnv): ObjectShape {
  const schemas = [appStoreSchema, playStoreSchema, appleSignInSchema, googleSignInSchema];
  return Object.fromEntries(
    schemas
      .filter((schema) => isConfigured(schema, environment))
      .flatMap(({ fields }) => Object.entries(fields)),
  );
}

export function readServiceSettings(environment: NodeJS.ProcessEnv): ServiceSettings {
  function readService<Schema extends AnyObjectSchema, Settings>(
    schema: Schema,
    toSettings: (values: InferType<Schema>) => Settings,
  ): Settings | undefined {
    return isConfigured(schema, environment) ? toSettings(readEnvironment(schema, environment)) : undefined;
  }

  return {
    appStore: readService(appStoreSchema, (values) => ({
      bundleId: values.APP_STORE_BUNDLE_ID,
      appId: values.APP_STORE_APP_ID,
      issuerId: values.APP_STORE_ISSUER_ID,
      keyId: values.APP_STORE_KEY_ID,
      privateKey: readAppleKey(values.APP_STORE_KEY_FILE),
      rootCertificates: readCertificates(values.APP_STORE_ROOT_CERTIFICATE_FILES),
      productIds: splitList(values.APP_STORE_PRODUCT_IDS),
    })),
    playStore: readService(playStoreSchema, (values) => ({
      packageName: values.PLAY_PACKAGE_NAME,
      serviceAccount: readServiceAccount(values.PLAY_SERVICE_ACCOUNT_FILE),
      productIds: splitList(values.PLAY_PRODUCT_IDS),
    })),
    appleSignIn: readService(appleSignInSchema, (values) => ({
      clientId: values.APPLE_SIGN_IN_CLIENT_ID,
      teamId: values.APPLE_SIGN_IN_TEAM_ID,
      keyId: values.APPLE_SIGN_IN_KEY_ID,
      privateKey: readAppleKey(values.APPLE_SIGN_IN_KEY_FILE),
    })),
    googleSignIn: readService(googleSignInSchema, (values) => ({
      clientId: values.GOOGLE_SIGN_IN_CLIENT_ID,
      clientSecret: values.GOOGLE_SIGN_IN_CLIENT_SECRET,
    })),
  };
}
