import { STAGES } from '@glowstep/core/contract/enums';
import type { ChapterProgress, ProgressUpload } from '@glowstep/core/contract/progress';
import type { ServerContext } from '../context';
import { createAuthenticatedRead } from '../queries/authenticatedRead';
import { formatTimestampSql, joinJsonArray, type Json } from '../queries/json';
import { assertChapterWasPublished } from '../queries/publishedChapters';

// A subquery is an index lookup per row. For a join the planner may hash every chapter of the catalogue.
const selectProgress = createAuthenticatedRead<ChapterProgress>(
  'progress',
  `SELECT chapter_id AS "chapterId", (SELECT routine_id FROM chapters WHERE id = chapter_id) AS "routineId",
          stage, best_score AS "bestScore", highest_tempo AS "highestTempo",
          ${formatTimestampSql('updated_at')} AS "updatedAt"
   FROM chapter_progress WHERE user_id = caller.user_id`,
);

/** Merges by maximum. `updatedAt` is capped at the server's time, in case the device's clock is ahead. */
export async function saveProgress(
  { sequelize }: ServerContext,
  userId: string,
  progress: ProgressUpload,
): Promise<void> {
  await assertChapterWasPublished(sequelize, progress.chapterId);
  await sequelize.query(
    `INSERT INTO chapter_progress AS stored (user_id, chapter_id, stage, best_score, highest_tempo, updated_at)
     VALUES ($userId, $chapterId, $stage, $bestScore, $highestTempo, least($updatedAt::timestamptz, now()))
     ON CONFLICT (user_id, chapter_id) DO UPDATE SET
       stage = CASE WHEN array_position($stages::text[], excluded.stage) > array_position($stages, stored.stage)
                    THEN excluded.stage ELSE stored.stage END,
       best_score = greatest(stored.best_score, excluded.best_score),
       highest_tempo = greatest(stored.highest_tempo, excluded.highest_tempo),
       updated_at = greatest(stored.updated_at, excluded.updated_at)`,
    { bind: { ...progress, userId, stages: STAGES } },
  );
}

export async function listProgress(context: ServerContext, token: string): Promise<Json<ChapterProgress[]>> {
  const { rows } = await selectProgress(context, token);
  return joinJsonArray(rows);
}
