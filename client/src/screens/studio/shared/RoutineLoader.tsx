import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioRoutine } from '@glowstep/core/contract/studioResponses';
import { Screen } from '../../../components/layout/Screen';
import { QueryContent } from '../../../components/states/QueryContent';
import { getApiError } from '../../../services/apiErrors';
import { useStudioRoutine } from '../../../services/studio';

interface RoutineLoaderProps {
  routineId: string;
  /** Keeps the screen, and whatever was typed into it, when another editor deletes the routine. */
  hasForm?: boolean;
  /** Renders the whole screen. */
  children: (routine: StudioRoutine) => ReactNode;
}

export function RoutineLoader({ routineId, hasForm, children }: RoutineLoaderProps) {
  const { t } = useTranslation('studio');
  const query = useStudioRoutine(routineId);
  const isDeleted = getApiError(query.error)?.code === 'notFound';
  if (query.data && (hasForm || !isDeleted)) return children(query.data);
  return (
    <Screen title={t('title')} hasBackButton width="wide">
      <QueryContent query={{ ...query, data: undefined }}>{children}</QueryContent>
    </Screen>
  );
}
