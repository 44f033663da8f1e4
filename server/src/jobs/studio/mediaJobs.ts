import type { Transaction } from 'sequelize';
import type { StorageSettings } from '../../config/settings';
import type { ServerContext } from '../../context';
import { MediaJob } from '../../models/MediaJob';
import type { MediaTask } from '../../studio/types';
import { ENCODING_QUEUE, TRACKING_QUEUE } from './queues';

/** The part of the server's context that a worker process has too. */
export interface JobContext extends Pick<ServerContext, 'sequelize' | 'jobQueue' | 'logger'> {
  settings: StorageSettings;
}

export async function sendMediaJobs({ jobQueue }: JobContext, jobs: MediaJob[]): Promise<void> {
  for (const { id, task } of jobs) {
    const queue = task.step === 'tracking' ? TRACKING_QUEUE : ENCODING_QUEUE;
    await jobQueue.send(queue.name, { jobId: id }, { singletonKey: String(id) });
  }
}

/** Leaves a routine with exactly one job per task, and sends the new ones after the commit. */
export async function syncMediaJobs(
  context: JobContext,
  routineId: string,
  tasks: MediaTask[],
  transaction: Transaction,
): Promise<void> {
  const jobs = await MediaJob.findAll({ where: { routineId }, transaction });
  const obsoleteIds = jobs
    .filter((job) => !tasks.some(({ key }) => key === job.task.key))
    .map(({ id }) => id);
  const newTasks = tasks.filter(({ key }) => !jobs.some((job) => job.task.key === key));
  await MediaJob.destroy({ where: { id: obsoleteIds }, transaction });
  const newJobs = await MediaJob.bulkCreate(
    newTasks.map((task) => ({ routineId, task })),
    { transaction },
  );
  // The change is committed either way, and the workers find a job whose message was lost.
  transaction.afterCommit(() =>
    sendMediaJobs(context, newJobs).catch((error) =>
      context.logger.warn({ err: error }, 'Sending a job failed'),
    ),
  );
}
