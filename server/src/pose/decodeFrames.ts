import { BYTES_PER_PIXEL, createRgbaFrame, type PixelFrame } from '@glowstep/core/pose/pixelFrame';
import type { Size } from '@glowstep/core/pose/types';
import { VIDEO_STREAM } from '../ffmpeg/probeVideo';
import { getInputArguments, streamFfmpeg, type FfmpegOptions } from '../ffmpeg/runFfmpeg';

/**
 * Yields upright frames at a constant `fps`: frame N is what a player shows at N / fps seconds.
 * The frames share one buffer, so each is valid only until the next is requested.
 */
export async function* decodeFrames(
  videoPath: string,
  { width, height, fps }: Size & { fps: number },
  options: FfmpegOptions,
): AsyncGenerator<PixelFrame> {
  const args = [
    ...getInputArguments(videoPath),
    ...['-map', `0:${VIDEO_STREAM}`],
    ...['-vf', `fps=${fps}:start_time=0,scale=${width}:${height}:flags=area`],
    ...['-pix_fmt', 'rgba', '-f', 'rawvideo', 'pipe:1'],
  ];
  const bytes = new Uint8Array(width * height * BYTES_PER_PIXEL);
  let filledLength = 0;
  for await (const chunk of streamFfmpeg(args, options)) {
    for (let chunkOffset = 0; chunkOffset < chunk.length;) {
      const copiedLength = chunk.copy(bytes, filledLength, chunkOffset);
      chunkOffset += copiedLength;
      filledLength = (filledLength + copiedLength) % bytes.length;
      if (filledLength === 0) yield createRgbaFrame(bytes, { width, height });
    }
  }
}
