import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { getLengthMs } from '@glowstep/core/studio/chapterTimes';
import type { ServerContext } from '@glowstep/server/context';
import { Chapter } from '@glowstep/server/models/Chapter';
import { Routine } from '@glowstep/server/models/Routine';
import { RoutineDraft } from '@glowstep/server/models/RoutineDraft';
import { createDraft, createDraftChapter, hashJson } from '@glowstep/server/studio/draft';
import { planChapter, planJoinedMedia } from '@glowstep/server/studio/planDraft';
import { buildRelease } from '@glowstep/server/studio/release';
import type { Draft, DraftVideo, Rendition } from '@glowstep/server/studio/types';
import {
  getSamplePath,
  readSampleRoutines,
  type SampleChapter,
  type SampleMedia,
  type SampleRoutine,
} from '../samples/manifest';
import { VIDEO_FPS, VIDEO_SIZE } from '../samples/rendering/videoFormat';
import { createSeedId, getSampleChapterId, getSampleRoutineId } from './seedId';

/** This many samples, from the top of the manifest, are kept within "New this week". */
const NEW_SAMPLE_COUNT = 3;

async function importMedia(mediaDirectory: string, fileName: string): Promise<string> {
  const content = await readFile(getSamplePath(fileName));
  const mediaId = createSeedId(content) + path.extname(fileName);
  const mediaPath = path.join(mediaDirectory, mediaId);
  if (!existsSync(mediaPath)) await writeFile(mediaPath, content);
  return mediaId;
}

/** A test checks that the samples' tracks have no defect, so they are not reviewed on every start. */
async function importRendition(
  mediaDirectory: string,
  { videoFile, poseTrackFile }: SampleMedia,
): Promise<Rendition> {
  return {
    videoMediaId: await importMedia(mediaDirectory, videoFile),
    poseTrackMediaId: await importMedia(mediaDirectory, poseTrackFile),
    defect: null,
    warnings: [],
  };
}

function createClip(chapter: SampleChapter, { videoMediaId, poseTrackMediaId }: Rendition): DraftVideo {
  return {
    mediaId: videoMediaId,
    uploadId: videoMediaId,
    ...VIDEO_SIZE,
    fps: VIDEO_FPS,
    durationMs: getLengthMs(chapter),
    hasAudio: true,
    beatGrid: { beatMs: chapter.beatMs, firstCountMs: chapter.firstCountMs },
    filmstripMediaId: null,
    poseTrackMediaId,
  };
}

/** The draft that Studio would hold had an editor uploaded a clip for each chapter. It needs no ffmpeg. */
async function importDraft(mediaDirectory: string, sample: SampleRoutine): Promise<Draft> {
  const draft = createDraft(sample.bpm);
  for (const [index, sampleChapter] of sample.chapters.entries()) {
    const rendition = await importRendition(mediaDirectory, sampleChapter);
    const chapter = {
      ...createDraftChapter(sampleChapter),
      id: getSampleChapterId(sample.slug, index),
      video: createClip(sampleChapter, rendition),
    };
    draft.chapters.push(chapter);
    draft.renditions[hashJson(planChapter(draft, chapter).segments)] = rendition;
  }
  draft.renditions[hashJson(planJoinedMedia(draft).segments)] = await importRendition(
    mediaDirectory,
    sample.joinedMedia,
  );
  return draft;
}

async function seedRoutine(
  { sequelize, settings }: ServerContext,
  sample: SampleRoutine,
  publishedAt: Date,
): Promise<void> {
  const routineId = getSampleRoutineId(sample.slug);
  // Media is restored even when the rows exist: a new checkout may meet an earlier checkout's database.
  const draft = await importDraft(settings.mediaDirectory, sample);
  const coverMediaId = await importMedia(settings.mediaDirectory, sample.coverFile);
  if (await Routine.findByPk(routineId)) return;

  const { chapters, joinedMedia, hash } = buildRelease(draft);
  await sequelize.transaction(async (transaction) => {
    await Routine.create(
      { ...sample, id: routineId, status: 'published', publishedAt, coverMediaId, joinedMedia },
      { transaction },
    );
    await Chapter.bulkCreate(
      chapters.map((chapter) => ({ ...chapter, routineId })),
      { transaction },
    );
    await RoutineDraft.create(
      { routineId, content: { ...draft, publishedHash: hash }, createdAt: publishedAt },
      { transaction },
    );
  });
}

/** Inserts the sample routines that are missing, and leaves edited ones as they are. */
export async function seedCatalogue(context: ServerContext): Promise<void> {
  await mkdir(context.settings.mediaDirectory, { recursive: true });
  const now = new Date();
  for (const [index, sample] of readSampleRoutines().entries()) {
    const isNew = index < NEW_SAMPLE_COUNT;
    const publishedAt = subDays(now, isNew ? index : 4 * index);
    await seedRoutine(context, sample, publishedAt);
    if (isNew) {
      await Routine.update(
        { publishedAt },
        { where: { id: getSampleRoutineId(sample.slug), publishedAt: { [Op.lt]: subDays(now, 4) } } },
      );
    }
  }
}
