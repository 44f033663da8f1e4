import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StudioRoutineSummary } from '@glowstep/core/contract/studioResponses';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layout/Card';
import { AppText } from '../../../components/text/AppText';
import { hasActiveJobs } from '../../../services/studio';
import { useUnpublishRoutine } from '../../../services/studioChanges';
import { ConfirmedAction } from '../shared/ConfirmedAction';
import { CoverRow } from '../shared/CoverRow';
import { StatusLabel } from '../shared/StatusLabel';

function UnpublishButton({ routine }: { routine: StudioRoutineSummary }) {
  return (
    <ConfirmedAction action="unpublish" title={routine.title} mutation={useUnpublishRoutine(routine)}>
      {(control) => <Button variant="text" {...control} />}
    </ConfirmedAction>
  );
}

export function RoutineListCard({ routine }: { routine: StudioRoutineSummary }) {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const isProcessing = hasActiveJobs(routine);
  return (
    <Card role="group" aria-label={routine.title} className="grow">
      <View className="grow p-3">
        <CoverRow
          routine={routine}
          label={routine.title}
          onPress={() => navigation.navigate('StudioRoutine', { routineId: routine.id })}
        >
          {routine.jobs.length > 0 && (
            <AppText variant="captionStrong" color={isProcessing ? 'quiet' : 'accent'}>
              {t(isProcessing ? 'list.processing' : 'list.processingFailed')}
            </AppText>
          )}
        </CoverRow>
      </View>
      <View className="min-h-[49px] flex-row flex-wrap content-center items-center justify-between border-t border-line pl-3">
        <StatusLabel routine={routine} />
        {/* The key keeps a recycled card from passing its open dialog on to another routine. */}
        {routine.status === 'published' && <UnpublishButton key={routine.id} routine={routine} />}
      </View>
    </Card>
  );
}
