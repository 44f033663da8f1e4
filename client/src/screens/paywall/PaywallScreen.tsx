import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { HeroScreen } from '../../components/layout/HeroScreen';
import { useScreenInsets } from '../../components/layout/useScreenInsets';
import { Notice } from '../../components/states/Notice';
import { AppText } from '../../components/text/AppText';
import { showToast } from '../../components/toast/showToast';
import { useAdapters } from '../../provider/AdaptersContext';
import { useIsConfirmationOverdue, useIsSubscribed, usePlans } from '../../services/entitlement';
import { LegalLinks } from '../legal/LegalLinks';
import { BenefitList } from './BenefitList';
import { CoverFan } from './CoverFan';
import { PlanList } from './PlanList';
import { rankPlans } from './planPricing';
import { PurchaseActions } from './PurchaseActions';

/** Below this window height the plans come before the benefits, so that they show without scrolling. */
const MIN_TALL_HEIGHT = 720;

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
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  const { hasStore } = useAdapters().billing;
  const plansQuery = usePlans();
  const isConfirmationOverdue = useIsConfirmationOverdue();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  useCloseWhenSubscribed();

  const plans = rankPlans(plansQuery.data ?? []);
  const selectedPlan = plans.find(({ id }) => id === chosenPlanId) ?? plans.at(0);

  return (
    <View className="flex-1">
      <HeroScreen hero={<CoverFan />} heroShare={0.27} footer={<PurchaseActions plan={selectedPlan} />}>
        {isConfirmationOverdue && <Notice icon="verified" message={t('status.reconnect')} />}
        <AppText variant="title" className="text-center">
          {t('title')}
        </AppText>
        {isTall && <BenefitList />}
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
        {!isTall && <BenefitList />}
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
