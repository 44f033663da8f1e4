import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import type { ServerContext } from '@glowstep/server/context';
import { Chapter } from '@glowstep/server/models/Chapter';
import { Routine } from '@glowstep/server/models/Routine';
import { getSamplePath, readSampleRoutines, type SampleMedia, type SampleRoutine } from '../samples/manifest';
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

async function importClip(mediaDirectory: string, { videoFile, poseTrackFile }: SampleMedia) {
  return {
    videoMediaId: await importMedia(mediaDirectory, videoFile),
    poseTrackMediaId: await importMedia(mediaDirectory, poseTrackFile),
  };
}

async function seedRoutine(
  { sequelize, settings }: ServerContext,
  sample: SampleRoutine,
  publishedAt: Date,
): Promise<void> {
  const routineId = getSampleRoutineId(sample.slug);
  // Media is restored even when the rows exist: a new checkout may meet an earlier checkout's database.
  const chapters = await Promise.all(
    sample.chapters.map(async (chapter, index) => ({
      ...chapter,
      ...(await importClip(settings.mediaDirectory, chapter)),
      id: getSampleChapterId(sample.slug, index),
      routineId,
      order: index + 1,
    })),
  );
  const segments = chapters.map(({ id, startMs, endMs }) => ({ chapterId: id, startMs, endMs }));
  const joinedMedia = { ...(await importClip(settings.mediaDirectory, sample.joinedMedia)), segments };
  const coverMediaId = await importMedia(settings.mediaDirectory, sample.coverFile);

  if (await Routine.findByPk(routineId)) return;
  await sequelize.transaction(async (transaction) => {
    await Routine.create(
      { ...sample, id: routineId, status: 'published', publishedAt, coverMediaId, joinedMedia },
      { transaction },
    );
    await Chapter.bulkCreate(chapters, { transaction });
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
