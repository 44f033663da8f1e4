import sharp from 'sharp';
import { generateVideo } from './testVideos';

/** Both images are stored sideways, 96×64 with white on the left; upright, the white half is on top. */
const STORED_SIZE = { width: 96, height: 64 };

export function generateRotatedJpeg(): Promise<Buffer> {
  return sharp({ create: { ...STORED_SIZE, width: STORED_SIZE.width / 2, channels: 3, background: 'white' } })
    .extend({ right: STORED_SIZE.width / 2, background: 'black' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 28/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** An ISO base media box. A number in `fields` is 32 bits wide; an array lists single bytes. */
function buildBox(type: string, ...fields: (Buffer | string | number | number[])[]): Buffer {
  const body = Buffer.concat(
    fields.map((field) => (typeof field === 'number' ? encodeUint32(field) : Buffer.from(field))),
  );
  return Buffer.concat([encodeUint32(body.length + 8), Buffer.from(type), body]);
}

function readBoxBody(file: Buffer, type: string): Buffer {
  const offset = file.indexOf(type) - 4;
  return file.subarray(offset + 8, offset + file.readUInt32BE(offset));
}

/** Neither ffmpeg nor sharp writes HEIC, so one HEVC frame is moved from an MP4 into a HEIF container. */
export async function generateRotatedHeic(): Promise<Buffer> {
  const { width, height } = STORED_SIZE;
  const picture = `color=size=${width}x${height},drawbox=width=iw/2:color=white:thickness=fill`;
  const video = await generateVideo(
    `-f lavfi -i ${picture} -frames:v 1 -c:v libx265 -x265-params log-level=0`,
  );
  const frame = readBoxBody(video, 'mdat');
  const fileType = buildBox('ftyp', 'heic', 0, 'mif1heic');
  const properties = [
    buildBox('hvcC', readBoxBody(video, 'hvcC')),
    buildBox('ispe', 0, width, height),
    buildBox('irot', [3]),
  ];
  const metadata = [
    buildBox('hdlr', 0, 0, 'pict', 0, 0, 0, [0]),
    buildBox('pitm', 0, [0, 1]),
    buildBox('iloc', 0, [0x44, 0, 0, 1, 0, 1, 0, 0, 0, 1], fileType.length + 8, frame.length),
    buildBox('iinf', 0, [0, 1], buildBox('infe', [2, 0, 0, 0, 0, 1, 0, 0], 'hvc1', [0])),
    buildBox('iprp', buildBox('ipco', ...properties), buildBox('ipma', 0, 1, [0, 1, 3, 0x81, 2, 0x83])),
  ];
  return Buffer.concat([fileType, buildBox('mdat', frame), buildBox('meta', 0, ...metadata)]);
}
