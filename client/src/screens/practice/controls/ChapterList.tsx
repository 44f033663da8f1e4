import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getStage } from '@glowstep/core/progress/nextStage';
import { RadioRow } from '../../../components/rows/RadioRow';
import { formatDuration } from '../../../locales/formatDuration';
import { useChapterId, useLesson } from '../PracticeContext';

/** The routine's chapters. Choosing one opens it in Watch. */
export function ChapterList({ onChoose }: { onChoose?: () => void }) {
  const { t } = useTranslation();
  const { routine, progress, openChapter } = useLesson();
  const chapterId = useChapterId();
  return (
    <View role="radiogroup" aria-label={routine.title}>
      {routine.chapters.map(({ id, title, startMs, endMs }) => (
        <RadioRow
          key={id}
          label={title}
          detail={`${formatDuration(endMs - startMs)} · ${t(`stage.${getStage(progress, id)}`)}`}
          isSelected={id === chapterId}
          onPress={() => {
            onChoose?.();
            openChapter(id, 'watch');
          }}
        />
      ))}
    </View>
  );
}
