import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JOB_STEPS, type StudioJob } from '@glowstep/core/contract/studioResponses';
import { Button } from '../../../components/buttons/Button';
import { AppText } from '../../../components/text/AppText';
import { ErrorText } from '../../../components/text/ErrorText';
import { useDiscardUpload, useRetryJob, type RoutineVersion } from '../../../services/studioChanges';
import { ProgressRow } from './ProgressRow';
import { useStudioMessages } from './useStudioMessages';

/** The progress of the job in hand, and the first failure. Retry repeats every failed one of `jobs`. */
export function JobStatus({ routine, jobs }: { routine: RoutineVersion; jobs: StudioJob[] }) {
  const { t } = useTranslation(['studio', 'common']);
  const { describeError } = useStudioMessages();
  const retryJob = useRetryJob(routine);
  const discardUpload = useDiscardUpload(routine);
  if (jobs.length === 0) return null;

  const listJobs = (status: StudioJob['status']) => jobs.filter((job) => job.status === status);
  const failedJobs = listJobs('failed');
  const [failedJob] = failedJobs;
  const [activeJob] = [...listJobs('running'), ...listJobs('queued')];

  return (
    <View className="gap-3">
      {failedJob && (
        <View className="gap-2">
          <AppText variant="label">{t(`job.stopped.${failedJob.step}`)}</AppText>
          <ErrorText message={t(`job.failure.${failedJob.failure ?? 'internal'}`)} />
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common:actions.retry')}
            isBusy={retryJob.isPending}
            onPress={() => failedJobs.forEach(({ id }) => retryJob.mutate(id))}
          />
          {failedJob.step === 'converting' && (
            <Button
              variant="text"
              label={t('job.discard')}
              onPress={() => discardUpload.mutate(failedJob.id)}
            />
          )}
        </View>
      )}
      {activeJob && (
        <ProgressRow
          label={t(`job.step.${activeJob.step}`)}
          detail={t(activeJob.status === 'queued' ? 'job.queued' : 'job.running', {
            number: JOB_STEPS.indexOf(activeJob.step) + 1,
            total: JOB_STEPS.length,
          })}
          progress={activeJob.progress}
          onCancel={activeJob.step === 'converting' ? () => discardUpload.mutate(activeJob.id) : undefined}
        />
      )}
      <ErrorText message={describeError(retryJob.error ?? discardUpload.error)} />
    </View>
  );
}
