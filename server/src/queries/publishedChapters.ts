import { QueryTypes, type Sequelize } from 'sequelize';
import { createNotFoundError } from '../HttpError';

/** Passes for chapters that were since unpublished or removed: practice done offline is still accepted. */
export async function assertChapterWasPublished(sequelize: Sequelize, chapterId: string): Promise<void> {
  const rows = await sequelize.query(
    `SELECT 1 FROM chapters JOIN routines ON routines.id = routine_id
     WHERE chapters.id = $1 AND published_at IS NOT NULL`,
    { bind: [chapterId], type: QueryTypes.SELECT },
  );
  if (rows.length === 0) throw createNotFoundError('Chapter');
}
