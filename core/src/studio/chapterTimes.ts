import { sumBy } from '../scoring/statistics';
import type { TimeRange } from '../timing/types';

export function getLengthMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function getTotalLengthMs(ranges: TimeRange[]): number {
  return sumBy(ranges, getLengthMs);
}

export function sortByStart<Range extends TimeRange>(ranges: Range[]): Range[] {
  return [...ranges].sort((left, right) => left.startMs - right.startMs);
}

/** The earliest two ranges that overlap. One may start exactly where another ends. */
export function findOverlap<Range extends TimeRange>(ranges: Range[]): [Range, Range] | null {
  const sorted = sortByStart(ranges);
  const index = sorted.findIndex((range, index) => index > 0 && range.startMs < sorted[index - 1].endMs);
  return index === -1 ? null : [sorted[index - 1], sorted[index]];
}

/** The interval that each of `ranges` occupies when they are played back to back from 0. */
export function concatenateRanges(ranges: TimeRange[]): TimeRange[] {
  let endMs = 0;
  return ranges.map((range) => {
    const startMs = endMs;
    endMs += getLengthMs(range);
    return { startMs, endMs };
  });
}
