import { object, type InferType } from 'yup';
import { STAGES } from './enums';
import { createEnumField, createIntegerField, createNumberField, idField, timestampField } from './fields';

/** POST /progress, answered with 204. Every field merges by maximum. */
export const progressSchema = object({
  chapterId: idField,
  stage: createEnumField(STAGES),
  bestScore: createIntegerField(0, 100).required(),
  /** The fastest ladder step passed, or 0. */
  highestTempo: createNumberField(0, 1).required(),
  /** When the chapter was last practised. */
  updatedAt: timestampField,
});
export type ProgressUpload = InferType<typeof progressSchema>;

/** GET /progress answers with an array of these. */
export interface ChapterProgress extends ProgressUpload {
  routineId: string;
}
