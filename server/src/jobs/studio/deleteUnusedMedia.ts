import { readdir } from 'node:fs/promises';
import { QueryTypes } from 'sequelize';
import { deleteMedia, MEDIA_ID_PATTERN } from '../../media/mediaFiles';
import type { JobContext } from './mediaJobs';

/** Longer than any upload, job or signed URL lasts, so a file that one of them is using stays. */
const GRACE_PERIOD = '24 hours';

/** Ids are matched anywhere in the JSON columns, so a new field of a draft cannot be overlooked. */
const MARK_UNUSED_SQL = `
  WITH documents (content) AS (
    SELECT concat_ws(' ', cover_media_id, joined_media) FROM routines
    UNION ALL SELECT concat_ws(' ', video_media_id, pose_track_media_id) FROM chapters WHERE deleted_at IS NULL
    UNION ALL SELECT content::text FROM routine_drafts
  ), unused (media_id) AS (
    SELECT file_name FROM unnest($fileNames::text[]) AS file_name WHERE file_name = substring(file_name FROM $pattern)
    EXCEPT SELECT (regexp_matches(content, $pattern, 'g'))[1] FROM documents
  ), unmarked AS (
    DELETE FROM unused_media WHERE media_id NOT IN (SELECT media_id FROM unused)
  )
  INSERT INTO unused_media (media_id) SELECT media_id FROM unused ON CONFLICT DO NOTHING`;

/** Deletes the media files to which nothing has referred for `GRACE_PERIOD`. Other files are left alone. */
export async function deleteUnusedMedia({ sequelize, settings }: JobContext): Promise<void> {
  const fileNames = await readdir(settings.mediaDirectory);
  await sequelize.query(MARK_UNUSED_SQL, { bind: { fileNames, pattern: MEDIA_ID_PATTERN.source } });
  const expiredRows = await sequelize.query<{ media_id: string }>(
    `SELECT media_id FROM unused_media WHERE unused_since < now() - interval '${GRACE_PERIOD}'`,
    { type: QueryTypes.SELECT },
  );
  for (const row of expiredRows) await deleteMedia(settings.mediaDirectory, row.media_id);
}
