import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { API_BASE_PATH } from '@glowstep/core/contract/media';
import { MAX_UPLOAD_BYTES } from '@glowstep/core/studio/limits';
import { createMedia } from '../../src/media/mediaFiles';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import { setUpStudio, WAIT_OPTIONS } from '../support/studio';
import { generateRotatedHeic, generateRotatedJpeg } from '../support/testImages';
import { buildNumberedTrack, generateNumberedVideo, generateVideo } from '../support/testVideos';

const studio = setUpStudio();

const listMedia = () => readdir(studio.getMediaPath());

/** A request whose body the test writes piece by piece. */
function openUpload({ state }, subpath: string, headers = {}): http.ClientRequest {
  const url = `${studio.server.origin}${API_BASE_PATH}/studio/routines/${state.id}${subpath}?revision=${state.revision}`;
  const authorization = `Bearer ${studio.editorAccount.token}`;
  // Destroying an unfinished request emits an error.
  return http.request(url, { method: 'PUT', headers: { authorization, ...headers } }).on('error', () => {});
}

/** Reads the response that arrives while the body is still unfinished. */
async function readEarlyRefusal(upload: http.ClientRequest) {
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.destroy();
  return body.error.details;
}

describe('a cover', () => {
  async function expectUprightCover(image: Buffer): Promise<void> {
    const { coverUrl } = await (await studio.createRoutine()).applyChange('put', '/cover', image);
    const cover = sharp(await readFile(studio.getMediaPath(coverUrl)));
    const { format, width, height, exif } = await cover.metadata();
    expect({ format, width, height, exif }).toEqual({
      format: 'jpeg',
      width: 64,
      height: 96,
      exif: undefined,
    });
    const pixels = await cover.threshold().raw().toBuffer();
    expect([pixels[0], pixels.at(-1)]).toEqual([255, 0]);
  }

  it('comes out upright and stripped from a rotated JPEG', async () => {
    await expectUprightCover(await generateRotatedJpeg());
  });

  it('comes out upright from a HEIC', async (context) => {
    skipWithoutFfmpeg(context);
    await expectUprightCover(await generateRotatedHeic());
  });

  it('stays when its replacement is not an image', async () => {
    const editor = await studio.createRoutine();
    const { coverUrl } = await editor.applyChange('put', '/cover', await generateRotatedJpeg());
    expect(await editor.getRefusal('put', '/cover', Buffer.from('%PDF-1.7'))).toEqual({
      code: 'unreadableImage',
    });
    expect((await editor.reloadState()).coverUrl).toBe(coverUrl);
  });

  it('is refused as soon as an undeclared length passes the limit', async () => {
    const upload = openUpload(await studio.createRoutine(), '/cover');
    upload.write(Buffer.alloc(MAX_UPLOAD_BYTES.cover + 1));
    expect(await readEarlyRefusal(upload)).toEqual({
      code: 'fileTooLarge',
      maxBytes: MAX_UPLOAD_BYTES.cover,
    });
  });
});

describe('a pose track', () => {
  it("may be sent as JSON beyond the JSON parser's limit", async () => {
    const editor = await studio.createRoutine();
    await editor.addTrackedChapter(0, 60_000);
    expect(editor.state.chapters[0].hasUploadedPoseTrack).toBe(true);
  });

  it('is refused with its issue and frame', async () => {
    const editor = await studio.createRoutine();
    const track = buildNumberedTrack(5000);
    track.frames[6].pts[0] = [270, 190, 1];
    expect(
      await editor.getRefusal('put', `${await editor.addTrackedChapter(0, 5000)}/pose-track`, track),
    ).toEqual({
      code: 'invalidPoseTrack',
      issue: { code: 'pixelCoordinates', frame: 7, joint: 'nose' },
    });
  });
});

describe('a video', () => {
  beforeEach(skipWithoutFfmpeg);

  it('is refused before its body when its declared length passes the limit', async () => {
    const upload = openUpload(await studio.createRoutine(), '/video', {
      'content-length': MAX_UPLOAD_BYTES.video + 1,
    });
    upload.flushHeaders();
    expect(await readEarlyRefusal(upload)).toEqual({
      code: 'fileTooLarge',
      maxBytes: MAX_UPLOAD_BYTES.video,
    });
  });

  it.each([
    ['past ten minutes', () => generateVideo('-f lavfi -i color=size=16x16:rate=1 -t 601'), 'videoTooLong'],
    ['under five seconds', () => generateNumberedVideo(4), 'videoTooShort'],
    ['without a picture', () => generateVideo('-f lavfi -i sine -t 5'), 'unreadableVideo'],
    ['that is empty', () => Buffer.alloc(0), 'unreadableVideo'],
  ])('%s is refused and not kept', async (_, generateFile, expectedCode) => {
    const editor = await studio.createRoutine();
    const mediaBefore = await listMedia();
    expect((await editor.getRefusal('put', '/video', await generateFile())).code).toBe(expectedCode);
    expect(await listMedia()).toEqual(mediaBefore);
  });

  it('that is a playlist of another upload is refused', async () => {
    const editor = await studio.createRoutine();
    await editor.applyChange('put', '/video', await generateNumberedVideo(5));
    const uploadId = (await listMedia()).find((name) => name.endsWith('.upload'));
    const playlist = Buffer.from(`ffconcat version 1.0\nfile ${uploadId}\nduration 5\n`);
    expect(await editor.getRefusal('put', '/video', playlist)).toEqual({ code: 'unreadableVideo' });
  });

  it('leaves nothing behind when it is cancelled', async () => {
    const editor = await studio.createRoutine();
    const mediaBefore = await listMedia();
    const upload = openUpload(editor, '/video');
    upload.write(await generateNumberedVideo(5));
    await expect.poll(listMedia, WAIT_OPTIONS).toHaveLength(mediaBefore.length + 1);
    upload.destroy();
    await expect.poll(listMedia, WAIT_OPTIONS).toEqual(mediaBefore);
    expect((await editor.reloadState()).jobs).toEqual([]);
  });

  it('does not replace one that another editor has uploaded since', async () => {
    const editor = await studio.createRoutine();
    const staleEditor = await studio.openRoutine(editor.state.id);
    const video = await generateNumberedVideo(5);
    await editor.applyChange('put', '/video', video);
    expect(await staleEditor.getRefusal('put', '/video', video)).toEqual({ code: 'editConflict' });
  });
});

describe('without ffmpeg', () => {
  beforeEach(() => void vi.stubEnv('PATH', studio.getMediaPath()));
  afterEach(() => void vi.unstubAllEnvs());

  it('the status says so', async () => {
    await studio.editorAccount.api.get('/studio/status').expect(200, { isFfmpegAvailable: false });
  });

  it('a video is refused', async () => {
    const editor = await studio.createRoutine();
    expect(await editor.getRefusal('put', '/video', Buffer.alloc(10))).toEqual({ code: 'ffmpegMissing' });
  });
});

it('reports a write that fails with ENOSPC as full storage', async () => {
  const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  const creation = createMedia(studio.getMediaPath(), 'upload', () => Promise.reject(error));
  await expect(creation).rejects.toMatchObject({ status: 507, code: 'storageFull' });
});
