import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: 'plain' | 'overlay' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-back" label={t('actions.back')} variant={variant} onPress={navigation.goBack} />
  );
}
