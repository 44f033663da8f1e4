import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { User } from '../src/models/User';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function runEditorCommand(...args: string[]) {
  const env = { ...process.env, DATABASE_URL: server.context.settings.databaseUrl };
  return promisify(execFile)('npm', ['run', '--silent', 'editor', '--', ...args], { env });
}

test('grant makes a signed-in learner an editor, however her address is typed', async () => {
  const { api } = await server.createAccount({ email: 'noor@glowstep.test' });

  const { stdout } = await runEditorCommand('grant', ' Noor@Glowstep.test ');

  expect(stdout).toBe('noor@glowstep.test is now an editor.\n');
  expect((await api.get('/profile')).body.isEditor).toBe(true);
});

test('grant creates a missing account and says so', async () => {
  const { stdout } = await runEditorCommand('grant', 'first@glowstep.test');

  expect(stdout).toContain('It had no account, so one was created.');
  expect(await User.findOne({ where: { email: 'first@glowstep.test' } })).toMatchObject({ isEditor: true });
});

test('revoke applies to a signed-in editor at once', async () => {
  const { api, user } = await server.createAccount({ isEditor: true });

  await runEditorCommand('revoke', user.email);

  await api.get('/studio/routines').expect(403);
});

test('list prints the editors only', async () => {
  await User.destroy({ where: {} });
  const [editor] = await Promise.all([server.createAccount({ isEditor: true }), server.createAccount()]);

  expect((await runEditorCommand('list')).stdout).toBe(`${editor.user.email}\n`);
});

test.each([
  [['revoke', 'nobody@glowstep.test'], 'nobody@glowstep.test is not an editor.\n'],
  [['grant', 'noor'], '"noor" is not an e-mail address.\n'],
  [['promote'], 'Usage: npm run editor -- grant EMAIL | revoke EMAIL | list\n'],
])('the arguments %j fail with one line', async (args, stderr) => {
  await expect(runEditorCommand(...args)).rejects.toMatchObject({ code: 1, stderr });
});
