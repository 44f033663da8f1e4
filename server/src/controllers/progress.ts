import { QueryTypes } from 'sequelize';
import { STAGES } from '@glowstep/core/contract/enums';
import type { ChapterProgress, ProgressUpload } from '@glowstep/core/contract/progress';
import type { ServerContext } from '../context';
import { assertChapterWasPublished } from '../queries/publishedChapters';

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

export async function listProgress({ sequelize }: ServerContext, userId: string): Promise<ChapterProgress[]> {
  const rows = await sequelize.query<Omit<ChapterProgress, 'updatedAt'> & { updatedAt: Date }>(
    `SELECT chapter_id AS "chapterId", routine_id AS "routineId", stage, best_score AS "bestScore",
            highest_tempo AS "highestTempo", chapter_progress.updated_at AS "updatedAt"
     FROM chapter_progress JOIN chapters ON chapters.id = chapter_id
     WHERE user_id = $1`,
    { bind: [userId], type: QueryTypes.SELECT },
  );
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}
