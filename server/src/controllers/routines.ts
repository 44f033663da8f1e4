import { literal, Op } from 'sequelize';
import type { Page } from '@glowstep/core/contract/paging';
import {
  CATALOGUE_PAGE_SIZE,
  type Chapter as ChapterResponse,
  type Routine as RoutineResponse,
  type RoutineDetail,
} from '@glowstep/core/contract/routines';
import type { ServerSettings } from '../config/settings';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../HttpError';
import { createCoverUrl, createExpiringMediaUrl } from '../media/mediaUrls';
import { Chapter } from '../models/Chapter';
import { Routine } from '../models/Routine';
import { createPage, decodeCursor } from '../queries/keysetPaging';
import { getEntitlement } from './entitlement';

function findChapters(routineIds: string[]): Promise<Chapter[]> {
  return Chapter.findAll({ where: { routineId: routineIds }, order: ['order'], raw: true });
}

function serializeRoutine(settings: ServerSettings, routine: Routine, chapters: Chapter[]): RoutineResponse {
  const { id, title, style, difficulty, songCredit, isFree, bpm, metValue, coverMediaId } = routine;
  return {
    id,
    title,
    style,
    difficulty,
    songCredit,
    isFree,
    bpm,
    metValue,
    coverUrl: coverMediaId && createCoverUrl(settings, coverMediaId),
    publishedAt: (routine.publishedAt as Date).toISOString(),
    durationMs: chapters.reduce((total, { startMs, endMs }) => total + endMs - startMs, 0),
    chapterIds: chapters.map((chapter) => chapter.id),
  };
}

function serializeChapter(settings: ServerSettings, chapter: Chapter, isPlayable: boolean): ChapterResponse {
  const { id, routineId, order, title, startMs, endMs, beatMs, firstCountMs } = chapter;
  const createUrl = (mediaId: string | null) =>
    isPlayable && mediaId ? createExpiringMediaUrl(settings, mediaId) : null;
  return {
    id,
    routineId,
    order,
    title,
    startMs,
    endMs,
    beatMs,
    firstCountMs,
    videoUrl: createUrl(chapter.videoMediaId),
    poseTrackUrl: createUrl(chapter.poseTrackMediaId),
  };
}

export async function listRoutines(
  { settings }: ServerContext,
  cursor?: string,
): Promise<Page<RoutineResponse>> {
  const routines = await Routine.findAll({
    where: { status: 'published', [Op.and]: literal('(published_at, id) < ($1, $2)') },
    bind: decodeCursor(cursor),
    order: [
      ['publishedAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: CATALOGUE_PAGE_SIZE + 1,
    raw: true,
  });
  const chapters = await findChapters(routines.map(({ id }) => id));
  const items = routines.map((routine) =>
    serializeRoutine(
      settings,
      routine,
      chapters.filter(({ routineId }) => routineId === routine.id),
    ),
  );
  return createPage(items, CATALOGUE_PAGE_SIZE, ({ publishedAt, id }) => [publishedAt, id]);
}

export async function getRoutine(
  context: ServerContext,
  userId: string,
  routineId: string,
): Promise<RoutineDetail> {
  const { settings } = context;
  const routine = await Routine.findOne({ where: { id: routineId, status: 'published' }, raw: true });
  if (!routine) throw createNotFoundError('Routine');
  const chapters = await findChapters([routineId]);
  const isPlayable = routine.isFree || (await getEntitlement(context, userId)).active;
  const joinedMedia = isPlayable ? routine.joinedMedia : null;
  return {
    ...serializeRoutine(settings, routine, chapters),
    chapters: chapters.map((chapter) => serializeChapter(settings, chapter, isPlayable)),
    joinedMedia: joinedMedia && {
      videoUrl: createExpiringMediaUrl(settings, joinedMedia.videoMediaId),
      poseTrackUrl: createExpiringMediaUrl(settings, joinedMedia.poseTrackMediaId),
      segments: joinedMedia.segments,
    },
  };
}
