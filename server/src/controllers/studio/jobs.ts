import { createNotFoundError } from '../../HttpError';
import { MediaJob } from '../../models/MediaJob';
import { getSlot } from '../../studio/draft';
import type { LockedRoutine } from './changeRoutine';

/** The draft still needs the task, so a new job replaces the deleted one. Another editor may have retried it already. */
export async function retryJob({ routine, transaction }: LockedRoutine, jobId: number): Promise<void> {
  await MediaJob.destroy({ where: { id: jobId, routineId: routine.id, status: 'failed' }, transaction });
}

export async function discardUpload(
  { routine, draft, transaction }: LockedRoutine,
  jobId: number,
): Promise<void> {
  const job = await MediaJob.findOne({ where: { id: jobId, routineId: routine.id }, transaction });
  if (job?.task.step !== 'converting') throw createNotFoundError('Converting job');
  getSlot(draft, job.task.chapterId).pendingUploadId = null;
}
