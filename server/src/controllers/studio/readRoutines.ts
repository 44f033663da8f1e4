import { literal, Transaction } from 'sequelize';
import type { Page } from '@glowstep/core/contract/paging';
import type { StudioRoutine, StudioRoutineSummary } from '@glowstep/core/contract/studioResponses';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../HttpError';
import { MediaJob } from '../../models/MediaJob';
import { RoutineDraft } from '../../models/RoutineDraft';
import { createPage, decodeCursor } from '../../queries/keysetPaging';
import { getDetectedBpm } from '../../studio/release';
import { listBlockers } from './publishing';
import { serializeChapters, serializeSummary, serializeVideo } from './serializeRoutine';

const PAGE_SIZE = 50;
/** A job that finishes between two queries must not leave a response with neither the job nor its result. */
const SNAPSHOT = { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ };

export async function loadStudioRoutine(
  { settings }: ServerContext,
  routineId: string,
  transaction: Transaction,
): Promise<StudioRoutine> {
  const record = await RoutineDraft.findByPk(routineId, { include: 'routine', transaction });
  if (!record) throw createNotFoundError('Routine');
  const jobs = await MediaJob.findAll({ where: { routineId }, order: ['id'], transaction });
  const draft = record.content;
  return {
    ...serializeSummary(settings, record, jobs),
    detectedBpm: getDetectedBpm(draft),
    video: serializeVideo(settings, draft.video),
    chapters: serializeChapters(settings, draft),
    blockers: await listBlockers(record.routine, draft, transaction),
  };
}

export function getStudioRoutine(context: ServerContext, routineId: string): Promise<StudioRoutine> {
  return context.sequelize.transaction(SNAPSHOT, (transaction) =>
    loadStudioRoutine(context, routineId, transaction),
  );
}

export function listStudioRoutines(
  { sequelize, settings }: ServerContext,
  cursor?: string,
): Promise<Page<StudioRoutineSummary>> {
  return sequelize.transaction(SNAPSHOT, async (transaction) => {
    const records = await RoutineDraft.findAll({
      include: 'routine',
      where: literal('(created_at, routine_id) < ($1, $2)'),
      bind: decodeCursor(cursor),
      order: [
        ['createdAt', 'DESC'],
        ['routineId', 'DESC'],
      ],
      limit: PAGE_SIZE + 1,
      transaction,
    });
    const page = createPage(records, PAGE_SIZE, ({ createdAt, routineId }) => [
      createdAt.toISOString(),
      routineId,
    ]);
    const where = { routineId: page.items.map(({ routineId }) => routineId) };
    const jobs = await MediaJob.findAll({ where, order: ['id'], transaction });
    const items = page.items.map((record) =>
      serializeSummary(
        settings,
        record,
        jobs.filter(({ routineId }) => routineId === record.routineId),
      ),
    );
    return { ...page, items };
  });
}
