import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Tag } from '../../components/options/Tag';
import { AppText } from '../../components/text/AppText';
import type { RankedPlan } from './planPricing';
import { usePlanPrice } from './usePlanPrice';

interface PlanOptionProps {
  plan: RankedPlan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: PlanOptionProps) {
  const { t } = useTranslation('subscription');
  const formatPrice = usePlanPrice();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-xl border-2 bg-card px-3 py-2.5 active:opacity-70 ${isSelected ? 'border-accent' : 'border-line'}`}
    >
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        color={isSelected ? 'accent' : 'quiet'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-1">
        <View className="shrink">
          <AppText variant="label">{t(`planName.${plan.period.unit}`, { count: plan.period.count })}</AppText>
          <AppText>{formatPrice(plan)}</AppText>
        </View>
        {plan.savingPercent > 0 && <Tag label={t('saving', { percent: plan.savingPercent })} />}
      </View>
    </Pressable>
  );
}
