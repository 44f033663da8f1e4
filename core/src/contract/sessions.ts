import { array, object, type InferType } from 'yup';
import { PRACTICE_MODES } from './enums';
import {
  createEnumField,
  createIntegerField,
  createNumberField,
  createTextField,
  idField,
  timestampField,
} from './fields';

export const HISTORY_PAGE_SIZE = 50;
export const MAX_TIP_COUNT = 3;
export const MAX_TIP_LENGTH = 120;
const MAX_SESSION_DURATION_SEC = 24 * 60 * 60;

/** POST /sessions, answered with 204. The device generates `id`; repeated posts merge by maximum. */
export const sessionSchema = object({
  id: idField,
  chapterId: idField,
  mode: createEnumField(PRACTICE_MODES),
  tempo: createNumberField(0.25, 1).required(),
  durationSec: createIntegerField(0, MAX_SESSION_DURATION_SEC).required(),
  score: createIntegerField(0, 100).nullable().defined(),
  caloriesKcal: createNumberField(0, 200_000).nullable().defined(),
  startedAt: timestampField,
  tips: array(createTextField(MAX_TIP_LENGTH).required()).max(MAX_TIP_COUNT).default([]),
});
export type SessionUpload = InferType<typeof sessionSchema>;

/** An item of GET /sessions, which pages by `startedAt`, newest first. */
export interface Session extends SessionUpload {
  routineId: string;
  routineTitle: string;
  chapterTitle: string;
}

/** The query of DELETE /sessions, which deletes every session started at or before `until`. */
export const historyDeletionSchema = object({ until: timestampField });

/** The query of GET /sessions/durations, which is answered with `DurationTotals`. */
export const durationTotalsQuerySchema = object({ before: timestampField });

/**
 * The time danced before an instant, summed by the quarter hour in which each session started. Every
 * time zone's midnight falls on a quarter hour, so the device can sum these into its own calendar days.
 */
export interface DurationTotals {
  before: string;
  totals: Pick<Session, 'startedAt' | 'durationSec'>[];
}
