import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import type { RoutineDetail } from '@glowstep/core/contract/routines';
import { createChapterClip, createJoinedClip, type Clip } from '@glowstep/core/practice/clip';
import type { VisitMode } from '@glowstep/core/practice/practiceState';
import { indexProgress } from '@glowstep/core/progress/nextStage';
import { usePracticeMedia, usePrefetchPracticeMedia } from '../../services/media';
import { useProgress } from '../../services/progress';
import { useRoutine } from '../../services/routines';
import { ThemeScope } from '../../theme/ThemeScope';
import { useUnlockedOrientation } from './device/orientation';
import { MediaStatus } from './MediaStatus';
import { getNextChapterId } from './nextChapter';
import { LessonContext, type ChapterOpener } from './PracticeContext';
import { PracticeVisit } from './PracticeVisit';

interface PracticeLoaderProps {
  routineId: string;
  /** 'joined' for the whole routine. */
  chapterId: string;
  mode: VisitMode;
  openChapter: ChapterOpener;
}

function findClip({ chapters, joinedMedia }: RoutineDetail, chapterId: string): Clip | null {
  if (chapterId === 'joined') return joinedMedia && createJoinedClip(chapters, joinedMedia.segments);
  const chapter = chapters.find(({ id }) => id === chapterId);
  return chapter ? createChapterClip(chapter) : null;
}

/** Loads what a visit needs. The visit exists only while its screen is focused, so two never share the store. */
export function PracticeLoader({ routineId, chapterId, mode, openChapter }: PracticeLoaderProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: routine } = useRoutine(routineId);
  const progress = useProgress();
  const media = usePracticeMedia(routineId, chapterId);
  const [playerIndex, setPlayerIndex] = useState(0);
  usePrefetchPracticeMedia(routineId, media.data && routine && getNextChapterId(routine, chapterId));
  useUnlockedOrientation();

  const isLocked = media.unavailableReason === 'locked';
  useEffect(() => {
    // Routine Detail opens the Paywall over itself.
    if (isLocked && isFocused) navigation.dispatch(StackActions.popTo('RoutineDetail', { routineId }));
  }, [isLocked, isFocused, navigation, routineId]);

  function renderContent() {
    const clip = routine && findClip(routine, chapterId);
    // The ladder starts from the stored progress, but practice does not depend on reaching it.
    const isProgressSettled = progress.data !== undefined || progress.isFetched;
    if (!media.data || !isProgressSettled) return <MediaStatus {...media} />;
    if (!routine || !clip) return <MediaStatus {...media} unavailableReason="notFound" />;
    return (
      <LessonContext value={{ routine, progress: indexProgress(progress.data ?? []), openChapter }}>
        <PracticeVisit
          key={`${chapterId}/${playerIndex}`}
          chapterId={chapterId}
          clip={clip}
          mode={mode}
          media={media.data}
          onReloadPlayer={() => setPlayerIndex(playerIndex + 1)}
        />
      </LessonContext>
    );
  }

  return (
    <ThemeScope scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View className="flex-1 overflow-hidden bg-page">{isFocused && renderContent()}</View>
    </ThemeScope>
  );
}
