import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Padding that keeps content in the safe area. Inside a tab, the tab bar already covers the bottom inset. */
export function useScreenInsets() {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isInsideTab = useContext(BottomTabBarHeightContext) !== undefined;
  return { paddingTop: top, paddingRight: right, paddingBottom: isInsideTab ? 0 : bottom, paddingLeft: left };
}
