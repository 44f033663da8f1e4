import { useTranslation } from 'react-i18next';
import type { Plan } from '../../interfaces/Billing';

/** Returns a function that formats a plan's price with its period, as in "$9.99 a month". */
export function usePlanPrice(): (plan: Plan) => string {
  const { t } = useTranslation('subscription');
  return ({ displayPrice, period }) =>
    t(`planPrice.${period.unit}`, { price: displayPrice, count: period.count });
}
