import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { usePreferences } from '../preferences/preferences';
import { ThemeScope } from './ThemeScope';

/** Applies the theme chosen in Profile, or the system's. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { theme } = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 bg-page">{children}</View>
    </ThemeScope>
  );
}
