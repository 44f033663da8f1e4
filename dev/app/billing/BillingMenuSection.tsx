import { useState } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../../client/src/components/options/SegmentedControl';
import { Row } from '../../../client/src/components/rows/Row';
import { RowGroup } from '../../../client/src/components/rows/RowGroup';
import { Notice } from '../../../client/src/components/states/Notice';
import { AppText } from '../../../client/src/components/text/AppText';
import type { Adapters } from '../../../client/src/interfaces/Adapters';
import type { LocalPurchaseState } from '../../stores/localStoreContract';
import { useDevSetting } from '../devSetting';
import { notifyPurchaseListeners, PURCHASE_OUTCOMES, purchaseOutcomeSetting } from './localBilling';
import { createLocalStoreApi } from './localStoreApi';

const STATE_CHANGES = [
  { state: 'active', label: 'Approve or renew the subscription' },
  { state: 'cancelled', label: 'Cancel the subscription' },
  { state: 'expired', label: 'Expire the subscription' },
] as const;

/** Changes the signed-in account's latest purchase, and returns a description of the result. */
async function setPurchaseState(
  { apiOrigin, tokenStore }: Adapters,
  state: LocalPurchaseState,
): Promise<string> {
  const storeApi = createLocalStoreApi(apiOrigin);
  const credentials = await tokenStore.read();
  const purchase = credentials && (await storeApi.getPurchases(credentials.userId)).at(-1);
  if (!purchase) return 'This account has no purchase yet.';
  await storeApi.updatePurchase(purchase.id, { state });
  notifyPurchaseListeners();
  return `The purchase is now ${state}.`;
}

export function BillingMenuSection({ adapters }: { adapters: Adapters }) {
  const purchaseOutcome = useDevSetting(purchaseOutcomeSetting);
  const [message, setMessage] = useState<string>();

  function changeState(state: LocalPurchaseState): void {
    setPurchaseState(adapters, state).then(setMessage, (error: unknown) => setMessage(String(error)));
  }

  return (
    <View className="gap-2">
      <RowGroup title="Store">
        {STATE_CHANGES.map(({ state, label }) => (
          <Row key={state} label={label} trailing={null} onPress={() => changeState(state)} />
        ))}
      </RowGroup>
      {message ? <Notice icon="storefront" message={message} /> : null}
      <AppText variant="captionStrong">Outcome of the next purchase</AppText>
      <SegmentedControl
        label="Outcome of the next purchase"
        options={PURCHASE_OUTCOMES}
        getOptionLabel={(outcome) => outcome}
        value={purchaseOutcome}
        onChange={purchaseOutcomeSetting.set}
      />
    </View>
  );
}
