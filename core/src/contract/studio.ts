/**
 * The Studio routes, for editors only. ROUTINE stands for /studio/routines/:routineId, and CHAPTER for
 * ROUTINE/chapters/:chapterId. A route answers with the `StudioRoutine` unless its comment says otherwise.
 *
 * Details and cover take effect at once. Chapters and their media are a draft that reaches learners
 * as a whole, each time the routine is published.
 *
 * Routes without a JSON body:
 * - GET /studio/status: the `StudioStatus`.
 * - GET /studio/routines?cursor: a `Page` of `StudioRoutineSummary`, newest first.
 * - GET ROUTINE
 * - DELETE ROUTINE: 204. Only for a routine that was never published.
 * - POST ROUTINE/publish: also publishes the changes to a published routine.
 * - POST ROUTINE/unpublish
 * - POST ROUTINE/jobs/:jobId/retry
 * - DELETE ROUTINE/jobs/:jobId: discards the upload of a `converting` job; the earlier video stays.
 * - DELETE CHAPTER
 * - DELETE CHAPTER/video: the chapter is cut from the routine video again.
 * - DELETE CHAPTER/pose-track: the chapter uses the extracted track again.
 *
 * Uploads, whose body is the file itself, of any content type, up to `MAX_UPLOAD_BYTES`:
 * - PUT ROUTINE/cover
 * - PUT ROUTINE/video: once it is converted, chapters are proposed if the routine has none.
 * - PUT CHAPTER/video
 * - PUT CHAPTER/pose-track
 */
import { array, boolean, object, type InferType } from 'yup';
import { MAX_BPM, MAX_CHAPTER_MS, MAX_VIDEO_MS, MIN_BPM, MIN_CHAPTER_MS } from '../studio/limits';
import { DIFFICULTIES, STYLES } from './enums';
import {
  createEnumField,
  createIntegerField,
  createMessage,
  createNumberField,
  createTextField,
  idField,
} from './fields';
import { createTimeField } from './timeField';

export const DEFAULT_MET_VALUE = 5;

const required = createMessage('required');
const timeField = createTimeField(MAX_VIDEO_MS);

/**
 * The query of every PUT, POST and DELETE under ROUTINE: the `revision` that the editor saw when she began
 * the change. The request gets `editConflict` only if the part that it changes has changed since then, so
 * an upload does not invalidate an open form. Publishing and deleting a routine concern every part.
 */
export const revisionQuerySchema = object({
  revision: createIntegerField(0, Number.MAX_SAFE_INTEGER).required(required),
});

/** POST /studio/routines (201) and PUT ROUTINE */
export const routineDetailsSchema = object({
  title: createTextField(80).required(required),
  style: createEnumField(STYLES),
  difficulty: createEnumField(DIFFICULTIES),
  songCredit: createTextField(200).default(''),
  isFree: boolean().required(required),
  /** Null, or blank in a form, takes the tempo from the video. */
  bpm: createIntegerField(MIN_BPM, MAX_BPM).nullable().default(null),
  metValue: createNumberField(1, 15).default(DEFAULT_MET_VALUE).required(required),
});
export type RoutineDetails = InferType<typeof routineDetailsSchema>;

/** A value that is null, omitted or the same as before is not a correction: the counts stay on the music. */
const beatCorrectionSchema = object({
  /** 60,000 / `beatMs` */
  exactBpm: createNumberField(MIN_BPM, MAX_BPM).nullable(),
  firstCountMs: timeField.nullable(),
});
export type BeatCorrection = InferType<typeof beatCorrectionSchema>;

const chapterTimesSchema = object({
  title: createTextField(80).required(required),
  startMs: timeField.required(required),
  endMs: timeField.required(required).when('startMs', ([startMs], endField) => {
    if (!Number.isFinite(startMs)) return endField;
    const lengthLimits = { min: MIN_CHAPTER_MS / 1000, max: MAX_CHAPTER_MS / 1000 };
    return endField.test('chapterLength', (endMs, { createError }) => {
      if (endMs <= startMs) return createError({ message: createMessage('endBeforeStart') });
      const isValid = endMs - startMs >= MIN_CHAPTER_MS && endMs - startMs <= MAX_CHAPTER_MS;
      return isValid || createError({ message: createMessage('chapterLength', lengthLimits) });
    });
  }),
});

/**
 * POST ROUTINE/chapters (201; the new chapter is the last in teaching order) and PUT CHAPTER.
 * `firstCountMs` counts from the chapter's start.
 */
export const chapterSchema = chapterTimesSchema.concat(beatCorrectionSchema);
export type ChapterInput = InferType<typeof chapterSchema>;

/**
 * PUT ROUTINE/timeline saves all chapters at once: one without an `id` is added, and one left out is
 * removed. A beat correction applies to the routine video and to every chapter that is cut from it.
 */
export const timelineSchema = beatCorrectionSchema.shape({
  chapters: array(chapterTimesSchema.shape({ id: idField.optional() }).required())
    .max(MAX_VIDEO_MS / MIN_CHAPTER_MS)
    .required(),
});
export type TimelineInput = InferType<typeof timelineSchema>;

/** PUT ROUTINE/chapter-order: every chapter's id, in teaching order. */
export const chapterOrderSchema = object({ chapterIds: array(idField).required() });

/** POST ROUTINE/cover-frame takes the cover from the frame at `timeMs` on the routine's timeline. */
export const coverFrameSchema = object({ timeMs: timeField.required(required) });
