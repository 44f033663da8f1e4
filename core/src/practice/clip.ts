import type { Chapter, JoinedSegment } from '../contract/routines';
import type { BeatGrid, TimeRange } from '../timing/types';

/** A chapter's interval and beats, in the clip's time. */
export interface ClipSegment extends TimeRange, BeatGrid {
  chapterId: string;
  title: string;
}

/** What the player plays: one chapter, or a routine's joined video. */
export interface Clip {
  durationMs: number;
  /** Ascending and never empty. */
  segments: ClipSegment[];
}

export function createChapterClip(chapter: Chapter): Clip {
  return createJoinedClip(
    [chapter],
    [{ chapterId: chapter.id, startMs: 0, endMs: chapter.endMs - chapter.startMs }],
  );
}

export function createJoinedClip(chapters: Chapter[], joinedSegments: JoinedSegment[]): Clip {
  const segments = joinedSegments.flatMap((segment) => {
    const chapter = chapters.find(({ id }) => id === segment.chapterId);
    if (!chapter) return [];
    const { title, beatMs, firstCountMs } = chapter;
    return { ...segment, title, beatMs, firstCountMs: segment.startMs + firstCountMs };
  });
  return { durationMs: segments[segments.length - 1].endMs, segments };
}

export function getSegmentAt({ segments }: Clip, tMs: number): ClipSegment {
  return segments.find(({ endMs }) => tMs < endMs) ?? segments[segments.length - 1];
}
