import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { ConfigurationError, loadEnvironmentFile } from '@glowstep/server/config/environment';
import type { StorageSettings } from '@glowstep/server/config/settings';
import { DEFAULT_DATABASE_URL, describeConnectionFailure } from './connectionAdvice';

const UNDEFINED_DATABASE = '3D000';

export function getDatabaseUrl(): string {
  loadEnvironmentFile();
  const databaseUrl = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl) || !/^postgres(ql)?:\/\/[^/]*\/[^?]/.test(databaseUrl)) {
    throw new ConfigurationError(`DATABASE_URL must have the form ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

/** Runs one statement on a connection of its own. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
    return true;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE) return false;
    throw error;
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    if (await hasDatabase(databaseUrl)) return;
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  } catch (error) {
    throw new ConfigurationError(describeConnectionFailure(databaseUrl, error as Error));
  }
}

export interface TemporaryStorage extends StorageSettings {
  remove(): Promise<void>;
}

/** An empty database, on the server at `DATABASE_URL`, and an empty media directory. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), `glowstep_test_${randomUUID().slice(0, 8)}`);
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'glowstep-media-'));
  return {
    databaseUrl,
    mediaDirectory,
    async remove() {
      await queryDatabase(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `DROP DATABASE ${quoteDatabaseName(databaseUrl)}`,
      );
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
