import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { StudioVideo } from '@glowstep/core/contract/studioResponses';
import { Playhead } from '../preview/Playhead';
import { getStepGrid } from '../preview/stepGrid';
import { useStableMediaUri } from '../preview/useStableMediaUri';
import { ChapterLane, HANDLE_WIDTH } from './ChapterLane';
import { Filmstrip } from './Filmstrip';
import { Ruler } from './Ruler';
import type { TimelineEditor } from './useTimelineEditor';

/** Leaves the shortest chapter a touch target between its two handles. */
const MIN_PIXELS_PER_MS = 0.018;

/** The video's frames and chapters along its time. A video that does not fit scrolls, and follows the playhead. */
export function TimelineTrack({ editor, video }: { editor: TimelineEditor; video: StudioVideo }) {
  const { playback, chapters, beatGrid } = editor;
  const filmstripUri = useStableMediaUri(video.filmstripUrl);
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [visibleWidth, setVisibleWidth] = useState(0);
  // Chapters may reach past a video that was replaced by a shorter one.
  const durationMs = Math.max(video.durationMs, chapters.at(-1)?.endMs ?? 0);
  const pixelsPerMs = Math.max(MIN_PIXELS_PER_MS, visibleWidth / durationMs);

  useEffect(() => {
    let previousPositionMs = playback.getState().positionMs;
    return playback.subscribe(() => {
      const { positionMs } = playback.getState();
      if (positionMs === previousPositionMs) return;
      previousPositionMs = positionMs;
      const x = positionMs * pixelsPerMs;
      const isVisible =
        x >= scrollOffset.current - HANDLE_WIDTH / 2 &&
        x <= scrollOffset.current + visibleWidth + HANDLE_WIDTH / 2;
      if (!isVisible) scrollView.current?.scrollTo({ x: x - visibleWidth / 4, animated: false });
    });
  }, [playback, pixelsPerMs, visibleWidth]);

  const seekGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd(({ x }) => playback.seekTo(x / pixelsPerMs));

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.x;
      }}
      onLayout={({ nativeEvent }) => setVisibleWidth(Math.floor(nativeEvent.layout.width) - HANDLE_WIDTH)}
      contentContainerStyle={{ paddingHorizontal: HANDLE_WIDTH / 2, paddingBottom: 14 }}
    >
      <View style={{ width: durationMs * pixelsPerMs }}>
        <GestureDetector gesture={seekGesture} touchAction="manipulation">
          <View testID="filmstrip" collapsable={false} aria-hidden>
            <Ruler {...getStepGrid(beatGrid)} durationMs={durationMs} pixelsPerMs={pixelsPerMs} />
            <Filmstrip
              uri={filmstripUri}
              aspectRatio={video.width / video.height}
              width={video.durationMs * pixelsPerMs}
            />
          </View>
        </GestureDetector>
        <ChapterLane editor={editor} pixelsPerMs={pixelsPerMs} />
        <Playhead playback={playback} pixelsPerMs={pixelsPerMs} width={2}>
          <View className="flex-1 rounded-full bg-action" />
        </Playhead>
      </View>
    </ScrollView>
  );
}
