import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import { Notice } from '../../components/states/Notice';
import { AppText } from '../../components/text/AppText';
import { showToast } from '../../components/toast/showToast';
import { useAdapters } from '../../provider/AdaptersContext';
import { useIsSubscribed, usePlans } from '../../services/entitlement';
import { LegalLinks } from '../legal/LegalLinks';
import { CoverFan } from './CoverFan';
import { PaywallPitch } from './PaywallPitch';
import { PlanList } from './PlanList';
import { rankPlans } from './planPricing';
import { PurchaseActions } from './PurchaseActions';

function useCloseWhenSubscribed(): void {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSubscribed = useIsSubscribed();
  useEffect(() => {
    if (!isSubscribed || !isFocused) return;
    showToast('success', t('unlocked'));
    navigation.goBack();
  }, [isFocused, isSubscribed, navigation, t]);
}

export function PaywallScreen() {
  const { t } = useTranslation(['subscription', 'common']);
  const navigation = useNavigation();
  const insets = useScreenInsets();
  const { hasStore } = useAdapters().billing;
  const plansQuery = usePlans();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  useCloseWhenSubscribed();

  const plans = rankPlans(plansQuery.data ?? []);
  const selectedPlan = plans.find(({ id }) => id === chosenPlanId) ?? plans.at(0);

  return (
    <View className="flex-1">
      <HeroScreen hero={<CoverFan />} heroShare={0.27} footer={<PurchaseActions plan={selectedPlan} />}>
        <PaywallPitch />
        {hasStore ? (
          <PlanList
            query={plansQuery}
            plans={plans}
            selectedPlanId={selectedPlan?.id}
            onSelect={setChosenPlanId}
          />
        ) : (
          <Notice icon="smartphone" message={t('noStore')} />
        )}
        <View>
          <AppText variant="small" color="quiet" className="text-center">
            {t('cancellingNote')}
          </AppText>
          <LegalLinks />
        </View>
      </HeroScreen>
      <View className="absolute" style={{ top: insets.paddingTop + 12, left: insets.paddingLeft + 16 }}>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          variant="overlay"
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}
