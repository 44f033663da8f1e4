import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import palette from './palette.json';

export type Scheme = 'light' | 'dark';
export type Palette = typeof palette.fixed & typeof palette.light;
export type ColorName = keyof Palette;

function createTheme(scheme: Scheme) {
  return { scheme, colors: { ...palette.fixed, ...palette[scheme] }, variables: vars(palette[scheme]) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const ScopeContext = createContext(THEMES.light);

interface ThemeScopeProps {
  /** Defaults to the enclosing scheme. A modal needs its own scope, since it renders outside its parent view. */
  scheme?: Scheme;
  children: ReactNode;
}

/** Fills its parent, and sets the colours that class names and `usePalette` give inside it. */
export function ThemeScope({ scheme, children }: ThemeScopeProps) {
  const enclosingScheme = useScheme();
  const theme = THEMES[scheme ?? enclosingScheme];
  return (
    <ScopeContext value={theme}>
      <View className="flex-1" style={theme.variables}>
        {children}
      </View>
    </ScopeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(ScopeContext).scheme;
}

/** Colour values, for props that take no class name. */
export function usePalette(): Palette {
  return useContext(ScopeContext).colors;
}
