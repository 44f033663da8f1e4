import type PgBoss from 'pg-boss';
import type { ServerContext } from '../context';
import { recheckSubscription } from '../controllers/subscriptions/storeRecords';
import { Subscription } from '../models/Subscription';

export const ACKNOWLEDGEMENT_QUEUE: PgBoss.Queue = { name: 'retry-acknowledgements', policy: 'short' };

const QUARTER_HOURLY_CRON = '*/15 * * * *';

async function retryAcknowledgements(context: ServerContext): Promise<void> {
  const records = await Subscription.findAll({ where: { needsAcknowledgement: true }, order: ['checkedAt'] });
  for (const record of records) await recheckSubscription(context, record);
}

/** Google refunds a purchase that stays unacknowledged for three days, even if its buyer never returns. */
export async function scheduleAcknowledgementRetries(context: ServerContext): Promise<void> {
  await context.jobQueue.schedule(ACKNOWLEDGEMENT_QUEUE.name, QUARTER_HOURLY_CRON);
  await context.jobQueue.work(ACKNOWLEDGEMENT_QUEUE.name, () => retryAcknowledgements(context));
}
