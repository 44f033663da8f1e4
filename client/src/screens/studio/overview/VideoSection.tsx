import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudioRoutine, StudioVideo } from '@glowstep/core/contract/studioResponses';
import { Icon } from '../../../components/icons/Icon';
import { AppText } from '../../../components/text/AppText';
import { CoverFrameButton } from '../preview/CoverFrameButton';
import { usePlayback } from '../preview/usePlayback';
import { VideoPreview } from '../preview/VideoPreview';
import { JobStatus } from '../shared/JobStatus';
import { Hint, Section } from '../shared/Section';
import { UploadControl } from '../uploads/UploadControl';

const FILMING_TIPS = [
  { name: 'body', icon: 'accessibility-new' },
  { name: 'camera', icon: 'smartphone' },
  { name: 'music', icon: 'music-note' },
] as const;

function FilmingAdvice() {
  const { t } = useTranslation('studio');
  return (
    <View className="gap-2">
      <AppText variant="label">{t('video.emptyTitle')}</AppText>
      <Hint>{t('video.emptyMessage')}</Hint>
      {FILMING_TIPS.map(({ name, icon }) => (
        <View key={name} className="flex-row items-center gap-3">
          <View className="h-8 w-8 items-center justify-center rounded-full bg-tint">
            <Icon name={icon} size={18} />
          </View>
          <AppText variant="caption" className="flex-1">
            {t(`video.tips.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

function RoutinePreview({ routine, video }: { routine: StudioRoutine; video: StudioVideo }) {
  const playback = usePlayback(video);
  return (
    <>
      <VideoPreview playback={playback} media={video} beatGrid={video.beatGrid} />
      <CoverFrameButton routine={routine} getFrameTime={playback.getPosition} />
    </>
  );
}

export function VideoSection({ routine }: { routine: StudioRoutine }) {
  const { t } = useTranslation('studio');
  const { video, jobs, chapters } = routine;
  const isConverting = jobs.some(({ step, chapterId }) => step === 'converting' && chapterId === null);
  const isEmpty = !video && !isConverting;
  const usesOnlyClips = chapters.length > 0 && chapters.every(({ clip }) => clip);

  return (
    <Section title={t('video.title')}>
      <JobStatus routine={routine} jobs={jobs} />
      {video && <RoutinePreview routine={routine} video={video} />}
      {isEmpty && (usesOnlyClips ? <Hint>{t('video.onlyClips')}</Hint> : <FilmingAdvice />)}
      {!isConverting && (
        <UploadControl
          target={{ routine, kind: 'video' }}
          label={t(video ? 'video.replace' : 'video.choose')}
          variant={video || chapters.length > 0 ? 'secondary' : 'primary'}
        />
      )}
    </Section>
  );
}
