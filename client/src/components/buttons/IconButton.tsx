import { Pressable } from 'react-native';
import type { ColorName } from '../../theme/ThemeScope';
import { Icon, type IconName } from '../icons/Icon';

const VARIANTS = {
  plain: { className: '', color: 'ink' },
  /** Over a picture or the camera. */
  overlay: { className: 'bg-badge', color: 'white' },
  filled: { className: 'bg-ink', color: 'page' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** The diameter; at least 44. */
  size?: number;
  /** Makes the button a switch, drawn in the accent colour while on. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = 44,
  isOn,
  isDisabled,
}: IconButtonProps) {
  return (
    <Pressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full active:opacity-60 ${VARIANTS[variant].className} ${isDisabled ? 'opacity-40' : ''}`}
      style={{ width: size, height: size }}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.56)}
        color={isOn ? 'accent' : (color ?? VARIANTS[variant].color)}
      />
    </Pressable>
  );
}
