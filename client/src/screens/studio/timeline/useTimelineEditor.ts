import { randomUUID } from 'expo-crypto';
import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioVideo } from '@glowstep/core/contract/studioResponses';
import { sortByStart } from '@glowstep/core/studio/chapterTimes';
import {
  findInsertionRange,
  insertChapter,
  moveEdge,
  snapToBeat,
  type Edge,
} from '@glowstep/core/studio/editTimeline';
import { proposeChapters } from '@glowstep/core/studio/proposeChapters';
import { getAdjacentBeatTime } from '@glowstep/core/timing/beats';
import type { TimeRange } from '@glowstep/core/timing/types';
import { getEditedBeatGrid, type BeatValues } from '../forms/beatValues';
import { getStepGrid } from '../preview/stepGrid';
import { usePlayback } from '../preview/usePlayback';

export interface TimelineChapter extends TimeRange {
  /** The id of a chapter that is not saved yet exists only in the form. */
  id: string;
  title: string;
}

export interface TimelineValues extends BeatValues {
  chapters: TimelineChapter[];
}

export type TimelineEditor = ReturnType<typeof useTimelineEditor>;

/** The timeline's selection, preview and edits. Every edit changes only `form`. */
export function useTimelineEditor(form: FormikContextType<TimelineValues>, video: StudioVideo) {
  const { t } = useTranslation('studio');
  const playback = usePlayback(video);
  const [selectedId, setSelectedId] = useState<string>();
  const { durationMs } = video;
  const chapters = sortByStart(form.values.chapters);
  const beatGrid = getEditedBeatGrid(video.beatGrid, form.values);
  const stepGrid = getStepGrid(beatGrid);

  function setChapters(changedChapters: TimelineChapter[]): void {
    void form.setFieldValue('chapters', changedChapters);
  }

  function createChapter(range: TimeRange, number: number): TimelineChapter {
    return { id: randomUUID(), title: t('timeline.defaultTitle', { number }), ...range };
  }

  /** Shows the frame at the moved edge, and returns the chapters as the move would leave them. */
  function previewEdgeMove(chapter: TimelineChapter, edge: Edge, timeMs: number): TimelineChapter[] {
    const movedChapters = moveEdge(
      chapters,
      { chapter, edge, targetMs: snapToBeat(stepGrid, timeMs) },
      durationMs,
    );
    const edgeMs = movedChapters[chapters.indexOf(chapter)][edge];
    if (edgeMs !== playback.getState().positionMs) playback.seekTo(edgeMs);
    return movedChapters;
  }

  return {
    playback,
    beatGrid,
    chapters,
    selectedChapter: chapters.find(({ id }) => id === selectedId) ?? chapters.at(0),
    setChapters,
    previewEdgeMove,

    /** The name of the Formik field that holds the chapter's title. */
    getTitleField: ({ id }: TimelineChapter) =>
      `chapters[${form.values.chapters.findIndex((chapter) => chapter.id === id)}].title`,

    selectChapter({ id, startMs }: TimelineChapter): void {
      setSelectedId(id);
      playback.seekTo(startMs);
    },

    stepEdge(chapter: TimelineChapter, edge: Edge, direction: 1 | -1): void {
      setChapters(previewEdgeMove(chapter, edge, getAdjacentBeatTime(stepGrid, chapter[edge], direction)));
    },

    findNewChapterRange: (positionMs: number) =>
      findInsertionRange(chapters, Math.max(0, snapToBeat(stepGrid, positionMs)), durationMs),

    addChapter(range: TimeRange): void {
      const chapter = createChapter(range, chapters.length + 1);
      setChapters(insertChapter(chapters, chapter));
      setSelectedId(chapter.id);
    },

    /** Chapters keep their ids and titles in order, so learners keep their progress. */
    proposeAgain(): void {
      const ranges = proposeChapters(durationMs, beatGrid);
      setChapters(
        ranges.map((range, index) => ({ ...(chapters[index] ?? createChapter(range, index + 1)), ...range })),
      );
    },
  };
}
