import type { Session } from '../contract/sessions';

export type TimedSession = Pick<Session, 'startedAt' | 'durationSec'>;

/** Returns a look-up of the seconds danced in the period that contains a date. A session counts where it started. */
export function sumDurationsByPeriod(
  sessions: TimedSession[],
  getPeriodStart: (date: Date) => Date,
): (date: Date) => number {
  const totals = new Map<number, number>();
  for (const { startedAt, durationSec } of sessions) {
    const periodKey = getPeriodStart(new Date(startedAt)).getTime();
    totals.set(periodKey, (totals.get(periodKey) ?? 0) + durationSec);
  }
  return (date) => totals.get(getPeriodStart(date).getTime()) ?? 0;
}
