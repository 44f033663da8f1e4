import { useTranslation } from 'react-i18next';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Row } from '../../../components/rows/Row';
import { formatDuration } from '../../../locales/formatDuration';
import { useChapterStatus } from '../shared/useChapterStatus';

interface ChapterRowProps {
  routine: StudioRoutine;
  chapter: StudioChapter;
  onPress: () => void;
}

/** A chapter's title and times, and whatever about it needs the editor's attention. */
export function ChapterRow({ routine, chapter, onPress }: ChapterRowProps) {
  const { t } = useTranslation('studio');
  const { status, icon, iconColor, detail } = useChapterStatus(routine, chapter);
  const times = `${formatDuration(chapter.startMs)}–${formatDuration(chapter.endMs)}`;
  // These messages count from the chapter's start, so the routine's times would confuse beside them.
  const needsAttention = status === 'blocked' || status === 'warning';
  return (
    <Row
      icon={icon}
      iconColor={iconColor}
      label={`${chapter.order}. ${chapter.title}`}
      detail={needsAttention ? detail : `${times} · ${t(`chapter.status.${status}`)}`}
      onPress={onPress}
      trailing={null}
    />
  );
}
