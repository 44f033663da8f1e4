import type { Transaction } from 'sequelize';
import { syncMediaJobs, type JobContext } from '../../jobs/studio/mediaJobs';
import { createNotFoundError } from '../../HttpError';
import { Routine } from '../../models/Routine';
import { RoutineDraft } from '../../models/RoutineDraft';
import { getChapterSource, getLatestUploadId, updateVideoBindings } from '../../studio/draft';
import { planDraft } from '../../studio/planDraft';
import { createRefusal } from '../../studio/refusal';
import type { Draft } from '../../studio/types';

/** A routine under its row lock. Changes to `routine` and `draft` are saved when the callback returns. */
export interface LockedRoutine {
  routine: Routine;
  draft: Draft;
  revision: number;
  transaction: Transaction;
}

export interface EditTarget {
  routineId: string;
  /** The revision that the change is based on. */
  revision: number;
}

export type RoutineChange = (locked: LockedRoutine) => void | Promise<void>;

/** The state of each part that two editors can change independently, by the part's name. */
function describeParts({ routine, draft }: LockedRoutine): Map<string, string> {
  const { title, style, difficulty, songCredit, isFree, metValue } = routine;
  const parts: Record<string, unknown> = {
    details: [title, style, difficulty, songCredit, isFree, metValue, draft.bpm],
    status: routine.status,
    cover: routine.coverMediaId,
    video: getLatestUploadId(draft),
    beatGrid: draft.video?.beatGrid ?? null,
  };
  draft.chapters.forEach((chapter, index) => {
    const { slot } = getChapterSource(draft, chapter);
    parts[`${chapter.id}/form`] = [chapter.title, chapter.startMs, chapter.endMs];
    parts[`${chapter.id}/beatGrid`] = [chapter.correctedBeatGrid, slot.video?.beatGrid];
    parts[`${chapter.id}/order`] = index;
    parts[`${chapter.id}/video`] = getLatestUploadId(chapter);
    parts[`${chapter.id}/track`] = chapter.uploadedTrack?.mediaId ?? null;
  });
  return new Map(Object.entries(parts).map(([name, value]) => [name, JSON.stringify(value)]));
}

/** Serialises all changes to one routine, by editors and by workers. */
export async function lockDraft(routineId: string, transaction: Transaction): Promise<RoutineDraft> {
  const record = await RoutineDraft.findByPk(routineId, { transaction, lock: true });
  if (!record) throw createNotFoundError('Routine');
  return record;
}

/**
 * Applies `change` and brings the routine's jobs in line with the result. Throws `editConflict` when it
 * alters a part that has changed since `target.revision`.
 */
export async function changeRoutine(
  context: JobContext,
  target: EditTarget,
  transaction: Transaction,
  change: RoutineChange,
): Promise<void> {
  const record = await lockDraft(target.routineId, transaction);
  const routine = await Routine.findByPk(target.routineId, { transaction, rejectOnEmpty: true });
  const draft = structuredClone(record.content);
  const locked = { routine, draft, revision: record.revision, transaction };

  const partsBefore = describeParts(locked);
  await change(locked);
  updateVideoBindings(draft);
  const partsAfter = describeParts(locked);
  const changedParts = [...partsBefore.keys(), ...partsAfter.keys()].filter(
    (name) => partsBefore.get(name) !== partsAfter.get(name),
  );
  if (changedParts.some((name) => record.partRevisions[name] > target.revision)) {
    throw createRefusal({ code: 'editConflict' });
  }

  const revision = record.revision + (changedParts.length > 0 ? 1 : 0);
  const partRevisions = {
    ...record.partRevisions,
    ...Object.fromEntries(changedParts.map((name) => [name, revision])),
  };
  const { tasks, renditions } = planDraft(draft);
  await routine.save({ transaction });
  await record.update({ content: { ...draft, renditions }, revision, partRevisions }, { transaction });
  await syncMediaJobs(context, routine.id, tasks, transaction);
}
