import { useTranslation } from 'react-i18next';
import type { StudioChapter, StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Button } from '../../../components/buttons/Button';
import { formatDuration } from '../../../locales/formatDuration';
import { useRemoveChapterFile } from '../../../services/studioChanges';
import { Column, Columns } from '../shared/Columns';
import { ConfirmedAction } from '../shared/ConfirmedAction';
import { Section } from '../shared/Section';
import { UploadControl } from '../uploads/UploadControl';

/** The chapter's own clip and pose track, each of which replaces what the routine video would give it. */
export function ChapterFiles({ routine, chapter }: { routine: StudioRoutine; chapter: StudioChapter }) {
  const { t } = useTranslation('studio');
  const { id: chapterId, title, clip, hasUploadedPoseTrack } = chapter;
  const removeClip = useRemoveChapterFile(routine, chapterId, 'video');
  const removePoseTrack = useRemoveChapterFile(routine, chapterId, 'pose-track');
  const videoHint = clip
    ? t('clip.own', { duration: formatDuration(clip.durationMs) })
    : t(routine.video ? 'clip.fromRoutineVideo' : 'clip.missing');

  return (
    <Columns>
      <Column>
        <Section title={t('clip.title')} hint={videoHint}>
          <UploadControl
            target={{ routine, chapterId, kind: 'video' }}
            label={t(clip ? 'clip.replace' : 'clip.choose')}
          />
          {clip && (
            <ConfirmedAction action="removeClip" title={title} mutation={removeClip}>
              {(control) => <Button variant="text" {...control} />}
            </ConfirmedAction>
          )}
        </Section>
      </Column>
      <Column>
        <Section
          title={t('poseTrack.title')}
          hint={t(hasUploadedPoseTrack ? 'poseTrack.uploaded' : 'poseTrack.extracted')}
        >
          <UploadControl target={{ routine, chapterId, kind: 'poseTrack' }} label={t('poseTrack.choose')} />
          {hasUploadedPoseTrack && (
            <ConfirmedAction action="removePoseTrack" title={title} mutation={removePoseTrack}>
              {(control) => <Button variant="text" {...control} />}
            </ConfirmedAction>
          )}
        </Section>
      </Column>
    </Columns>
  );
}
