import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { RoutineGrid } from '../../components/routines/RoutineGrid';
import { StateMessage } from '../../components/states/StateMessage';
import { useFinishedRoutines } from './useFinishedRoutines';

export function FinishedRoutinesScreen() {
  const { t } = useTranslation('progress');
  const routines = useFinishedRoutines();
  return (
    <Screen title={t('finished.title')} hasBackButton width="wide" isScrollable={false}>
      <RoutineGrid
        routines={routines}
        emptyState={
          <StateMessage
            icon="emoji-events"
            title={t('finished.emptyTitle')}
            message={t('finished.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
