import type PgBoss from 'pg-boss';

/**
 * `short` keeps at most one waiting message per job, so sending again is harmless. pg-boss notices a dead
 * worker only when a message expires, so interrupted jobs are sent again by `requeueUnclaimedJobs` instead.
 */
const MEDIA_QUEUE_OPTIONS = { policy: 'short', retryLimit: 0, expireInSeconds: 23 * 60 * 60 } as const;

/** Tracking takes minutes, so it has a queue of its own and never delays a cut. */
export const TRACKING_QUEUE: PgBoss.Queue = { name: 'studio-tracking', ...MEDIA_QUEUE_OPTIONS };
export const ENCODING_QUEUE: PgBoss.Queue = { name: 'studio-encoding', ...MEDIA_QUEUE_OPTIONS };
export const UNUSED_MEDIA_QUEUE: PgBoss.Queue = { name: 'delete-unused-media', policy: 'short' };

export const STUDIO_QUEUES = [TRACKING_QUEUE, ENCODING_QUEUE, UNUSED_MEDIA_QUEUE];
