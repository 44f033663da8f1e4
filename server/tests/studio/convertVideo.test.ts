import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { convertVideo } from '../../src/media/convertVideo';
import { writeMedia } from '../../src/media/mediaFiles';
import { saveFrame } from '../../src/media/videoImages';
import { skipWithoutFfmpeg } from '../support/ffmpeg';
import { generateVideo, runTool } from '../support/testVideos';

const PINK = [200, 70, 130];
const GREEN = [60, 160, 90];
const COLOR_TOLERANCE = 5;
/** One second, 48×64: pink above, green below. */
const PICTURE =
  '-f lavfi -i color=size=48x64:rate=30:duration=1,format=gbrp,' +
  `geq=${['r', 'g', 'b'].map((channel, index) => `${channel}='if(lt(Y,H/2),${PINK[index]},${GREEN[index]})'`).join(':')}`;
const SOUND = '-f lavfi -i sine=duration=1';

const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'glowstep-media-'));
beforeEach(skipWithoutFfmpeg);
afterAll(() => rm(mediaDirectory, { recursive: true }));

async function convertUpload(upload: Buffer) {
  const uploadPath = path.join(mediaDirectory, await writeMedia(mediaDirectory, 'upload', upload));
  const file = await convertVideo(mediaDirectory, uploadPath);
  const filePath = path.join(mediaDirectory, file.mediaId);
  const report = JSON.parse(String(await runTool('ffprobe -of json -show_streams -show_packets', filePath)));
  const frames = report.packets.filter(({ codec_type }) => codec_type === 'video');
  return { file, streams: report.streams, frames, content: await readFile(filePath) };
}

async function expectOriginalPicture({ mediaId }): Promise<void> {
  const frame = sharp(path.join(mediaDirectory, await saveFrame(mediaDirectory, mediaId, 0)));
  const pixels = await frame.resize(1, 8, { fit: 'fill' }).raw().toBuffer();
  const channels = [...pixels.subarray(0, 3), ...pixels.subarray(-3)];
  const errors = [...PINK, ...GREEN].map((expected, index) => Math.abs(channels[index] - expected));
  expect(Math.max(...errors), `channels ${channels}`).toBeLessThanOrEqual(COLOR_TOLERANCE);
}

function getColorOptions(primaries: string, transfer: string, matrix: string, range = 'tv'): string {
  const conversion = `zscale=pin=bt709:tin=bt709:p=${primaries}:t=${transfer}:m=${matrix}:r=${range}:npl=203`;
  const tags = `-color_primaries ${primaries} -color_trc ${transfer} -colorspace ${matrix} -color_range ${range}`;
  return `-vf ${conversion},format=yuv420p10le ${tags} -c:v libx265 -x265-params lossless=1:log-level=0`;
}

describe("a phone's video", () => {
  async function convertPhoneVideo() {
    const metadata = '-metadata:s:v rotate=90 -metadata location=+48.8577+002.2950/ -metadata title=Bedroom';
    return convertUpload(
      await generateVideo(`${PICTURE} ${SOUND} -vf transpose=clock -qp 0 -c:a pcm_s16le`, 'mov', metadata),
    );
  }

  it('becomes upright H.264 with AAC', async () => {
    const { file, streams } = await convertPhoneVideo();
    expect(streams).toMatchObject([
      { codec_name: 'h264', pix_fmt: 'yuv420p', width: 48, height: 64 },
      { codec_name: 'aac' },
    ]);
    expect(streams[0].side_data_list).toBeUndefined();
    await expectOriginalPicture(file);
  });

  it('loses its location and title', async () => {
    const { content } = await convertPhoneVideo();
    expect(content.toString('latin1')).not.toMatch(/48\.8577|loci|Bedroom/);
  });

  it('is quick to start and to seek', async () => {
    const { content, frames } = await convertPhoneVideo();
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
    expect(frames.filter(({ flags }) => flags.includes('K'))).toHaveLength(2);
  });
});

it.each([
  ['HLG', getColorOptions('bt2020', 'arib-std-b67', 'bt2020nc')],
  ['PQ', getColorOptions('bt2020', 'smpte2084', 'bt2020nc')],
  ['Display P3', getColorOptions('smpte432', 'bt709', 'bt709')],
  ['full-range', getColorOptions('bt709', 'bt709', 'bt709', 'pc')],
  ['untagged SD', '-pix_fmt yuv420p -qp 0'],
  [
    'untagged HD',
    '-vf scale=720:960:out_color_matrix=bt709,format=yuv420p,setparams=colorspace=unknown -t 0.1',
  ],
])('keeps the colours of %s video', async (_, options) => {
  const { file, streams } = await convertUpload(await generateVideo(`${PICTURE} ${options}`));
  expect(streams).toMatchObject([{ color_space: 'bt709', color_transfer: 'bt709', color_range: 'tv' }]);
  await expectOriginalPicture(file);
});

it("converts a browser's silent recording with an odd size and no duration", async () => {
  const { file } = await convertUpload(
    await generateVideo(`${PICTURE} -vf scale=47:63 -c:v libvpx -live 1`, 'webm'),
  );
  expect(file).toMatchObject({ width: 48, height: 64, durationMs: 1000, hasAudio: false });
});

it('gives a variable-rate video a constant rate for as long as its sound', async () => {
  const upload = await generateVideo(`${PICTURE} ${SOUND} -vf select='mod(n+1,3)*lt(n,25)' -vsync vfr`);
  expect((await convertUpload(upload)).frames).toHaveLength(30);
});
