import { deleteUnusedMedia } from './deleteUnusedMedia';
import { requeueUnclaimedJobs, runWithClaim } from './jobClaims';
import type { JobContext } from './mediaJobs';
import { ENCODING_QUEUE, STUDIO_QUEUES, TRACKING_QUEUE, UNUSED_MEDIA_QUEUE } from './queues';
import { repeatUntilAborted } from './repeatUntilAborted';
import { runMediaJob } from './runMediaJob';

export interface MediaWorker {
  /** Interrupts the jobs in progress, which the next worker takes up. */
  stop(): Promise<void>;
}

/** The shortest interval that pg-boss allows. */
const POLLING_OPTIONS = { pollingIntervalSeconds: 0.5 };
const REQUEUE_INTERVAL_MS = 3000;
const HOURLY_CRON = '43 * * * *';

/** Runs one encoding job and one tracking job at a time in this process, and the hourly media clean-up. */
export async function startMediaWorker(context: JobContext): Promise<MediaWorker> {
  const { jobQueue, logger } = context;
  const stopController = new AbortController();
  const latestRunByQueue = new Map<string, Promise<void>>();

  for (const { name } of [ENCODING_QUEUE, TRACKING_QUEUE]) {
    await jobQueue.work<{ jobId: number }>(name, POLLING_OPTIONS, ([{ data }]) => {
      const run = runWithClaim(context, data.jobId, (lostSignal) =>
        runMediaJob(context, data.jobId, AbortSignal.any([lostSignal, stopController.signal])),
      );
      latestRunByQueue.set(name, run);
      return run;
    });
  }
  await jobQueue.schedule(UNUSED_MEDIA_QUEUE.name, HOURLY_CRON);
  await jobQueue.work(UNUSED_MEDIA_QUEUE.name, () => deleteUnusedMedia(context));
  void repeatUntilAborted(logger, REQUEUE_INTERVAL_MS, stopController.signal, () =>
    requeueUnclaimedJobs(context),
  );

  return {
    async stop() {
      for (const { name } of STUDIO_QUEUES) await jobQueue.offWork(name);
      stopController.abort();
      await Promise.allSettled(latestRunByQueue.values());
    },
  };
}
