import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { usePalette, type ColorName } from '../../theme/ThemeScope';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 24, color = 'ink' }: IconProps) {
  const palette = usePalette();
  return <MaterialIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
