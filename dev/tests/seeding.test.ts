import { readdir, rm } from 'node:fs/promises';
import { Router } from 'express';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createTemporaryStorage, queryDatabase, type TemporaryStorage } from '../database/databases';
import { readSampleRoutines } from '../samples/manifest';
import { createDevSettings } from '../server/devSettings';
import { findFreePort } from '../server/findFreePort';
import { startDevServer } from '../server/startDevServer';
import { TEST_LOGINS } from '../testLogins';

describe('starting the dev server', () => {
  let storage: TemporaryStorage;

  beforeEach(async () => {
    storage = await createTemporaryStorage();
  });
  afterEach(() => storage.remove());

  const runQuery = (sql: string) => queryDatabase(storage.databaseUrl, sql);

  async function runDevServer() {
    const server = await startDevServer(createDevSettings(storage, await findFreePort()), Router());
    await server.stop();
  }

  async function readTables() {
    const rowsByTable = {};
    for (const name of ['users', 'routines', 'chapters', 'sessions', 'chapter_progress', 'subscriptions']) {
      rowsByTable[name] = await runQuery(`SELECT * FROM ${name} ORDER BY 1, 2`);
    }
    return rowsByTable;
  }

  test('seeds the samples, an editor, and a subscriber with a history', async () => {
    await runDevServer();

    expect(await runQuery("SELECT FROM routines WHERE status = 'published'")).toHaveLength(
      readSampleRoutines().length,
    );
    expect(
      await runQuery(`SELECT email, is_editor, id IN (SELECT user_id FROM subscriptions WHERE is_active) AS is_subscribed,
                             id IN (SELECT user_id FROM sessions) AS has_history
                      FROM users ORDER BY email`),
    ).toEqual([
      { email: TEST_LOGINS.editor.email, is_editor: true, is_subscribed: false, has_history: false },
      { email: TEST_LOGINS.subscriber.email, is_editor: false, is_subscribed: true, has_history: true },
    ]);
  });

  test('a second time adds nothing and keeps the changes made in between', async () => {
    await runDevServer();
    await runQuery(`
      UPDATE users SET display_name = 'Renamed';
      UPDATE routines SET title = 'Renamed', status = 'draft' WHERE NOT is_free;
      UPDATE chapters SET deleted_at = now() WHERE "order" = 2;
      DELETE FROM sessions WHERE mode = 'watch';
      INSERT INTO users VALUES (gen_random_uuid(), 'mia@glowstep.test', 'Mia', 'new', '{}', null, true, false, now())`);
    const expected = await readTables();

    await runDevServer();

    expect(await readTables()).toEqual(expected);
  });

  test('a month later makes three samples new this week again', async () => {
    await runDevServer();
    await runQuery("UPDATE routines SET published_at = published_at - interval '30 days'");

    await runDevServer();

    expect(
      await runQuery("SELECT FROM routines WHERE published_at > now() - interval '7 days'"),
    ).toHaveLength(3);
  });

  test('restores a deleted media directory', async () => {
    await runDevServer();
    const expected = await readdir(storage.mediaDirectory);
    await rm(storage.mediaDirectory, { recursive: true });

    await runDevServer();

    expect(expected).not.toEqual([]);
    expect(await readdir(storage.mediaDirectory)).toEqual(expected);
  });

  test('refuses a database that holds other tables, and leaves it unchanged', async () => {
    await runQuery('CREATE TABLE invoices ()');

    await expect(runDevServer()).rejects.toThrow('Refusing to seed');

    expect(await runQuery('SELECT relname FROM pg_stat_user_tables')).toEqual([{ relname: 'invoices' }]);
  });
});
