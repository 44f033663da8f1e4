import path from 'node:path';
import { proposeChapters } from '@glowstep/core/studio/proposeChapters';
import { selectCoverTime } from '@glowstep/core/studio/selectCoverTime';
import type { RoutineChange } from '../../controllers/studio/changeRoutine';
import { convertVideo } from '../../media/convertVideo';
import type { ProgressOptions } from '../../media/encodeVideo';
import { findBeatGrid } from '../../media/findBeatGrid';
import { writeMedia } from '../../media/mediaFiles';
import { renderSegments } from '../../media/renderSegments';
import { saveFilmstrip, saveFrame } from '../../media/videoImages';
import { Routine } from '../../models/Routine';
import { trackVideo } from '../../pose/trackVideo';
import { createDraftChapter, getSlot } from '../../studio/draft';
import type { MediaTask } from '../../studio/types';

async function runConverting(
  mediaDirectory: string,
  { uploadId, chapterId }: MediaTask & { step: 'converting' },
  options: ProgressOptions,
): Promise<RoutineChange> {
  const file = await convertVideo(mediaDirectory, path.join(mediaDirectory, uploadId), options);
  const [beatGrid, filmstripMediaId] = await Promise.all([
    file.hasAudio ? findBeatGrid(path.join(mediaDirectory, file.mediaId), options.signal) : null,
    saveFilmstrip(mediaDirectory, file),
  ]);
  return ({ draft }) => {
    const slot = getSlot(draft, chapterId);
    slot.video = { ...file, uploadId, beatGrid, filmstripMediaId, poseTrackMediaId: null };
    slot.pendingUploadId = null;
    if (draft.chapters.length > 0) return;
    draft.chapters = proposeChapters(file.durationMs, beatGrid).map((range, index) =>
      createDraftChapter({ ...range, title: `Part ${index + 1}` }),
    );
  };
}

async function runTracking(
  mediaDirectory: string,
  { videoMediaId, chapterId }: MediaTask & { step: 'tracking' },
  options: ProgressOptions,
): Promise<RoutineChange> {
  const track = await trackVideo(path.join(mediaDirectory, videoMediaId), options);
  const poseTrackMediaId = await writeMedia(mediaDirectory, 'json', JSON.stringify(track));
  const coverMediaId = await saveFrame(mediaDirectory, videoMediaId, selectCoverTime(track));
  return async ({ routine, draft, transaction }) => {
    const { video } = getSlot(draft, chapterId);
    if (video) video.poseTrackMediaId = poseTrackMediaId;
    // Written without a new revision, so that a cover which an editor is uploading meets no conflict.
    await Routine.update({ coverMediaId }, { where: { id: routine.id, coverMediaId: null }, transaction });
  };
}

/** Makes a task's media files, and returns the change that puts them into the draft. */
export async function runTask(
  mediaDirectory: string,
  task: MediaTask,
  options: ProgressOptions,
): Promise<RoutineChange> {
  if (task.step === 'converting') return runConverting(mediaDirectory, task, options);
  if (task.step === 'tracking') return runTracking(mediaDirectory, task, options);
  const rendition = await renderSegments(mediaDirectory, task.segments, options);
  return ({ draft }) => {
    draft.renditions[task.key] = rendition;
  };
}
