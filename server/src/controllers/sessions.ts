import { col, fn, literal, Op } from 'sequelize';
import type { Page } from '@glowstep/core/contract/paging';
import {
  HISTORY_PAGE_SIZE,
  type DurationTotals,
  type Session as SessionResponse,
  type SessionUpload,
} from '@glowstep/core/contract/sessions';
import type { ServerContext } from '../context';
import { Session } from '../models/Session';
import type { UserRecord } from '../models/User';
import { createAuthenticatedRead } from '../queries/authenticatedRead';
import { formatTimestampSql, type Json } from '../queries/json';
import { createJsonPage, decodeCursor } from '../queries/keysetPaging';
import { assertChapterWasPublished } from '../queries/publishedChapters';

const TOMBSTONE = {
  chapterId: null,
  mode: null,
  tempo: null,
  durationSec: null,
  score: null,
  caloriesKcal: null,
  startedAt: null,
  tips: null,
};

// LIMIT 1 keeps the join an index lookup per session. Otherwise the planner may hash the whole catalogue.
const selectHistoryPage = createAuthenticatedRead<SessionResponse>(
  'historyPage',
  `SELECT id, chapter_id AS "chapterId", mode, tempo, duration_sec AS "durationSec", score, tips,
          calories_kcal AS "caloriesKcal", ${formatTimestampSql('started_at')} AS "startedAt", titles.*
   FROM (
     SELECT * FROM sessions
     WHERE user_id = caller.user_id AND started_at IS NOT NULL AND (started_at, id) < ($2, $3)
     ORDER BY started_at DESC, id DESC LIMIT ${HISTORY_PAGE_SIZE + 1}
   ) page, LATERAL (
     SELECT routine_id AS "routineId", routines.title AS "routineTitle", chapters.title AS "chapterTitle"
     FROM chapters JOIN routines ON routines.id = routine_id WHERE chapters.id = chapter_id LIMIT 1
   ) titles
   ORDER BY started_at DESC, id DESC`,
);

/** Merges by maximum, so repeated and reordered posts converge. A tombstone is never overwritten. */
export async function saveSession(
  { sequelize }: ServerContext,
  user: UserRecord,
  session: SessionUpload,
): Promise<void> {
  if (!user.saveHistory) return;
  await assertChapterWasPublished(sequelize, session.chapterId);
  await sequelize.query(
    `INSERT INTO sessions AS stored
       (user_id, id, chapter_id, mode, tempo, duration_sec, score, calories_kcal, started_at, tips)
     VALUES ($userId, $id, $chapterId, $mode, $tempo, $durationSec, $score, $caloriesKcal, $startedAt, $tips)
     ON CONFLICT (user_id, id) DO UPDATE SET
       duration_sec = greatest(stored.duration_sec, excluded.duration_sec),
       score = greatest(stored.score, excluded.score),
       calories_kcal = greatest(stored.calories_kcal, excluded.calories_kcal),
       tips = CASE WHEN excluded.duration_sec >= stored.duration_sec AND excluded.tips <> '{}'
                   THEN excluded.tips ELSE stored.tips END
     WHERE stored.started_at IS NOT NULL`,
    { bind: { ...session, userId: user.id } },
  );
}

export async function listSessions(
  context: ServerContext,
  token: string,
  cursor?: string,
): Promise<Json<Page<SessionResponse>>> {
  const { rows } = await selectHistoryPage(context, token, decodeCursor(cursor));
  return createJsonPage(rows, HISTORY_PAGE_SIZE, ({ startedAt, id }) => [startedAt, id]);
}

export async function sumDurations(userId: string, before: string): Promise<DurationTotals> {
  const rows = await Session.findAll({
    attributes: [
      [fn('min', col('started_at')), 'startedAt'],
      [fn('sum', col('duration_sec')), 'durationSec'],
    ],
    where: { userId, startedAt: { [Op.lt]: before } },
    group: [fn('floor', literal('extract(epoch FROM started_at) / (15 * 60)'))],
    order: [fn('min', col('started_at'))],
    raw: true,
  });
  const totals = rows.map(({ startedAt, durationSec }) => ({
    startedAt: (startedAt as Date).toISOString(),
    durationSec: Number(durationSec),
  }));
  return { before, totals };
}

/** Also leaves a tombstone for an id that has not arrived yet, because its post may still be in flight. */
export async function deleteSession(userId: string, id: string): Promise<void> {
  await Session.upsert({ userId, id, ...TOMBSTONE });
}

export async function deleteSessionsUntil(userId: string, until: string): Promise<void> {
  await Session.update(TOMBSTONE, { where: { userId, startedAt: { [Op.lte]: until } } });
}
