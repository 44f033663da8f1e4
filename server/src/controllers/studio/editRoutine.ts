import type { RoutineDetails } from '@glowstep/core/contract/studio';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import type { ServerContext } from '../../context';
import { Routine } from '../../models/Routine';
import { RoutineDraft } from '../../models/RoutineDraft';
import { createDraft } from '../../studio/draft';
import { createRefusal } from '../../studio/refusal';
import { getDisplayedBpm } from '../../studio/release';
import {
  changeRoutine,
  lockDraft,
  type EditTarget,
  type LockedRoutine,
  type RoutineChange,
} from './changeRoutine';
import { hasOtherPublishedRoutine, lockCatalogue } from './freeRoutine';
import { loadStudioRoutine } from './readRoutines';

/** Applies an editor's change atomically, and returns the routine as that change left it. */
export function editRoutine(
  context: ServerContext,
  target: EditTarget,
  change: RoutineChange,
): Promise<StudioRoutine> {
  return context.sequelize.transaction(async (transaction) => {
    await changeRoutine(context, target, transaction, change);
    return loadStudioRoutine(context, target.routineId, transaction);
  });
}

export function createRoutine(context: ServerContext, details: RoutineDetails): Promise<StudioRoutine> {
  return context.sequelize.transaction(async (transaction) => {
    const content = createDraft(details.bpm);
    const routine = await Routine.create(
      { ...details, bpm: getDisplayedBpm(content), status: 'draft' },
      { transaction },
    );
    await RoutineDraft.create({ routineId: routine.id, content }, { transaction });
    return loadStudioRoutine(context, routine.id, transaction);
  });
}

export async function updateDetails(locked: LockedRoutine, details: RoutineDetails): Promise<void> {
  const { routine, draft } = locked;
  if (routine.status === 'published' && routine.isFree && !details.isFree) {
    await lockCatalogue(locked);
    if (!(await hasOtherPublishedRoutine(locked, { isFree: true })))
      throw createRefusal({ code: 'lastFreeRoutine' });
  }
  const { bpm, ...columns } = details;
  routine.set(columns);
  // The draft's tempo may come from a video that learners do not have yet.
  if (bpm === draft.bpm) return;
  draft.bpm = bpm;
  routine.bpm = getDisplayedBpm(draft);
}

export function deleteRoutine(
  { sequelize }: ServerContext,
  { routineId, revision }: EditTarget,
): Promise<void> {
  return sequelize.transaction(async (transaction) => {
    const record = await lockDraft(routineId, transaction);
    if (record.revision > revision) throw createRefusal({ code: 'editConflict' });
    const deletedCount = await Routine.destroy({ where: { id: routineId, publishedAt: null }, transaction });
    if (deletedCount === 0) throw createRefusal({ code: 'wasPublished' });
  });
}
