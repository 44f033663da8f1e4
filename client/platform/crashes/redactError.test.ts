import { expect, test } from 'vitest';
import { redactError } from './redactError';

test.each([
  ['an e-mail address', 'No account for mia@example.com.', 'No account for <redacted>'],
  ['a signed URL', 'Cannot load https://api.example.com/a.mp4?signature=abc', 'Cannot load <redacted>'],
  ['a host name', 'Unable to resolve host "api.example.com"', 'Unable to resolve host <redacted>'],
  ['an IP address', 'Connection from 192.168.1.20 failed', 'Connection from <redacted> failed'],
  ['a file path', 'Cannot open /data/user/media', 'Cannot open <redacted>'],
  ['a token of letters only', `Bearer ${'a'.repeat(43)}`, 'Bearer <redacted>'],
  ['a sign-in code', 'Code 123456 expired', 'Code <redacted> expired'],
  ['a pose', 'Invalid pose [[0.41, 0.2, 1]]', 'Invalid pose <redacted> <redacted> <redacted>'],
])('removes %s from the message', (_description, message, expectedMessage) => {
  expect(redactError(new Error(message)).message).toBe(expectedMessage);
});

test('keeps the name and message of a programming error', () => {
  const error = new TypeError("Cannot read property 'chapterId' of undefined");
  expect(String(redactError(error))).toBe(String(error));
});

test('keeps the stack frames, but no line of the message that resembles one', () => {
  const error = new Error('Rejected\n    at mia@example.com');
  const frame = '    at signIn (address at index.android.bundle:1:2345)';
  error.stack = `Error: ${error.message}\n${frame}`;
  expect(redactError(error).stack).toBe(`Error: Rejected at <redacted>\n${frame}`);
});

test('drops the cause and the other properties', () => {
  const error = Object.assign(new Error('Failed', { cause: 'secret' }), { config: { token: 'secret' } });
  expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual(['message', 'name', 'stack']);
});

test('redacts a thrown value that is not an Error', () => {
  expect(redactError('Unknown mia@example.com').message).toBe('Unknown <redacted>');
});
