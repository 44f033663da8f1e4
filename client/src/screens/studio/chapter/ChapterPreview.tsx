import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import type { BeatGrid } from '@glowstep/core/timing/types';
import { Icon } from '../../../components/icons/Icon';
import { Row } from '../../../components/rows/Row';
import { CoverFrameButton } from '../preview/CoverFrameButton';
import type { Playback } from '../preview/playback';
import type { PreviewMedia } from '../preview/usePlayback';
import { VideoPreview } from '../preview/VideoPreview';
import { JobStatus } from '../shared/JobStatus';
import { Section } from '../shared/Section';
import { useChapterStatus } from '../shared/useChapterStatus';
import { useStudioMessages } from '../shared/useStudioMessages';

interface ChapterPreviewProps {
  routine: StudioRoutine;
  chapter: StudioChapter;
  media: PreviewMedia | null;
  playback: Playback;
  beatGrid: BeatGrid | null;
}

/** The chapter as learners would get it, and what stands between it and them. */
export function ChapterPreview({ routine, chapter, media, playback, beatGrid }: ChapterPreviewProps) {
  const { t } = useTranslation('studio');
  const { describeWarning } = useStudioMessages();
  const { status, ...statusRow } = useChapterStatus(routine, chapter);
  const jobs = routine.jobs.filter(
    ({ chapterId, step }) =>
      chapterId === chapter.id || (chapterId === null && step !== 'joining' && !chapter.clip),
  );

  function playFrom(positionMs: number) {
    playback.seekTo(positionMs);
    playback.player.play();
  }

  return (
    <Section title={t('preview.title')}>
      {media && (
        <VideoPreview playback={playback} media={media} beatGrid={beatGrid} markedRanges={chapter.warnings} />
      )}
      <View>
        {status !== 'warning' && <Row label={t(`chapter.status.${status}`)} {...statusRow} />}
        {chapter.warnings.map((warning) => (
          <Row
            key={warning.startMs}
            icon="warning-amber"
            label={describeWarning(warning)}
            detail={t('warning.effect')}
            trailing={<Icon name="play-circle-outline" />}
            onPress={() => playFrom(warning.startMs)}
          />
        ))}
      </View>
      <JobStatus routine={routine} jobs={jobs} />
      {chapter.media && (
        <CoverFrameButton routine={routine} getFrameTime={() => chapter.startMs + playback.getPosition()} />
      )}
    </Section>
  );
}
