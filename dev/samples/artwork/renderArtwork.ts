import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import palette from '../../../client/src/theme/palette.json';
import { renderStill, type Framing } from '../rendering/scene';
import { MONSOON_MELA } from '../routines/monsoonMela';
import { MARK_DIAMETER, paintPhantomMark } from './phantomMark';

const IMAGE_DIRECTORY = path.join(import.meta.dirname, '../../../client/assets/images');

/** Android's launcher masks keep a centred circle of 66 dp in a 108 dp layer. */
const ADAPTIVE_ICON_SAFE_FRACTION = 66 / 108;
const WELCOME_FRAMING: Framing = { width: 1000, height: 900, top: 230, bottom: 830 };
const WELCOME_QUALITY = 86;

/** `markFraction` is the mark's diameter as a fraction of `size`. */
function renderMark(size: number, markFraction: number, backgroundColor = 'transparent'): Promise<Buffer> {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.fillStyle = backgroundColor;
  context.fillRect(0, 0, size, size);
  const scale = (size * markFraction) / MARK_DIAMETER;
  context.setTransform(scale, 0, 0, scale, size / 2, size / 2);
  paintPhantomMark(context);
  return canvas.encode('png');
}

/** Writes the app's icons, splash image and Welcome picture. */
export async function renderArtwork(): Promise<void> {
  const images = {
    'icon.png': await renderMark(1024, 0.98, palette.dark.page),
    'adaptive-icon.png': await renderMark(1024, ADAPTIVE_ICON_SAFE_FRACTION),
    'splash.png': await renderMark(768, 1),
    'favicon.png': await renderMark(96, 1.12, palette.dark.page),
    'welcome.jpg': await renderStill(MONSOON_MELA, 0, WELCOME_FRAMING).encode('jpeg', WELCOME_QUALITY),
  };
  for (const [fileName, content] of Object.entries(images)) {
    await writeFile(path.join(IMAGE_DIRECTORY, fileName), content);
  }
}
