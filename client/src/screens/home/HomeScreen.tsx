import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Style } from '@glowstep/core/contract/enums';
import type { Routine } from '@glowstep/core/contract/routines';
import {
  selectFirstRoutine,
  selectNewRoutines,
  selectStyleRoutines,
} from '@glowstep/core/catalogue/homeRows';
import { findContinuation, findNextStep } from '@glowstep/core/progress/nextStage';
import { Screen } from '../../components/layout/Screen';
import { DelayedSpinner } from '../../components/states/DelayedSpinner';
import { OfflineNotice } from '../../components/states/OfflineNotice';
import { QueryContent } from '../../components/states/QueryContent';
import { useCurrentUser } from '../../services/profile';
import { useCatalogue } from '../../services/routines';
import { useProgressByChapter } from '../progress/useProgressByChapter';
import { ContinueCard } from './ContinueCard';
import { EmptyCatalogue } from './EmptyCatalogue';
import { RoutineRow } from './RoutineRow';

function NextStepCard({ catalogue }: { catalogue: Routine[] }) {
  const { level } = useCurrentUser();
  const progress = useProgressByChapter();
  const continuation = findContinuation(catalogue, progress);
  if (continuation) return <ContinueCard kind="continue" {...continuation} />;
  const routine = selectFirstRoutine(catalogue, level);
  return (
    routine && <ContinueCard kind="first" routine={routine} nextStep={findNextStep(routine, progress)} />
  );
}

function RoutineRows({ catalogue }: { catalogue: Routine[] }) {
  const { t } = useTranslation(['catalogue', 'common']);
  const navigation = useNavigation();
  const { level, favouriteStyles } = useCurrentUser();
  const newRoutines = selectNewRoutines(catalogue, level, new Date());
  const styleRows = useMemo(
    () => favouriteStyles.map((style) => ({ style, routines: selectStyleRoutines(catalogue, level, style) })),
    [catalogue, favouriteStyles, level],
  );

  function openExplore(styles: Style[]) {
    navigation.navigate('Tabs', { screen: 'ExploreTab', params: { screen: 'Explore', params: { styles } } });
  }

  return (
    <>
      {newRoutines.length > 0 && (
        <RoutineRow title={t('home.newThisWeek')} routines={newRoutines} onSeeAll={() => openExplore([])} />
      )}
      {styleRows.map(({ style, routines }) => (
        <RoutineRow
          key={style}
          title={t(`common:style.${style}`)}
          routines={routines}
          onSeeAll={() => openExplore([style])}
        />
      ))}
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation('catalogue');
  const { displayName } = useCurrentUser();
  const catalogueQuery = useCatalogue();
  return (
    <Screen
      title={t('home.greeting', { name: displayName })}
      width="wide"
      headerAction={catalogueQuery.isFetching && catalogueQuery.data && <DelayedSpinner />}
    >
      <QueryContent query={catalogueQuery}>
        {(catalogue) => (
          <>
            <OfflineNotice />
            <NextStepCard catalogue={catalogue} />
            {catalogue.length === 0 ? <EmptyCatalogue /> : <RoutineRows catalogue={catalogue} />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
