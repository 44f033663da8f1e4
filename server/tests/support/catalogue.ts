import { randomUUID } from 'node:crypto';
import { Chapter } from '../../src/models/Chapter';
import { Routine } from '../../src/models/Routine';

const CHAPTER_LENGTH_MS = 8000;

function generateMediaIds() {
  return { videoMediaId: `${randomUUID()}.mp4`, poseTrackMediaId: `${randomUUID()}.json` };
}

/** Inserts a free, published routine with two chapters. Its media files are not written. */
export async function insertRoutine(attributes = {}) {
  const segments = [0, 1].map((index) => ({
    chapterId: randomUUID(),
    startMs: index * CHAPTER_LENGTH_MS,
    endMs: (index + 1) * CHAPTER_LENGTH_MS,
  }));
  const routine = await Routine.create({
    title: 'Night Bus',
    style: 'hiphop',
    difficulty: 'beginner',
    songCredit: 'The Conductors',
    coverMediaId: `${randomUUID()}.jpg`,
    isFree: true,
    status: 'published',
    publishedAt: new Date(),
    bpm: 120,
    metValue: 5,
    joinedMedia: { ...generateMediaIds(), segments },
    ...attributes,
  });
  const chapters = await Chapter.bulkCreate(
    segments.map(({ chapterId, startMs, endMs }, index) => ({
      id: chapterId,
      routineId: routine.id,
      order: index + 1,
      title: `Part ${index + 1}`,
      startMs,
      endMs,
      beatMs: 500,
      firstCountMs: 0,
      ...generateMediaIds(),
    })),
  );
  return { routine, chapters };
}
