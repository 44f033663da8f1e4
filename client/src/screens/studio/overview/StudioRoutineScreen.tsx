import { useTranslation } from 'react-i18next';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/states/Notice';
import { StepBar } from '../../../components/steps/StepBar';
import type { RootScreenProps } from '../../../routes/params';
import { Column, Columns } from '../shared/Columns';
import { CoverRow } from '../shared/CoverRow';
import { RoutineLoader } from '../shared/RoutineLoader';
import { StatusLabel } from '../shared/StatusLabel';
import { StudioNotices } from '../shared/StudioNotices';
import { UploadStatus } from '../uploads/UploadStatus';
import { ChapterSection } from './ChapterSection';
import { PublishBar } from './PublishBar';
import { RemovalSection } from './RemovalSection';
import { VideoSection } from './VideoSection';

function DraftSteps({ routine }: { routine: StudioRoutine }) {
  const { t } = useTranslation('studio');
  const steps = [
    { label: t('video.title'), isDone: routine.video !== null || routine.chapters.some(({ clip }) => clip) },
    {
      label: t('chapters.title'),
      isDone: routine.blockers.every(({ code }) => code === 'freeRoutineRequired'),
    },
    { label: t('publish.step'), isDone: false },
  ];
  return <StepBar steps={steps} currentIndex={steps.findIndex(({ isDone }) => !isDone)} />;
}

export function StudioRoutineScreen({ route, navigation }: RootScreenProps<'StudioRoutine'>) {
  const { t } = useTranslation('studio');
  const { routineId } = route.params;
  return (
    <RoutineLoader routineId={routineId}>
      {(routine) => (
        <Screen
          title={routine.title}
          hasBackButton
          width="wide"
          footer={
            (routine.status === 'draft' || routine.hasUnpublishedChanges) && <PublishBar routine={routine} />
          }
        >
          <StudioNotices />
          {routine.hasUnpublishedChanges && (
            <Notice icon="published-with-changes" message={t('publish.pendingNotice')} />
          )}
          {routine.status === 'draft' && <DraftSteps routine={routine} />}
          <Card className="gap-3 p-3">
            <CoverRow
              routine={routine}
              label={t('details.title')}
              onPress={() => navigation.navigate('StudioRoutineForm', { routineId })}
            >
              <StatusLabel routine={routine} />
            </CoverRow>
            <UploadStatus target={{ routine, kind: 'cover' }} />
          </Card>
          <Columns>
            <Column>
              <VideoSection routine={routine} />
            </Column>
            <Column>
              <ChapterSection routine={routine} />
              <RemovalSection routine={routine} onDeleted={() => navigation.popTo('Studio')} />
            </Column>
          </Columns>
        </Screen>
      )}
    </RoutineLoader>
  );
}
