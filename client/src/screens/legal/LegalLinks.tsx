import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';

export function LegalLinks() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button variant="text" label={t('privacy.title')} onPress={() => navigation.navigate('Privacy')} />
      <Button variant="text" label={t('terms.title')} onPress={() => navigation.navigate('Terms')} />
    </View>
  );
}
