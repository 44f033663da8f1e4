import { getBpm } from '@glowstep/core/studio/beatGrid';
import { countBeats } from '../choreography/steps';
import type { SampleMedia, SampleRoutine } from '../manifest';
import type { RoutineDefinition } from '../routines/definition';

function getMediaFiles(slug: string, clipName: string): SampleMedia {
  return { videoFile: `${slug}/${clipName}.mp4`, poseTrackFile: `${slug}/${clipName}.json` };
}

export function createManifestEntry({ listing, beatMs, chapters }: RoutineDefinition): SampleRoutine {
  const beatGrid = { beatMs, firstCountMs: 0 };
  const getStartMs = (chapterIndex: number) =>
    beatMs * countBeats(chapters.slice(0, chapterIndex).flatMap(({ steps }) => steps.flat()));
  return {
    ...listing,
    songCredit: 'Glowstep Studio',
    bpm: Math.round(getBpm(beatGrid)),
    coverFile: `${listing.slug}/cover.jpg`,
    chapters: chapters.map(({ title }, index) => ({
      title,
      startMs: getStartMs(index),
      endMs: getStartMs(index + 1),
      ...beatGrid,
      ...getMediaFiles(listing.slug, `chapter-${index + 1}`),
    })),
    joinedMedia: getMediaFiles(listing.slug, 'joined'),
  };
}
