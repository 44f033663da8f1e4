import { clampValue } from '../scoring/statistics';
import { getBeatIndex, getBeatTime } from '../timing/beats';
import type { BeatGrid, TimeRange } from '../timing/types';
import { getLengthMs, sortByStart } from './chapterTimes';
import { MAX_CHAPTER_MS, MIN_CHAPTER_MS } from './limits';

export const EDGES = ['startMs', 'endMs'] as const;
export type Edge = (typeof EDGES)[number];

const OPPOSITE_EDGES = { startMs: 'endMs', endMs: 'startMs' } as const;

export function snapToBeat(grid: BeatGrid, timeMs: number): number {
  return getBeatTime(grid, getBeatIndex(grid, timeMs + grid.beatMs / 2));
}

function hasValidLength(range: TimeRange): boolean {
  return getLengthMs(range) >= MIN_CHAPTER_MS && getLengthMs(range) <= MAX_CHAPTER_MS;
}

/** The times that `edge` can take while the chapter keeps a valid length. */
function getEdgeLimits({ startMs, endMs }: TimeRange, edge: Edge): TimeRange {
  return edge === 'startMs'
    ? { startMs: endMs - MAX_CHAPTER_MS, endMs: endMs - MIN_CHAPTER_MS }
    : { startMs: startMs + MIN_CHAPTER_MS, endMs: startMs + MAX_CHAPTER_MS };
}

function findNeighbour<Chapter extends TimeRange>(
  chapters: Chapter[],
  chapter: Chapter,
  edge: Edge,
): Chapter | undefined {
  const sorted = sortByStart(chapters);
  return sorted[sorted.indexOf(chapter) + (edge === 'startMs' ? -1 : 1)];
}

interface EdgeMove<Chapter> {
  chapter: Chapter;
  edge: Edge;
  targetMs: number;
}

/** Moves an edge as near to `targetMs` as the rules allow. A neighbour that touches the edge follows it. */
export function moveEdge<Chapter extends TimeRange>(
  chapters: Chapter[],
  { chapter, edge, targetMs }: EdgeMove<Chapter>,
  durationMs: number,
): Chapter[] {
  const neighbour = findNeighbour(chapters, chapter, edge);
  const neighbourEdge = OPPOSITE_EDGES[edge];
  const isShared = neighbour?.[neighbourEdge] === chapter[edge];
  const videoRange = { startMs: 0, endMs: Math.max(durationMs, chapter[edge]) };
  const limits = [videoRange, getEdgeLimits(chapter, edge)];
  if (neighbour) {
    limits.push(
      isShared
        ? getEdgeLimits(neighbour, neighbourEdge)
        : { ...videoRange, [edge]: neighbour[neighbourEdge] },
    );
  }

  const timeMs = limits.reduce(
    (clampedMs, { startMs, endMs }) => clampValue(clampedMs, startMs, endMs),
    targetMs,
  );
  return chapters.map((other) => {
    if (other === chapter) return { ...other, [edge]: timeMs };
    return other === neighbour && isShared ? { ...other, [neighbourEdge]: timeMs } : other;
  });
}

/**
 * The range of a chapter that would start at `startMs`: the rest of the chapter or of the gap that contains
 * that time. Null when either part would be too short.
 */
export function findInsertionRange(
  chapters: TimeRange[],
  startMs: number,
  durationMs: number,
): TimeRange | null {
  const following = sortByStart(chapters).find(({ endMs }) => endMs > startMs);
  if (following && following.startMs <= startMs) {
    const range = { startMs, endMs: following.endMs };
    return hasValidLength({ ...following, endMs: startMs }) && hasValidLength(range) ? range : null;
  }
  const range = { startMs, endMs: Math.min(following?.startMs ?? durationMs, startMs + MAX_CHAPTER_MS) };
  return hasValidLength(range) ? range : null;
}

/** Adds a chapter whose range comes from `findInsertionRange`, and shortens the one that it splits. */
export function insertChapter<Chapter extends TimeRange>(chapters: Chapter[], added: Chapter): Chapter[] {
  const shortened = chapters.map((chapter) =>
    chapter.endMs === added.endMs ? { ...chapter, endMs: added.startMs } : chapter,
  );
  return sortByStart([...shortened, added]);
}

/** Extends `chapter` over the next one. Null when there is none, or the result would be too long. */
export function joinWithNext<Chapter extends TimeRange>(
  chapters: Chapter[],
  chapter: Chapter,
): Chapter[] | null {
  const next = findNeighbour(chapters, chapter, 'endMs');
  const joined = next && { ...chapter, endMs: next.endMs };
  if (!joined || !hasValidLength(joined)) return null;
  return chapters.filter((other) => other !== next).map((other) => (other === chapter ? joined : other));
}
