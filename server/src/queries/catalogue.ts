import { CATALOGUE_PAGE_SIZE, type Chapter, type Routine } from '@glowstep/core/contract/routines';
import { PUBLISHED_COVER_PATH } from '../media/mediaUrls';
import type { JoinedMediaRecord } from '../models/Routine';
import { createAuthenticatedRead } from './authenticatedRead';
import { formatTimestampSql } from './json';

interface ChapterRow extends Omit<Chapter, 'videoUrl' | 'poseTrackUrl'> {
  videoMediaId: string;
  poseTrackMediaId: string;
}

interface RoutineDetailRow extends Routine {
  chapters: ChapterRow[];
  joinedMedia: JoinedMediaRecord | null;
}

const ROUTINE_CHAPTERS = 'FROM chapters WHERE routine_id = routines.id AND deleted_at IS NULL';

const ROUTINE_COLUMNS = `
  id, title, style, difficulty, song_credit AS "songCredit", is_free AS "isFree", bpm, met_value AS "metValue",
  '${PUBLISHED_COVER_PATH}/' || cover_media_id AS "coverUrl",
  ${formatTimestampSql('published_at')} AS "publishedAt",
  (SELECT coalesce(sum(end_ms - start_ms), 0) ${ROUTINE_CHAPTERS}) AS "durationMs",
  ARRAY(SELECT id ${ROUTINE_CHAPTERS} ORDER BY "order") AS "chapterIds"`;

/** Values: the page key. */
export const selectCataloguePage = createAuthenticatedRead<Routine>(
  'cataloguePage',
  `SELECT ${ROUTINE_COLUMNS} FROM routines
   WHERE status = 'published' AND (published_at, id) < ($2, $3)
   ORDER BY published_at DESC, id DESC
   LIMIT ${CATALOGUE_PAGE_SIZE + 1}`,
);

/** Values: the routine's id. One statement, so that chapters and joined media come from one release. */
export const selectRoutineDetail = createAuthenticatedRead<RoutineDetailRow>(
  'routineDetail',
  `SELECT ${ROUTINE_COLUMNS}, joined_media AS "joinedMedia", (
     SELECT coalesce(json_agg(chapter ORDER BY "order"), '[]') FROM (
       SELECT id, routine_id AS "routineId", "order", title, start_ms AS "startMs", end_ms AS "endMs",
              beat_ms AS "beatMs", first_count_ms AS "firstCountMs",
              video_media_id AS "videoMediaId", pose_track_media_id AS "poseTrackMediaId"
       ${ROUTINE_CHAPTERS}
     ) chapter
   ) AS chapters
   FROM routines WHERE status = 'published' AND id = $2`,
);
