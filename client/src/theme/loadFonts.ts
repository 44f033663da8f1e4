import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { loadAsync } from 'expo-font';

export function loadFonts(): Promise<void> {
  return loadAsync({ Figtree_400Regular, Figtree_700Bold, ...MaterialIcons.font });
}
