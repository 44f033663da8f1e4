/** The weight of a new sample in an exponential moving average. */
export function getSmoothingWeight(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-elapsedMs / timeConstantMs);
}

/** A boolean that follows the recent majority of its samples. */
export interface DebouncedFlag {
  isOn: boolean;
  level: number;
  heldMs: number;
}

/** Takes its first sample at once, and afterwards holds each state for at least twice `timeConstantMs`. */
export function updateFlag(
  flag: DebouncedFlag | undefined,
  sample: boolean,
  elapsedMs: number,
  timeConstantMs: number,
): DebouncedFlag {
  if (!flag) return { isOn: sample, level: Number(sample), heldMs: 0 };
  const level = flag.level + (Number(sample) - flag.level) * getSmoothingWeight(elapsedMs, timeConstantMs);
  const heldMs = flag.heldMs + elapsedMs;
  const isOn = heldMs >= 2 * timeConstantMs ? level >= 0.5 : flag.isOn;
  return { isOn, level, heldMs: isOn === flag.isOn ? heldMs : 0 };
}
