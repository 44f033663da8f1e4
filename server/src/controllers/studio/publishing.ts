import { Op, type Transaction } from 'sequelize';
import type { PublishBlocker } from '@glowstep/core/contract/studioIssues';
import { Chapter } from '../../models/Chapter';
import { MediaJob } from '../../models/MediaJob';
import type { Routine } from '../../models/Routine';
import { createRefusal } from '../../studio/refusal';
import { buildRelease, getDisplayedBpm, listDraftBlockers } from '../../studio/release';
import type { Draft } from '../../studio/types';
import type { LockedRoutine } from './changeRoutine';
import { hasOtherPublishedRoutine, lockCatalogue } from './freeRoutine';

export async function listBlockers(
  routine: Routine,
  draft: Draft,
  transaction: Transaction,
): Promise<PublishBlocker[]> {
  const failedJobs = await MediaJob.findAll({
    where: { routineId: routine.id, status: 'failed' },
    transaction,
  });
  const blockers = listDraftBlockers(
    draft,
    failedJobs.map(({ task }) => task.key),
  );
  const hasFreeRoutine =
    routine.isFree || (await hasOtherPublishedRoutine({ routine, transaction }, { isFree: true }));
  return hasFreeRoutine ? blockers : [...blockers, { code: 'freeRoutineRequired', chapter: null }];
}

/** Gives learners the draft as the editor saw it at `reviewedRevision`. Chapters keep their ids, and so their progress. */
export async function publishRoutine(locked: LockedRoutine, reviewedRevision: number): Promise<void> {
  const { routine, draft, revision, transaction } = locked;
  await lockCatalogue(locked);
  const blockers = await listBlockers(routine, draft, transaction);
  if (blockers.length > 0) throw createRefusal({ code: 'publishBlocked', blockers });
  if (revision > reviewedRevision) throw createRefusal({ code: 'editConflict' });

  const { chapters, joinedMedia, hash } = buildRelease(draft);
  const routineId = routine.id;
  await Chapter.destroy({
    where: { routineId, id: { [Op.notIn]: chapters.map(({ id }) => id) } },
    transaction,
  });
  for (const chapter of chapters) await Chapter.upsert({ ...chapter, routineId }, { transaction });
  routine.set({
    status: 'published',
    publishedAt: routine.publishedAt ?? new Date(),
    bpm: getDisplayedBpm(draft),
    joinedMedia,
  });
  draft.publishedHash = hash;
}

export async function unpublishRoutine(locked: LockedRoutine): Promise<void> {
  const { routine } = locked;
  if (routine.status === 'published' && routine.isFree) {
    await lockCatalogue(locked);
    const isLastFree = !(await hasOtherPublishedRoutine(locked, { isFree: true }));
    if (isLastFree && (await hasOtherPublishedRoutine(locked)))
      throw createRefusal({ code: 'lastFreeRoutine' });
  }
  routine.status = 'draft';
}
