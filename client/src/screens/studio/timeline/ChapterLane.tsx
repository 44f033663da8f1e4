import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getLengthMs } from '@glowstep/core/studio/chapterTimes';
import { EDGES, type Edge } from '@glowstep/core/studio/editTimeline';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import type { TimelineChapter, TimelineEditor } from './useTimelineEditor';

export const HANDLE_WIDTH = 44;

/** The chapters as blocks. The selected one has a handle on each edge, which snaps to the beats. */
export function ChapterLane({ editor, pixelsPerMs }: { editor: TimelineEditor; pixelsPerMs: number }) {
  const { t } = useTranslation('studio');
  const { getFieldMeta } = useFormikContext();
  // The form changes only when a drag ends, so each step of the drag starts from the same chapters.
  const [draggedChapters, setDraggedChapters] = useState<TimelineChapter[] | null>(null);
  const { selectedChapter } = editor;
  const chapters = draggedChapters ?? editor.chapters;
  const selectedRange = chapters.find(({ id }) => id === selectedChapter?.id);

  function createEdgeGesture(chapter: TimelineChapter, edge: Edge) {
    const previewDrag = (translationX: number) =>
      editor.previewEdgeMove(chapter, edge, chapter[edge] + translationX / pixelsPerMs);
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onUpdate(({ translationX }) => setDraggedChapters(previewDrag(translationX)))
      .onEnd(({ translationX }, isCompleted) => {
        if (isCompleted) editor.setChapters(previewDrag(translationX));
        setDraggedChapters(null);
      });
  }

  return (
    <View className="mt-1.5 h-14">
      <View role="radiogroup" aria-label={t('chapters.title')} className="flex-1">
        {chapters.map((chapter, index) => (
          <Pressable
            key={chapter.id}
            role="radio"
            aria-checked={chapter === selectedRange}
            aria-label={`${index + 1}. ${chapter.title}`}
            onPress={() => editor.selectChapter(chapter)}
            className={`absolute inset-y-0 justify-center rounded-xl border-2 bg-tint px-3 active:opacity-70 ${chapter === selectedRange ? 'border-ink' : 'border-card'}`}
            style={{ left: chapter.startMs * pixelsPerMs, width: getLengthMs(chapter) * pixelsPerMs }}
          >
            <View className="flex-row items-center gap-1" aria-hidden>
              {getFieldMeta(editor.getTitleField(chapter)).error ? <Icon name="error" size={18} /> : null}
              <AppText
                variant="captionStrong"
                numberOfLines={2}
                maxFontSizeMultiplier={1.2}
                className="shrink"
              >
                {chapter.title}
              </AppText>
            </View>
          </Pressable>
        ))}
      </View>
      {selectedChapter &&
        selectedRange &&
        EDGES.map((edge) => (
          <GestureDetector key={edge} gesture={createEdgeGesture(selectedChapter, edge)}>
            <View
              testID={`${edge}-handle`}
              collapsable={false}
              aria-hidden
              className="absolute inset-y-0 items-center justify-center web:cursor-ew-resize"
              style={{ left: selectedRange[edge] * pixelsPerMs - HANDLE_WIDTH / 2, width: HANDLE_WIDTH }}
            >
              <View className="h-9 w-4 items-center justify-center rounded-md bg-ink">
                <View className="h-4 w-0.5 rounded-full bg-page" />
              </View>
            </View>
          </GestureDetector>
        ))}
    </View>
  );
}
