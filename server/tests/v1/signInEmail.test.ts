import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startSmtpServer, type LoopbackSmtpServer } from '../../../dev/production/smtpServer';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';
import { createLogCapture } from '../support/logCapture';
import { startTestServer, type TestServer } from '../support/testServer';

const EMAIL = 'mia@glowstep.test';
const SMTP_PASSWORD = 'p@ss/word';

const { logger, lines } = createLogCapture();
let smtp: LoopbackSmtpServer;
let server: TestServer;
let recipientError: Error | undefined;

beforeAll(async () => {
  smtp = await startSmtpServer({
    authOptional: false,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === SMTP_PASSWORD ? null : new Error('Invalid password'), { user: username }),
    onRcptTo: (_address, _session, callback) => callback(recipientError),
  });
  const url = smtp.url.replace('//', `//glowstep:${encodeURIComponent(SMTP_PASSWORD)}@`);
  const mailer = createSmtpMailer({ url, from: 'Glowstep <hello@glowstep.test>' });
  server = await startTestServer({ adapters: { mailer, logger } });
});
afterAll(async () => {
  await server.stop();
  await smtp.stop();
});
beforeEach(() => {
  recipientError = undefined;
  smtp.messages.length = 0;
});

function requestCode(body = {}) {
  return server.anonymous.post('/auth/codes').send({ email: EMAIL, ...body });
}

function submitReceivedCode() {
  return server.anonymous.post('/auth/tokens').send({ email: EMAIL, code: smtp.readSignInCode(EMAIL) });
}

function rejectRecipients(responseCode: number, text: string) {
  recipientError = Object.assign(new Error(text), { responseCode });
}

test('the code that arrives by SMTP signs the user in', async () => {
  await requestCode().expect(204);

  expect(smtp.messages).toMatchObject([
    { recipients: [EMAIL], from: { value: [{ name: 'Glowstep', address: 'hello@glowstep.test' }] } },
  ]);
  await submitReceivedCode().expect(200);
});

test.each([
  ['en', 'is your Glowstep code', 'for the next 10 minutes'],
  ['de', 'ist dein Glowstep-Code', 'für die nächsten 10 Minuten'],
])(
  'the %s message states the code and its lifetime in HTML and in text',
  async (language, subject, lifetime) => {
    await requestCode({ language }).expect(204);
    const [message] = smtp.messages;
    const code = smtp.readSignInCode(EMAIL);

    expect(message.subject).toBe(`${code} ${subject}`);
    for (const part of [message.text, message.html]) {
      expect(part).toContain(code);
      expect(part).toContain(lifetime);
    }
  },
);

test('the HTML part refers to no remote content', async () => {
  await requestCode().expect(204);

  expect(smtp.messages[0].html).not.toMatch(/src=|href=|url\(|https?:/);
});

test.each([`${EMAIL}\r\nBcc: eve@glowstep.test`, `${EMAIL}, eve@glowstep.test`, `Mia <${EMAIL}>`])(
  'nothing is sent to %j',
  async (email) => {
    await requestCode({ email }).expect(400);

    expect(smtp.messages).toEqual([]);
  },
);

test('an unknown mailbox is reported as an invalid e-mail field', async () => {
  rejectRecipients(550, '5.1.1 No such user');

  const { body } = await requestCode().expect(400);

  expect(body.error.fields).toEqual({ email: { key: 'email' } });
});

test('a failed delivery gives a 503 and leaves the previous code valid', async () => {
  await requestCode().expect(204);
  rejectRecipients(451, '4.3.0 Try again later');

  const { body } = await requestCode().expect(503);

  expect(body.error.code).toBe('mailUnavailable');
  await submitReceivedCode().expect(200);
});

test('a failed delivery is logged with its cause and without the address', async () => {
  rejectRecipients(554, `5.7.1 <${EMAIL}>: Relay access denied`);

  await requestCode().expect(503);

  expect(lines.join('')).toContain('Relay access denied');
  expect(lines.join('')).not.toContain(EMAIL);
});
