import { Op, type Transaction } from 'sequelize';
import { Routine } from '../../models/Routine';

interface RoutineInTransaction {
  routine: Routine;
  transaction: Transaction;
}

/**
 * "While anything is published, a free routine is" spans all routines, so the changes that could break it
 * take this lock first. It is held until the transaction ends.
 */
export async function lockCatalogue({ routine, transaction }: RoutineInTransaction): Promise<void> {
  await routine.sequelize.query("SELECT pg_advisory_xact_lock(hashtext('glowstep.catalogue'))", {
    transaction,
  });
}

export async function hasOtherPublishedRoutine(
  { routine, transaction }: RoutineInTransaction,
  filter: { isFree?: true } = {},
): Promise<boolean> {
  const where = { ...filter, status: 'published', id: { [Op.ne]: routine.id } };
  return (await Routine.findOne({ where, attributes: ['id'], transaction })) !== null;
}
