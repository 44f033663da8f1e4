import type { Size } from '@glowstep/core/pose/types';
import { FfmpegError } from './FfmpegError';
import { runFfprobe, type FfmpegOptions } from './runFfmpeg';

/** `width` and `height` are as displayed: after rotation, in square pixels. */
export interface VideoInfo extends Size {
  durationMs: number;
  /** The nominal rate. A variable-rate video may hold fewer frames. */
  fps: number;
  hasAudio: boolean;
  /** Encoded with the PQ or HLG transfer function. */
  isHdr: boolean;
}

interface StreamReport {
  codec_type: string;
  width?: number;
  height?: number;
  sample_aspect_ratio?: string;
  r_frame_rate?: string;
  avg_frame_rate?: string;
  color_transfer?: string;
  disposition?: { attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

interface ContainerReport {
  streams: StreamReport[];
  format: { duration?: string };
}

interface PacketReport {
  packets: { pts_time?: string; duration_time?: string }[];
}

/** ffmpeg's stream specifier for the first video stream that is not cover art. */
export const VIDEO_STREAM = 'V:0';

const PROBE_TIMEOUT_MS = 60_000;
const HDR_TRANSFER_FUNCTIONS = ['smpte2084', 'arib-std-b67'];
/** Irregular timestamps make ffprobe report the container's time base, such as 1000, as the rate. */
const MAX_PLAUSIBLE_FPS = 240;
const DEFAULT_FPS = 30;

/** NaN for a ratio that ffprobe does not know. */
function parseRatio(ratio = ''): number {
  const [numerator, denominator] = ratio.split(/[:/]/).map(Number);
  return numerator / denominator;
}

function getDisplaySize({ width = 0, height = 0, sample_aspect_ratio, side_data_list }: StreamReport): Size {
  const displayWidth = Math.round(width * (parseRatio(sample_aspect_ratio) || 1));
  const isSideways = side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return isSideways ? { width: height, height: displayWidth } : { width: displayWidth, height };
}

function getFrameRate(stream: StreamReport): number {
  const rates = [parseRatio(stream.r_frame_rate), parseRatio(stream.avg_frame_rate)];
  return rates.find((rate) => rate > 0 && rate <= MAX_PLAUSIBLE_FPS) ?? DEFAULT_FPS;
}

/** Browser recordings state no duration, so it is taken from the packets' timestamps. */
async function measureDurationSeconds(filePath: string, options: FfmpegOptions): Promise<number> {
  const args = ['-select_streams', VIDEO_STREAM, '-show_entries', 'packet=pts_time,duration_time'];
  const { packets } = await runFfprobe<PacketReport>(filePath, args, options);
  const endSeconds = packets.reduce(
    (latest, { pts_time = 0, duration_time = 0 }) =>
      Math.max(latest, Number(pts_time) + Number(duration_time)),
    0,
  );
  return endSeconds - Number(packets.at(0)?.pts_time ?? 0);
}

/** Rejects with an `FfmpegError` whose reason is `failed` when the file is not a readable video. */
export async function probeVideo(filePath: string, signal?: AbortSignal): Promise<VideoInfo> {
  const options = { timeoutMs: PROBE_TIMEOUT_MS, signal };
  const { streams, format } = await runFfprobe<ContainerReport>(
    filePath,
    ['-show_streams', '-show_format'],
    options,
  );
  const video = streams.find(
    ({ codec_type, disposition }) => codec_type === 'video' && !disposition?.attached_pic,
  );
  if (!video?.width || !video.height) throw new FfmpegError('failed', `${filePath} has no video stream.`);

  const durationSeconds = Number(format.duration) || (await measureDurationSeconds(filePath, options));
  return {
    ...getDisplaySize(video),
    durationMs: Math.round(durationSeconds * 1000),
    fps: getFrameRate(video),
    hasAudio: streams.some(({ codec_type }) => codec_type === 'audio'),
    isHdr: HDR_TRANSFER_FUNCTIONS.includes(video.color_transfer ?? ''),
  };
}
