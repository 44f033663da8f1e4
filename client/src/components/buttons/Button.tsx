import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '../../theme/ThemeScope';
import { Icon, type IconName } from '../icons/Icon';
import { AppText } from '../text/AppText';

const VARIANTS = {
  primary: { className: 'bg-action active:bg-actionPressed', color: 'white' },
  secondary: { className: 'bg-secondary active:opacity-70', color: 'onSecondary' },
  text: { className: 'active:opacity-60', color: 'accent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For layout only. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const palette = usePalette();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[48px] flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 ${variantClassName} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={palette[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={22} color={color} />
      )}
      <AppText variant="label" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
