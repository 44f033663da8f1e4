import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Screen } from '../../../components/layout/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import { useStudioRoutine } from '../../../services/studio';

interface RoutineLoaderProps {
  routineId: string;
  /** Renders the whole screen. */
  children: (routine: StudioRoutine) => ReactNode;
}

export function RoutineLoader({ routineId, children }: RoutineLoaderProps) {
  const { t } = useTranslation('studio');
  const query = useStudioRoutine(routineId);
  if (query.data) return children(query.data);
  return (
    <Screen title={t('title')} hasBackButton width="wide">
      <QueryContent query={query}>{children}</QueryContent>
    </Screen>
  );
}
