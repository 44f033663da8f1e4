import type { Session } from '../contract/sessions';

function getNullableMax(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

/** Merges two revisions of one session by maximum, as the server does. The longer revision's tips win. */
export function mergeSession(stored: Session | undefined, update: Session): Session {
  if (!stored) return update;
  const hasNewerTips = update.durationSec >= stored.durationSec && update.tips.length > 0;
  return {
    ...stored,
    durationSec: Math.max(stored.durationSec, update.durationSec),
    score: getNullableMax(stored.score, update.score),
    caloriesKcal: getNullableMax(stored.caloriesKcal, update.caloriesKcal),
    tips: hasNewerTips ? update.tips : stored.tips,
  };
}
