import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { DelayedSpinner } from '../../components/states/DelayedSpinner';
import { Notice } from '../../components/states/Notice';
import type { QueryState } from '../../components/states/QueryContent';
import { isNetworkError } from '../../services/apiErrors';
import { PlanOption } from './PlanOption';
import type { RankedPlan } from './planPricing';

interface PlanListProps {
  query: QueryState<unknown>;
  plans: RankedPlan[];
  selectedPlanId?: string;
  onSelect: (planId: string) => void;
}

export function PlanList({ query, plans, selectedPlanId, onSelect }: PlanListProps) {
  const { t } = useTranslation(['subscription', 'common']);

  if (plans.length > 0) {
    return (
      <View role="radiogroup" aria-label={t('plans')} className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            isSelected={plan.id === selectedPlanId}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
    );
  }

  const isOffline = isNetworkError(query.error);
  if (!isOffline && !query.error && query.data === undefined) {
    return (
      <View className="h-36 items-center justify-center rounded-xl bg-card" aria-busy>
        <DelayedSpinner />
      </View>
    );
  }

  return (
    <View className="gap-2">
      <Notice
        icon={isOffline ? 'cloud-off' : 'storefront'}
        message={isOffline ? t('common:errors.offline') : t('noPlans')}
      />
      <Button label={t('common:actions.retry')} variant="secondary" onPress={() => void query.refetch()} />
    </View>
  );
}
