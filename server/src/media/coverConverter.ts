// The child process of `convertCover`: reads an image from stdin and writes an upright sRGB JPEG to stdout.
import { buffer } from 'node:stream/consumers';
import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

const MAX_SIDE = 1280;
/** Excludes SVG, which sharp would also render. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

/** sharp's own builds read a HEIC file's header, but have no HEVC decoder. */
async function openImage(bytes: Buffer): Promise<Sharp> {
  const { format, compression } = await sharp(bytes).metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`Unsupported image format: ${format}.`);
  if (compression !== 'hevc') return sharp(bytes, { failOn: 'error' }).autoOrient();
  const { data, width, height } = await decodeHeic({ buffer: bytes });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

const image = await openImage(await buffer(process.stdin));
// sharp writes no metadata unless it is asked to.
const cover = await image
  .resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
  .flatten({ background: 'white' })
  .jpeg({ quality: 85 })
  .toBuffer();
process.stdout.write(cover);
