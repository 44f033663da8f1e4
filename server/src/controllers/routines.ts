import type { Page } from '@glowstep/core/contract/paging';
import { CATALOGUE_PAGE_SIZE, type Routine, type RoutineDetail } from '@glowstep/core/contract/routines';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../HttpError';
import { createExpiringMediaUrl } from '../media/mediaUrls';
import { selectCataloguePage, selectRoutineDetail } from '../queries/catalogue';
import { parseJson, type Json } from '../queries/json';
import { createJsonPage, decodeCursor } from '../queries/keysetPaging';
import { getEntitlement } from './entitlement';

export async function listRoutines(
  context: ServerContext,
  token: string,
  cursor?: string,
): Promise<Json<Page<Routine>>> {
  const { rows } = await selectCataloguePage(context, token, decodeCursor(cursor));
  return createJsonPage(rows, CATALOGUE_PAGE_SIZE, ({ publishedAt, id }) => [publishedAt, id]);
}

export async function getRoutine(
  context: ServerContext,
  token: string,
  routineId: string,
): Promise<RoutineDetail> {
  const { userId, rows } = await selectRoutineDetail(context, token, [routineId]);
  if (rows.length === 0) throw createNotFoundError('Routine');
  const routine = parseJson(rows[0]);
  const isPlayable = routine.isFree || (await getEntitlement(context, userId)).active;
  const joinedMedia = isPlayable ? routine.joinedMedia : null;
  const createUrl = (mediaId: string) => createExpiringMediaUrl(context.settings, mediaId);
  return {
    ...routine,
    chapters: routine.chapters.map(({ videoMediaId, poseTrackMediaId, ...chapter }) => ({
      ...chapter,
      videoUrl: isPlayable ? createUrl(videoMediaId) : null,
      poseTrackUrl: isPlayable ? createUrl(poseTrackMediaId) : null,
    })),
    joinedMedia: joinedMedia && {
      videoUrl: createUrl(joinedMedia.videoMediaId),
      poseTrackUrl: createUrl(joinedMedia.poseTrackMediaId),
      segments: joinedMedia.segments,
    },
  };
}
