import { afterAll, beforeAll, expect, test } from 'vitest';
import { EXPIRED_ROWS_QUEUE } from '../src/jobs/deleteExpiredRows';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('the clean-up is scheduled hourly', async () => {
  expect(await server.context.jobQueue.getSchedules()).toContainEqual(
    expect.objectContaining({ name: EXPIRED_ROWS_QUEUE.name, cron: '17 * * * *' }),
  );
});

test('the clean-up job deletes expired codes, tokens and rate limits, and keeps current ones', async () => {
  const { sequelize, jobQueue } = server.context;
  const { user } = await server.createAccount();
  await sequelize.query(`
    DELETE FROM auth_tokens;
    INSERT INTO auth_tokens VALUES ('expired', '${user.id}', now() - interval '91 days'),
                                   ('current', '${user.id}', now() - interval '89 days');
    INSERT INTO sign_in_codes VALUES ('expired', '', now()), ('current', '', now() + interval '5 minutes');
    INSERT INTO rate_limits VALUES ('expired', 1, ${Date.now() - 300_000}), ('current', 1, ${Date.now() + 300_000})`);

  const jobId = await jobQueue.send(EXPIRED_ROWS_QUEUE.name, {});

  await expect
    .poll(() => jobQueue.getJobById(EXPIRED_ROWS_QUEUE.name, jobId), { timeout: 30_000 })
    .toMatchObject({ state: 'completed' });
  const [rows] = await sequelize.query(`
    SELECT key FROM rate_limits
    UNION ALL SELECT token_hash FROM auth_tokens
    UNION ALL SELECT email_hash FROM sign_in_codes`);
  expect(rows.map(({ key }) => key)).toEqual(['current', 'current', 'current']);
});
