import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePalette, useScheme } from '../theme/ThemeScope';
import type { RootStackParams } from './params';

export function NavigationRoot({
  linking,
  children,
}: {
  linking: LinkingOptions<RootStackParams>;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { accent, page, ink, line, action } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: { primary: accent, background: page, card: page, text: ink, border: line, notification: action },
  };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter: () => t('appName') }}>
      {children}
    </NavigationContainer>
  );
}
