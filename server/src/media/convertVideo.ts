import type { Size } from '@glowstep/core/pose/types';
import { clampValue } from '@glowstep/core/scoring/statistics';
import { MAX_TRACK_FPS, MAX_VIDEO_MS, MIN_TRACK_FPS } from '@glowstep/core/studio/limits';
import { probeVideo, VIDEO_STREAM, type VideoInfo } from '../ffmpeg/probeVideo';
import { getInputArguments, runFfprobe } from '../ffmpeg/runFfmpeg';
import type { VideoFile } from '../studio/types';
import { AUDIO_FORMAT_FILTER, BT709_SCALE_OPTIONS, encodeVideo, type ProgressOptions } from './encodeVideo';

interface ColorTags {
  color_space?: string;
  color_primaries?: string;
}

const MAX_LONG_SIDE = 1280;
const HD_SHORT_SIDE = 720;
const WIDE_GAMUT_PRIMARIES = ['bt2020', 'smpte432'];

/** Maps HDR reference white (203 nits, ITU-R BT.2408) to SDR white, and compresses only the highlights. */
const TONE_MAPPING_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  `tonemap=mobius:param=0.8:desat=0:peak=${1000 / 203}`,
];
const BT709_ZSCALE_FILTER = 'zscale=primaries=bt709:transfer=bt709:matrix=bt709:range=tv';

/** H.264 with 4:2:0 chroma needs even sides. */
function getOutputSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_LONG_SIDE / Math.max(width, height));
  const scaleSide = (side: number) => 2 * Math.max(1, Math.round((side * scale) / 2));
  return { width: scaleSide(width), height: scaleSide(height) };
}

async function readColorTags(filePath: string, signal?: AbortSignal): Promise<ColorTags> {
  const args = ['-select_streams', VIDEO_STREAM, '-show_entries', 'stream=color_space,color_primaries'];
  const { streams } = await runFfprobe<{ streams: ColorTags[] }>(filePath, args, {
    timeoutMs: 60_000,
    signal,
  });
  return streams[0];
}

function getPictureFilters(source: VideoInfo, tags: ColorTags, { width, height }: Size): string[] {
  const scale = `scale=${width}:${height}`;
  if (source.isHdr) return [scale, ...TONE_MAPPING_FILTERS, BT709_ZSCALE_FILTER];
  if (WIDE_GAMUT_PRIMARIES.includes(tags.color_primaries ?? '')) return [scale, BT709_ZSCALE_FILTER];
  // Players read untagged HD video as BT.709, whereas ffmpeg assumes BT.601 at any size.
  const isUntaggedHd = !tags.color_space && Math.min(source.width, source.height) >= HD_SHORT_SIDE;
  return [`${scale}:in_color_matrix=${isUntaggedHd ? 'bt709' : 'auto'}:${BT709_SCALE_OPTIONS}`];
}

/** Converts a video as a phone or browser saved it. ffmpeg applies the rotation while decoding. */
export async function convertVideo(
  mediaDirectory: string,
  sourcePath: string,
  options: ProgressOptions = {},
): Promise<VideoFile> {
  const source = await probeVideo(sourcePath, options.signal);
  const { hasAudio } = source;
  const durationMs = Math.min(source.durationMs, MAX_VIDEO_MS);
  const size = getOutputSize(source);
  const fps = clampValue(Math.round(source.fps), MIN_TRACK_FPS, MAX_TRACK_FPS);
  const videoFilters = [
    `fps=${fps}:start_time=0`,
    ...getPictureFilters(source, await readColorTags(sourcePath, options.signal), size),
    'format=yuv420p',
    'setsar=1',
    'sidedata=mode=delete',
    // The picture often ends a few frames before the sound.
    'tpad=stop_mode=clone:stop_duration=1',
  ];
  const args = [
    ...getInputArguments(sourcePath),
    ...['-map', `0:${VIDEO_STREAM}`, '-vf', videoFilters.join(',')],
    ...(hasAudio ? ['-map', '0:a:0', '-af', `aresample=async=1:first_pts=0,${AUDIO_FORMAT_FILTER}`] : []),
    ...['-t', `${durationMs}ms`],
  ];
  const mediaId = await encodeVideo(mediaDirectory, args, { durationMs, fps }, options);
  return { mediaId, ...size, durationMs, fps, hasAudio };
}
