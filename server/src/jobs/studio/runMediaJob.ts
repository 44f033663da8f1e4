import type { JobFailure } from '@glowstep/core/contract/studioIssues';
import { changeRoutine, type RoutineChange } from '../../controllers/studio/changeRoutine';
import { FfmpegError } from '../../ffmpeg/FfmpegError';
import { HttpError } from '../../HttpError';
import { deleteMedia } from '../../media/mediaFiles';
import { MediaJob } from '../../models/MediaJob';
import { isDatabaseOutage } from '../../queries/databaseOutage';
import type { MediaTask } from '../../studio/types';
import type { JobContext } from './mediaJobs';
import { repeatUntilAborted } from './repeatUntilAborted';
import { runTask } from './runTask';

/** Stops a job that crashes its worker from doing so for ever. */
const MAX_ATTEMPT_COUNT = 5;
const PROGRESS_INTERVAL_MS = 500;
/** What an ffmpeg that was built without libx264 or libzimg reports. */
const MISSING_COMPONENT = /No such filter|Unknown encoder|Unrecognized option/;

function classifyFailure(error: unknown, { step }: MediaTask): JobFailure {
  if (error instanceof HttpError && error.code === 'storageFull') return 'storageFull';
  if (!(error instanceof FfmpegError)) return 'internal';
  if (error.reason === 'missing' || MISSING_COMPONENT.test(error.message)) return 'ffmpegMissing';
  if (error.reason === 'timeout') return 'timeout';
  return step === 'converting' ? 'unreadableVideo' : 'internal';
}

/** Commits a task's result, unless an edit has made the job obsolete. The job is then no longer needed. */
function commitResult(
  context: JobContext,
  { id, routineId }: MediaJob,
  change: RoutineChange,
): Promise<void> {
  return context.sequelize.transaction((transaction) =>
    changeRoutine(context, { routineId, revision: Infinity }, transaction, async (locked) => {
      if (await MediaJob.findByPk(id, { transaction })) await change(locked);
    }),
  );
}

/**
 * Runs a claimed job. One that is interrupted, by `interruptSignal` or by a database outage, stays
 * unfinished and is sent again; any other error fails it until an editor retries.
 */
export async function runMediaJob(
  context: JobContext,
  jobId: number,
  interruptSignal: AbortSignal,
): Promise<void> {
  const { settings, logger } = context;
  const job = await MediaJob.findByPk(jobId);
  if (!job || job.status === 'failed') return;
  if (job.attemptCount >= MAX_ATTEMPT_COUNT) {
    await job.update({ status: 'failed', failure: 'interrupted' });
    return;
  }
  await job.update({ status: 'running', progress: 0, attemptCount: job.attemptCount + 1 });

  const endController = new AbortController();
  const signal = AbortSignal.any([interruptSignal, endController.signal]);
  let progress = 0;
  void repeatUntilAborted(logger, PROGRESS_INTERVAL_MS, signal, async () => {
    const [rowCount] = await MediaJob.update({ progress }, { where: { id: jobId } });
    if (rowCount === 0) endController.abort();
  });

  try {
    const onProgress = (fraction: number) => (progress = fraction);
    await commitResult(
      context,
      job,
      await runTask(settings.mediaDirectory, job.task, { signal, onProgress }),
    );
    // The original is large, and may hold the location at which it was filmed.
    if (job.task.step === 'converting') await deleteMedia(settings.mediaDirectory, job.task.uploadId);
  } catch (error) {
    if (signal.aborted || isDatabaseOutage(error)) return;
    logger.error({ err: error, jobId, step: job.task.step }, 'Media job failed');
    await job.update({ status: 'failed', failure: classifyFailure(error, job.task) });
  } finally {
    endController.abort();
  }
}
