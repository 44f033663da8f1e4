import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getLengthMs, getTotalLengthMs } from '@glowstep/core/studio/chapterTimes';
import { synthesizeMusic } from '../music/synthesizer';
import type { RoutineDefinition } from '../routines/definition';
import { encodeSilentVideo, muxClips } from './encoding';
import { createExactTrack } from './exactTrack';
import { createManifestEntry } from './manifestEntry';
import { renderFrames, renderStill, type Framing } from './scene';
import { getFrameTimes, VIDEO_SIZE } from './videoFormat';

/** A centred crop keeps the head and torso at any aspect ratio from 3:4 to 16:9. */
const COVER_FRAMING: Framing = { width: 1080, height: 960, top: 235, bottom: 905 };
const COVER_QUALITY = 82;

/** Writes the files that the routine's manifest entry names to `outputDirectory`. */
export async function renderRoutine(routine: RoutineDefinition, outputDirectory: string): Promise<void> {
  const { slug, coverFile, chapters, joinedMedia } = createManifestEntry(routine);
  const getOutputPath = (fileName: string) => path.join(outputDirectory, fileName);
  await mkdir(getOutputPath(slug));

  const cover = renderStill(routine, routine.coverBeat, COVER_FRAMING);
  await writeFile(getOutputPath(coverFile), await cover.encode('jpeg', COVER_QUALITY));

  const clips = [];
  for (const [index, chapter] of chapters.entries()) {
    const beatCount = getLengthMs(chapter) / chapter.beatMs;
    const clip = {
      videoPath: getOutputPath(`${slug}/silent-${index}.mp4`),
      music: synthesizeMusic(routine.song, index, beatCount, chapter.beatMs),
    };
    await encodeSilentVideo(renderFrames(routine, getFrameTimes(chapter), VIDEO_SIZE), clip.videoPath);
    await muxClips([clip], getOutputPath(chapter.videoFile));
    await writeFile(getOutputPath(chapter.poseTrackFile), JSON.stringify(createExactTrack(routine, chapter)));
    clips.push(clip);
  }

  const joinedTrack = createExactTrack(routine, { startMs: 0, endMs: getTotalLengthMs(chapters) });
  await writeFile(getOutputPath(joinedMedia.poseTrackFile), JSON.stringify(joinedTrack));
  await muxClips(clips, getOutputPath(joinedMedia.videoFile));
  await Promise.all(clips.map(({ videoPath }) => rm(videoPath)));
}
