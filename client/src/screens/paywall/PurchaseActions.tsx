import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/states/Notice';
import { useErrorMessage } from '../../components/states/useErrorMessage';
import { AppText } from '../../components/text/AppText';
import { ErrorText } from '../../components/text/ErrorText';
import type { Plan } from '../../interfaces/Billing';
import { getApiError } from '../../services/apiErrors';
import { usePurchase, useRestorePurchases } from '../../services/entitlement';
import { usePlanPrice } from './usePlanPrice';

/** Subscribe and Restore, under the outcome of the last one pressed. An abandoned purchase needs no message. */
export function PurchaseActions({ plan }: { plan?: Plan }) {
  const { t } = useTranslation('subscription');
  const getErrorMessage = useErrorMessage();
  const formatPrice = usePlanPrice();
  const purchase = usePurchase();
  const restoration = useRestorePurchases();
  const status = purchase.data?.status;

  function getFailureMessage(): string | null {
    const error = purchase.error ?? restoration.error;
    if (status === 'refused') return t('outcome.refused');
    if (getApiError(error)?.code === 'purchaseOwnedByAnotherAccount')
      return t('outcome.ownedByAnotherAccount');
    return error ? getErrorMessage(error) : null;
  }

  function purchasePlan(planId: string): void {
    restoration.reset();
    purchase.mutate(planId);
  }

  function restorePurchases(): void {
    purchase.reset();
    restoration.mutate();
  }

  return (
    <View className="-mb-3 gap-1.5">
      {(status === 'pending' || status === 'unconfirmed') && (
        <Notice icon="hourglass-top" message={t(`outcome.${status}`)} />
      )}
      {restoration.data?.active === false && (
        <Notice icon="info-outline" message={t('outcome.nothingToRestore')} />
      )}
      <ErrorText message={getFailureMessage()} />
      {plan && (
        <>
          <AppText variant="caption" color="quiet" className="text-center">
            {t('renewal', { price: formatPrice(plan) })}
          </AppText>
          <Button
            label={t('subscribe')}
            isBusy={purchase.isPending}
            isDisabled={restoration.isPending || status === 'unconfirmed'}
            onPress={() => purchasePlan(plan.id)}
          />
        </>
      )}
      <Button
        label={t('restore')}
        variant="text"
        isBusy={restoration.isPending}
        isDisabled={purchase.isPending}
        onPress={restorePurchases}
      />
    </View>
  );
}
