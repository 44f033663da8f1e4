import { isCancel } from 'axios';
import { beforeEach, expect, test, vi } from 'vitest';
import { getApiError, isNetworkError } from '../../src/services/apiErrors';
import { createApi } from '../../src/services/createApi';
import { createFileUploader } from './createFileUploader';

const { nativeUpload } = vi.hoisted(() => ({ nativeUpload: vi.fn() }));

vi.mock('expo-file-system', () => ({
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    upload = (url, options) => nativeUpload(this.uri, url, options);
  },
}));

const onUnauthorized = vi.fn();

beforeEach(() => vi.resetAllMocks());

function uploadVideo(options = {}) {
  const api = createApi('https://glowstep.test', 'token', onUnauthorized);
  return createFileUploader().uploadFile(api, {
    path: '/video?revision=3',
    source: { uri: 'file:///dance.mov' },
    ...options,
  });
}

function createResponse(status, body) {
  return { status, headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

test('sends the file from disk with the token, and parses the response', async () => {
  nativeUpload.mockResolvedValue(createResponse(200, { revision: 4 }));

  expect(await uploadVideo()).toEqual({ revision: 4 });
  expect(nativeUpload.mock.calls).toMatchObject([
    [
      'file:///dance.mov',
      'https://glowstep.test/api/v1/video?revision=3',
      { httpMethod: 'PUT', headers: { Authorization: 'Bearer token' } },
    ],
  ]);
});

test("rejects with the API's error", async () => {
  nativeUpload.mockResolvedValue(createResponse(422, { error: { code: 'unreadableVideo' } }));
  expect(await uploadVideo().catch(getApiError)).toEqual({ code: 'unreadableVideo' });
});

test('a 401 signs the account out', async () => {
  nativeUpload.mockResolvedValue(createResponse(401, { error: { code: 'unauthorized' } }));
  await expect(uploadVideo()).rejects.toThrow('401');
  expect(onUnauthorized).toHaveBeenCalledOnce();
});

test('a broken connection is a network error', async () => {
  nativeUpload.mockRejectedValue(new Error('Unable to upload'));
  expect(await uploadVideo().catch(isNetworkError)).toBe(true);
});

test('aborting cancels the native upload', async () => {
  const controller = new AbortController();
  nativeUpload.mockImplementation(async (_uri, _url, { signal }) => {
    controller.abort();
    signal.throwIfAborted();
  });
  expect(await uploadVideo({ signal: controller.signal }).catch(isCancel)).toBe(true);
  expect(nativeUpload.mock.calls[0][2].signal.aborted).toBe(true);
});
