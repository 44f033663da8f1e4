import { PASSING_SCORE } from '../scoring/runScorer';
import type { RunResult } from '../scoring/types';
import type { TimeRange } from '../timing/types';
import type { Clip, ClipSegment } from './clip';

export interface ChapterResult {
  segment: ClipSegment;
  result: RunResult;
}

export interface RunSummary {
  /** Null when a chapter that can be scored has no score. */
  score: number | null;
  isPassed: boolean;
  chapters: ChapterResult[];
  /** The chapter that explains a missing score, or else the one with the lowest score. */
  weakestChapter: ChapterResult;
}

/** The mean of the scored `ranges`, weighted by their lengths; null when none has a score. */
function getWeightedScore(ranges: (TimeRange & { score: number | null })[]): number | null {
  let weightedSum = 0;
  let scoredMs = 0;
  for (const { startMs, endMs, score } of ranges) {
    if (score === null) continue;
    weightedSum += score * (endMs - startMs);
    scoredMs += endMs - startMs;
  }
  return scoredMs > 0 ? Math.round(weightedSum / scoredMs) : null;
}

export function getPassageScore(results: RunResult[], passage: TimeRange): number | null {
  const beats = results.flatMap(({ beatScores }) => beatScores);
  return getWeightedScore(
    beats.filter(({ startMs, endMs }) => endMs > passage.startMs && startMs < passage.endMs),
  );
}

/** Of each chapter's weakest passage, the one with the lowest score; null when no passage needs work. */
export function selectDrillPassage(results: RunResult[]): TimeRange | null {
  const passages = results.flatMap(({ weakestPassage }) => weakestPassage ?? []);
  const scores = passages.map((passage) => getPassageScore(results, passage) ?? 0);
  return passages[scores.indexOf(Math.min(...scores))] ?? null;
}

/** Null for a practice run, which has no `results`. */
export function summarizeRun(clip: Clip, results: RunResult[]): RunSummary | null {
  if (results.length === 0) return null;
  const chapters = results.map((result, index) => ({ segment: clip.segments[index], result }));
  const scorableChapters = chapters
    .filter(({ result }) => result.reason !== 'noGuide')
    .sort((left, right) => (left.result.score ?? -1) - (right.result.score ?? -1));
  const weakestChapter = scorableChapters[0] ?? chapters[0];
  const score =
    weakestChapter.result.score === null
      ? null
      : getWeightedScore(chapters.map(({ segment, result }) => ({ ...segment, score: result.score })));
  return { score, isPassed: score !== null && score >= PASSING_SCORE, chapters, weakestChapter };
}
