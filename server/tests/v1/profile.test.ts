import { afterAll, beforeAll, expect, test } from 'vitest';
import { ChapterProgress } from '../../src/models/ChapterProgress';
import { Session } from '../../src/models/Session';
import { User } from '../../src/models/User';
import { insertRoutine } from '../support/catalogue';
import { buildProgress, buildSession } from '../support/practice';
import { sendInParallel } from '../support/responses';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('an update changes the given fields and keeps the others', async () => {
  const { api } = await server.createAccount({ weightKg: 70 });
  const { body: original } = await api.get('/profile').expect(200);
  const update = { level: 'some', favouriteStyles: ['afro', 'kpop'], saveHistory: false };

  await api
    .patch('/profile')
    .send(update)
    .expect(200, { ...original, ...update });

  await api.get('/profile').expect(200, { ...original, ...update });
});

test.each([
  ['displayName', '  Mia \r\n Lee ', 'Mia Lee'],
  ['displayName', 'e\u0301'.repeat(40), '\u00E9'.repeat(40)],
  ['displayName', '💃'.repeat(40), '💃'.repeat(40)],
  ['displayName', "$1 <b>'; --", "$1 <b>'; --"],
  ['weightKg', ' 62,5 ', 62.5],
  ['weightKg', 30, 30],
  ['weightKg', 250, 250],
  ['weightKg', '', null],
  ['weightKg', null, null],
  ['favouriteStyles', ['afro', 'afro'], ['afro']],
])('%s %j is stored as %j', async (field, input, expected) => {
  const { api } = await server.createAccount({ weightKg: 70 });

  await api
    .patch('/profile')
    .send({ [field]: input })
    .expect(200);

  expect((await api.get('/profile')).body[field]).toEqual(expected);
});

test.each([
  ['displayName', '   ', 'required'],
  ['displayName', 'x'.repeat(41), 'tooLong'],
  ['displayName', 'Mia\0', 'invalid'],
  ['level', 'expert', 'invalid'],
  ['favouriteStyles', [], 'chooseOne'],
  ['weightKg', 29.9, 'outOfRange'],
  ['weightKg', 250.1, 'outOfRange'],
  ['weightKg', '70 lb', 'notNumber'],
  ['saveHistory', null, 'invalid'],
])('%s %j is refused as %s', async (field, input, key) => {
  const { api } = await server.createAccount();

  const { body } = await api
    .patch('/profile')
    .send({ [field]: input })
    .expect(400);

  expect(body.error).toMatchObject({ code: 'invalidRequest', fields: { [field]: { key } } });
});

test('an update cannot set the editor flag, the id or the e-mail address', async () => {
  const { api } = await server.createAccount();
  const { body: original } = await api.get('/profile');

  await api
    .patch('/profile')
    .send({ isEditor: true, id: crypto.randomUUID(), email: 'eve@glowstep.test' })
    .expect(200);

  await api.get('/profile').expect(200, original);
});

test('deleting an account removes its sessions and progress, and nobody else’s', async () => {
  const { chapters } = await insertRoutine();
  const [deleted, kept] = await sendInParallel(2, async () => {
    const account = await server.createAccount();
    await account.api.post('/sessions').send(buildSession(chapters[0].id)).expect(204);
    await account.api.post('/progress').send(buildProgress(chapters[0].id)).expect(204);
    return account;
  });

  await deleted.api.delete('/profile').expect(204);

  expect(await User.findByPk(deleted.user.id)).toBeNull();
  expect(await Session.findAll({ raw: true })).toMatchObject([{ userId: kept.user.id }]);
  expect(await ChapterProgress.findAll({ raw: true })).toMatchObject([{ userId: kept.user.id }]);
});
