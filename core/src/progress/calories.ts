interface Workout {
  metValue: number;
  weightKg: number | null;
  /** Real time, not video time. */
  durationSec: number;
}

/** Kilocalories as MET × kilograms × hours, or null when the weight is unknown. */
export function estimateCalories({ metValue, weightKg, durationSec }: Workout): number | null {
  return weightKg === null ? null : (metValue * weightKg * durationSec) / 3600;
}
