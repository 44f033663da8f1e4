import { COUNTS_PER_PHRASE } from '../timing/beats';
import type { BeatGrid, TimeRange } from '../timing/types';
import { MIN_CHAPTER_MS } from './limits';

const TARGET_CHAPTER_MS = 8000;

/** A remainder that is too short for a chapter extends the last one. */
function splitRange({ startMs, endMs }: TimeRange, chapterMs: number): TimeRange[] {
  const chapterCount = Math.floor((endMs - startMs - MIN_CHAPTER_MS) / chapterMs) + 1;
  return Array.from({ length: chapterCount }, (_, index) => ({
    startMs: Math.round(startMs + index * chapterMs),
    endMs: index === chapterCount - 1 ? endMs : Math.round(startMs + (index + 1) * chapterMs),
  }));
}

/** Contiguous chapters that start on eight-counts from the first beat, or of equal length without a beat. */
export function proposeChapters(durationMs: number, beatGrid: BeatGrid | null): TimeRange[] {
  if (!beatGrid || durationMs - beatGrid.firstCountMs < MIN_CHAPTER_MS) {
    const chapterCount = Math.max(1, Math.round(durationMs / TARGET_CHAPTER_MS));
    return splitRange({ startMs: 0, endMs: durationMs }, durationMs / chapterCount);
  }
  const phraseMs = COUNTS_PER_PHRASE * beatGrid.beatMs;
  const phraseCount = Math.max(
    Math.round(TARGET_CHAPTER_MS / phraseMs),
    Math.ceil(MIN_CHAPTER_MS / phraseMs),
  );
  return splitRange({ startMs: beatGrid.firstCountMs, endMs: durationMs }, phraseCount * phraseMs);
}
