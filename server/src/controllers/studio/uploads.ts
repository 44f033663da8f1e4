import type { IncomingMessage } from 'node:http';
import { writeFile } from 'node:fs/promises';
import { buffer, text } from 'node:stream/consumers';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { parsePoseTrackFile, PoseTrackError, type PoseTrackFile } from '@glowstep/core/pose/poseTrackFile';
import { LENGTH_TOLERANCE_MS } from '@glowstep/core/studio/limits';
import type { ServerContext } from '../../context';
import { createNotFoundError, HttpError } from '../../HttpError';
import { assertFfmpegAvailable, assertUsableVideo } from '../../media/checkVideo';
import { convertCover } from '../../media/convertCover';
import { createMedia, deleteMedia, writeMedia } from '../../media/mediaFiles';
import { assertNotCancelled, readUpload } from '../../media/readUpload';
import { saveFrame } from '../../media/videoImages';
import { RoutineDraft } from '../../models/RoutineDraft';
import { createVideoBinding, getChapter, getSlot } from '../../studio/draft';
import { createRefusal } from '../../studio/refusal';
import type { Draft } from '../../studio/types';
import type { EditTarget, RoutineChange } from './changeRoutine';
import { editRoutine } from './editRoutine';

async function readDraft(routineId: string): Promise<Draft> {
  const record = await RoutineDraft.findByPk(routineId);
  if (!record) throw createNotFoundError('Routine');
  return record.content;
}

/** Commits the change that refers to a new media file. */
async function attachMedia(
  context: ServerContext,
  target: EditTarget,
  mediaId: string,
  change: RoutineChange,
): Promise<StudioRoutine> {
  try {
    return await editRoutine(context, target, change);
  } catch (error) {
    // After any other error the commit may still have succeeded, so the file is left to the clean-up.
    if (error instanceof HttpError) await deleteMedia(context.settings.mediaDirectory, mediaId);
    throw error;
  }
}

function attachCover(
  context: ServerContext,
  target: EditTarget,
  coverMediaId: string,
): Promise<StudioRoutine> {
  return attachMedia(context, target, coverMediaId, ({ routine }) => {
    routine.coverMediaId = coverMediaId;
  });
}

export async function uploadCover(
  context: ServerContext,
  target: EditTarget,
  request: IncomingMessage,
): Promise<StudioRoutine> {
  const cover = await convertCover(await buffer(readUpload(request, 'cover')));
  assertNotCancelled(request);
  return attachCover(context, target, await writeMedia(context.settings.mediaDirectory, 'jpg', cover));
}

/** Takes the frame from the clip of the chapter at `timeMs`, or else from the routine video. */
export async function selectCoverFrame(
  context: ServerContext,
  target: EditTarget,
  timeMs: number,
): Promise<StudioRoutine> {
  const draft = await readDraft(target.routineId);
  const chapter = draft.chapters.find(
    ({ video, startMs, endMs }) => video && timeMs >= startMs && timeMs < endMs,
  );
  const { video } = chapter ?? draft;
  if (!video) throw createNotFoundError('Video');
  await assertFfmpegAvailable();
  const frameMs = Math.min(timeMs - (chapter?.startMs ?? 0), video.durationMs - LENGTH_TOLERANCE_MS);
  return attachCover(
    context,
    target,
    await saveFrame(context.settings.mediaDirectory, video.mediaId, frameMs),
  );
}

/** Stores a chapter's clip, or the routine video when `chapterId` is null, and queues its conversion. */
export async function uploadVideo(
  context: ServerContext,
  target: EditTarget,
  chapterId: string | null,
  request: IncomingMessage,
): Promise<StudioRoutine> {
  // An unknown routine or chapter is refused before up to 2 GB are stored.
  getSlot(await readDraft(target.routineId), chapterId);
  await assertFfmpegAvailable();
  const uploadId = await createMedia(context.settings.mediaDirectory, 'upload', async (filePath) => {
    await writeFile(filePath, readUpload(request, 'video'));
    await assertUsableVideo(filePath);
  });
  return attachMedia(context, target, uploadId, ({ draft }) => {
    assertNotCancelled(request);
    getSlot(draft, chapterId).pendingUploadId = uploadId;
  });
}

function parseUploadedTrack(content: string): PoseTrackFile {
  try {
    return parsePoseTrackFile(content);
  } catch (error) {
    throw error instanceof PoseTrackError
      ? createRefusal({ code: 'invalidPoseTrack', issue: error.issue })
      : error;
  }
}

export async function uploadPoseTrack(
  context: ServerContext,
  target: EditTarget,
  chapterId: string,
  request: IncomingMessage,
): Promise<StudioRoutine> {
  const track = parseUploadedTrack(await text(readUpload(request, 'poseTrack')));
  const mediaId = await writeMedia(context.settings.mediaDirectory, 'json', JSON.stringify(track));
  return attachMedia(context, target, mediaId, ({ draft }) => {
    const chapter = getChapter(draft, chapterId);
    const durationMs = track.frames[track.frames.length - 1].tMs;
    chapter.uploadedTrack = { mediaId, durationMs, ...createVideoBinding(draft, chapter) };
  });
}
