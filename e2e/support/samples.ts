import { getSampleChapterId, getSampleRoutineId } from '../../dev/database/seedId';
import { readSampleRoutines } from '../../dev/samples/manifest';

/** The sample routines, with the ids that seeding gives them. */
export const SEEDED_ROUTINES = readSampleRoutines().map((sample) => ({
  ...sample,
  id: getSampleRoutineId(sample.slug),
  chapters: sample.chapters.map((chapter, index) => ({
    ...chapter,
    id: getSampleChapterId(sample.slug, index),
  })),
}));

export const [FREE_ROUTINE, SECOND_FREE_ROUTINE] = SEEDED_ROUTINES.filter(({ isFree }) => isFree);
export const [LOCKED_ROUTINE] = SEEDED_ROUTINES.filter(({ isFree }) => !isFree);
