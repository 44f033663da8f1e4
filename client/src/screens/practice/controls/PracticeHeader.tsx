import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/buttons/IconButton';

export const HEADER_HEIGHT = 76;

/** The close button, with `children` centred beside it. */
export function PracticeHeader({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View
      pointerEvents="box-none"
      className="flex-row justify-between px-2 pb-2 pt-1.5"
      style={{ minHeight: HEADER_HEIGHT }}
    >
      <IconButton icon="close" label={t('actions.close')} variant="overlay" onPress={navigation.goBack} />
      <View pointerEvents="box-none" className="max-w-[420px] grow basis-60 pt-1.5">
        {children}
      </View>
      <View pointerEvents="none" className="w-11 shrink" />
    </View>
  );
}
