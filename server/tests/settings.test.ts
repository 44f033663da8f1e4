import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { createIdentityProviders, createStores } from '../src/adapters/productionServices';
import { readProductionSettings } from '../src/config/settings';
import { createAppleSigner } from './support/appleSigner';

const directory = mkdtempSync(path.join(tmpdir(), 'glowstep-settings-'));
afterAll(() => rmSync(directory, { recursive: true }));

function createFile(name: string, content: string | Buffer): string {
  writeFileSync(path.join(directory, name), content);
  return path.join(directory, name);
}

const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});
const keyFile = createFile('key.p8', privateKey);

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/glowstep',
  MEDIA_DIRECTORY: 'media',
  PUBLIC_URL: 'https://glowstep.test',
  SERVER_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@glowstep.test',
};

const SERVICES = {
  APP_STORE_BUNDLE_ID: 'test.glowstep',
  APP_STORE_APP_ID: '123',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_KEY_FILE: keyFile,
  APP_STORE_ROOT_CERTIFICATE_FILES: createFile('root.cer', (await createAppleSigner()).rootCertificate),
  APP_STORE_PRODUCT_IDS: 'monthly , yearly,',
  PLAY_PACKAGE_NAME: 'test.glowstep',
  PLAY_SERVICE_ACCOUNT_FILE: createFile(
    'play.json',
    JSON.stringify({ client_email: 'a@glowstep.test', private_key: privateKey }),
  ),
  PLAY_PRODUCT_IDS: 'unlimited',
  APPLE_SIGN_IN_CLIENT_ID: 'test.glowstep.web',
  APPLE_SIGN_IN_TEAM_ID: 'team',
  APPLE_SIGN_IN_KEY_ID: 'key',
  APPLE_SIGN_IN_KEY_FILE: keyFile,
  GOOGLE_SIGN_IN_CLIENT_ID: 'client',
  GOOGLE_SIGN_IN_CLIENT_SECRET: 'secret',
};

function getInvalidNames(environment): string[] {
  try {
    readProductionSettings(environment);
    return [];
  } catch (error) {
    return error.message.match(/(?<=^ {2})[A-Z_]+/gm).sort();
  }
}

it('names every missing required setting', () => {
  expect(getInvalidNames({})).toEqual(Object.keys(REQUIRED).sort());
});

it('has no store and no provider unless one is configured', () => {
  const { services } = readProductionSettings({ ...REQUIRED, PLAY_PACKAGE_NAME: ' ' });
  expect([...createStores(services), ...createIdentityProviders(services)]).toEqual([]);
});

it('creates each configured store and provider', () => {
  const { services } = readProductionSettings({ ...REQUIRED, ...SERVICES });
  expect(Object.fromEntries(createStores(services))).toMatchObject({
    apple: { productIds: ['monthly', 'yearly'] },
    google: { productIds: ['unlimited'] },
  });
  expect([...createIdentityProviders(services).keys()]).toEqual(['apple', 'google']);
});

it.each(Object.keys(SERVICES))('requires %s once its service is configured', (name) => {
  expect(getInvalidNames({ ...REQUIRED, ...SERVICES, [name]: '' })).toEqual([name]);
});

it('names missing settings and unusable files in one error', () => {
  const invalidValues = {
    SERVER_SECRET: '',
    APPLE_SIGN_IN_KEY_FILE: path.join(directory, 'missing.p8'),
    APP_STORE_ROOT_CERTIFICATE_FILES: keyFile,
    PLAY_SERVICE_ACCOUNT_FILE: keyFile,
  };
  expect(getInvalidNames({ ...REQUIRED, ...SERVICES, ...invalidValues })).toEqual(
    Object.keys(invalidValues).sort(),
  );
});
