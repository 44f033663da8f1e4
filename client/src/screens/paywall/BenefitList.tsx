import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { AppText } from '../../components/text/AppText';

const BENEFITS = [
  { key: 'catalogue', icon: 'lock-open' },
  { key: 'weekly', icon: 'auto-awesome' },
  { key: 'cancel', icon: 'event-available' },
] as const;

export function BenefitList() {
  const { t } = useTranslation('subscription');
  return (
    <View className="max-w-full gap-2 self-center">
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-3">
          <Icon name={icon} color="accent" size={22} />
          <AppText className="shrink">{t(`benefits.${key}`)}</AppText>
        </View>
      ))}
    </View>
  );
}
