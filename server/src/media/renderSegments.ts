import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parsePoseTrackFile, type PoseTrackFile } from '@glowstep/core/pose/poseTrackFile';
import type { PoseTrack, Size } from '@glowstep/core/pose/types';
import { concatenateRanges, getLengthMs, getTotalLengthMs } from '@glowstep/core/studio/chapterTimes';
import { joinTracks } from '@glowstep/core/studio/joinTracks';
import { reviewTrack } from '@glowstep/core/studio/reviewTrack';
import type { TimeRange } from '@glowstep/core/timing/types';
import { getInputArguments } from '../ffmpeg/runFfmpeg';
import type { Rendition, Segment } from '../studio/types';
import { AUDIO_FORMAT_FILTER, BT709_SCALE_OPTIONS, encodeVideo, type ProgressOptions } from './encodeVideo';
import { writeMedia } from './mediaFiles';

interface OutputFormat extends Size {
  fps: number;
  durationMs: number;
  /** The interval of each segment in the output. */
  ranges: TimeRange[];
}

function getFrameIndex(timeMs: number, fps: number): number {
  return Math.round((timeMs * fps) / 1000);
}

function snapToFrame(timeMs: number, fps: number): number {
  return Math.round((getFrameIndex(timeMs, fps) * 1000) / fps);
}

/** Frame rates are whole numbers, so a frame starts on every whole second. */
function getSeekMs({ startMs }: Segment): number {
  return startMs - (startMs % 1000);
}

function getVideoChain(
  segment: Segment,
  index: number,
  { width, height, fps, ranges }: OutputFormat,
): string {
  const frameCount = getFrameIndex(ranges[index].endMs, fps) - getFrameIndex(ranges[index].startMs, fps);
  return [
    `[${index}:v]trim=start_frame=${getFrameIndex(segment.startMs - getSeekMs(segment), segment.video.fps)}`,
    'setpts=PTS-STARTPTS',
    `fps=${fps}`,
    'tpad=stop_mode=clone:stop_duration=1',
    `trim=end_frame=${frameCount}`,
    `scale=${width}:${height}:force_original_aspect_ratio=decrease:force_divisible_by=2:${BT709_SCALE_OPTIONS}`,
    `pad=${width}:${height}:-1:-1`,
    'setsar=1',
  ].join(',');
}

function getAudioChain(segment: Segment, index: number): string {
  return [
    segment.video.hasAudio ? `[${index}:a]atrim=start=${segment.startMs - getSeekMs(segment)}ms` : 'anullsrc',
    'asetpts=PTS-STARTPTS',
    AUDIO_FORMAT_FILTER,
    'apad',
    `atrim=duration=${getLengthMs(segment)}ms`,
  ].join(',');
}

/** Picture and sound are concatenated separately, so that rounding to whole frames does not accumulate. */
function getConcatArguments(chains: string[], kind: 'video' | 'audio'): string[] {
  const labels = chains.map((_, index) => `[${kind}${index}]`);
  const concat = `concat=n=${chains.length}:${kind === 'video' ? 'v=1:a=0' : 'v=0:a=1'}`;
  const graph = [
    ...chains.map((chain, index) => chain + labels[index]),
    `${labels.join('')}${concat}[${kind}]`,
  ];
  return ['-filter_complex', graph.join(';'), '-map', `[${kind}]`];
}

async function renderVideo(
  mediaDirectory: string,
  segments: Segment[],
  format: OutputFormat,
  options: ProgressOptions,
): Promise<string> {
  const [{ startMs, endMs, video }] = segments;
  const isWholeVideo = startMs === 0 && getFrameIndex(video.durationMs - endMs, video.fps) === 0;
  if (segments.length === 1 && isWholeVideo) return video.mediaId;

  const hasAudio = segments.some((segment) => segment.video.hasAudio);
  const args = [
    ...segments.flatMap((segment) => [
      // All inputs are open at once, and each decoder thread holds frames of its own.
      ...['-threads', '1', '-ss', `${getSeekMs(segment)}ms`, '-to', `${segment.endMs + 1000}ms`],
      ...getInputArguments(path.join(mediaDirectory, segment.video.mediaId)),
    ]),
    ...getConcatArguments(
      segments.map((segment, index) => getVideoChain(segment, index, format)),
      'video',
    ),
    ...(hasAudio ? getConcatArguments(segments.map(getAudioChain), 'audio') : []),
  ];
  return encodeVideo(mediaDirectory, args, format, options);
}

/** Each pose moves by the same whole number of frames as its picture. */
async function renderTrack(
  mediaDirectory: string,
  segments: Segment[],
  { fps, ranges, durationMs }: OutputFormat,
): Promise<PoseTrack> {
  const fileByMediaId: Record<string, PoseTrackFile> = {};
  for (const { track } of segments) {
    fileByMediaId[track.mediaId] ??= parsePoseTrackFile(
      await readFile(path.join(mediaDirectory, track.mediaId), 'utf8'),
    );
  }
  const placements = segments.map(({ startMs, video, track }, index) => {
    const trackStartMs = snapToFrame(startMs, video.fps) - snapToFrame(track.offsetMs, video.fps);
    const outputStartMs = snapToFrame(ranges[index].startMs, fps);
    return {
      startMs: outputStartMs,
      endMs: Math.min(snapToFrame(ranges[index].endMs, fps), durationMs),
      track: { width: video.width, height: video.height, ...fileByMediaId[track.mediaId] },
      shiftMs: outputStartMs - trackStartMs,
    };
  });
  return joinTracks(placements);
}

/** Cuts one segment, or joins several. Pictures of another shape than the first are letterboxed. */
export async function renderSegments(
  mediaDirectory: string,
  segments: Segment[],
  options: ProgressOptions = {},
): Promise<Rendition> {
  const format: OutputFormat = {
    width: segments[0].video.width,
    height: segments[0].video.height,
    fps: Math.max(...segments.map(({ video }) => video.fps)),
    durationMs: getTotalLengthMs(segments),
    ranges: concatenateRanges(segments),
  };
  const track = await renderTrack(mediaDirectory, segments, format);
  return {
    videoMediaId: await renderVideo(mediaDirectory, segments, format, options),
    poseTrackMediaId: await writeMedia(mediaDirectory, 'json', JSON.stringify(track)),
    ...reviewTrack(track, format.durationMs),
  };
}
