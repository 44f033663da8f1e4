import { beforeEach, expect, test, vi } from 'vitest';
import { createMediaStore } from './createMediaStore';

const { contents, transfer } = vi.hoisted(() => ({ contents: new Map(), transfer: vi.fn() }));

// Follows expo-file-system on Android: a download writes straight to its destination, and `move` changes `uri`.
vi.mock('expo-file-system', () => {
  class File {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return contents.has(this.uri);
    }
    get size() {
      return contents.get(this.uri).length;
    }
    text = async () => contents.get(this.uri);
    delete = () => contents.delete(this.uri);
    async move({ uri }) {
      contents.set(uri, await this.text());
      this.delete();
      this.uri = uri;
    }
    static async downloadFileAsync(_url, { uri }) {
      contents.set(uri, 'partial');
      contents.set(uri, await transfer());
      return new File(uri);
    }
  }
  class Directory extends File {
    create = () => contents.set(this.uri, '');
    list = () =>
      [...contents.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  return { File, Directory, Paths: { document: 'document', cache: 'cache' } };
});

const DOWNLOAD = { mediaId: 'track.json', url: 'https://glowstep.test/track.json' };

beforeEach(() => contents.clear());

test('a finished download is found after a restart', async () => {
  transfer.mockResolvedValue('{"fps":30}');
  await createMediaStore().download(DOWNLOAD);

  const mediaStore = createMediaStore();
  expect(await mediaStore.listFiles()).toMatchObject([{ mediaId: 'track.json', sizeBytes: 10 }]);
  expect(await mediaStore.readText('track.json')).toBe('{"fps":30}');
});

test('a broken download leaves no file', async () => {
  transfer.mockRejectedValue(new Error('unexpected end of stream'));
  await expect(createMediaStore().download(DOWNLOAD)).rejects.toThrow('unexpected end of stream');
  expect([...contents.keys()]).toEqual([]);
});

test('a download interrupted by app termination does not count as stored', async () => {
  transfer.mockReturnValue(new Promise(() => {}));
  void createMediaStore().download(DOWNLOAD);
  expect(await createMediaStore().getUri('track.json')).toBeNull();
});
