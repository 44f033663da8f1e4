import type { NoScoreReason, RunResult } from '@glowstep/core/scoring/types';
import type { TipContext } from '@glowstep/core/tips/tipMessage';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTips, describeNoScore } from './createTips';

/** `createTips` and `describeNoScore` in the current language. */
export function useTips() {
  const { t } = useTranslation('tips');
  return useMemo(
    () => ({
      createTips: (result: RunResult, context: TipContext) => createTips(result, context, t),
      describeNoScore: (reason: NoScoreReason) => describeNoScore(reason, t),
    }),
    [t],
  );
}
