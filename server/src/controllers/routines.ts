import type { Page } from '@glowstep/core/contract/paging';
import { CATALOGUE_PAGE_SIZE, type Routine, type RoutineDetail } from '@glowstep/core/contract/routines';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../HttpError';
import { createExpiringMediaUrl } from '../media/mediaUrls';
import { selectCataloguePage, selectRoutineDetail } from '../queries/catalogue';
import { parseJson, type Json } from '../queries/jsonQuery';
import { createJsonPage, decodeCursor } from '../queries/keysetPaging';
import { getEntitlement } from './entitlement';

export async function listRoutines(
  { readPool }: ServerContext,
  cursor?: string,
): Promise<Json<Page<Routine>>> {
  const rows = await selectCataloguePage(readPool, decodeCursor(cursor));
  return createJsonPage(rows, CATALOGUE_PAGE_SIZE, ({ publishedAt, id }) => [publishedAt, id]);
}

export async function getRoutine(
  context: ServerContext,
  userId: string,
  routineId: string,
): Promise<RoutineDetail> {
  const [row] = await selectRoutineDetail(context.readPool, [routineId]);
  if (!row) throw createNotFoundError('Routine');
  const routine = parseJson(row);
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
