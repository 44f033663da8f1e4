import { Text, type TextProps } from 'react-native';
import { usePalette, type ColorName } from '../../theme/ThemeScope';

const VARIANT_CLASSES = {
  /** Readable from across the room. */
  display: 'font-strong text-[64px] leading-[72px]',
  title: 'font-strong text-3xl',
  /** The size of a title, without the heading role. */
  numeral: 'font-strong text-3xl',
  heading: 'font-strong text-xl',
  label: 'font-strong text-base',
  body: 'font-regular text-base',
  captionStrong: 'font-strong text-sm',
  caption: 'font-regular text-sm',
  smallStrong: 'font-strong text-xs',
  small: 'font-regular text-xs',
};

type Variant = keyof typeof VARIANT_CLASSES;

/** Text that is already large grows less with the system's text size, as on both platforms' own screens. */
const VARIANT_PROPS: Partial<Record<Variant, TextProps & { 'aria-level'?: number }>> = {
  display: { maxFontSizeMultiplier: 1 },
  numeral: { maxFontSizeMultiplier: 1.4 },
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.4 },
  heading: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.7 },
};

export interface AppTextProps extends TextProps {
  variant?: Variant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  className = '',
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...VARIANT_PROPS[variant]}
      {...textProps}
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: palette[color] }, style]}
    />
  );
}
