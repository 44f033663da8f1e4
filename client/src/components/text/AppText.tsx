import { Text, type TextProps } from 'react-native';
import { usePalette, type ColorName } from '../../theme/ThemeScope';
import { scaleTextLength } from './scaleTextLength';

interface TextVariant {
  fontClassName: string;
  fontSize: number;
  lineHeight: number;
  /** Text that is already large grows less with the system's text size, as on both platforms' own screens. */
  maxScale?: number;
  headingLevel?: number;
}

const VARIANTS = {
  /** Readable from across the room. */
  display: { fontClassName: 'font-strong', fontSize: 64, lineHeight: 72, maxScale: 1 },
  title: { fontClassName: 'font-strong', fontSize: 30, lineHeight: 36, maxScale: 1.4, headingLevel: 1 },
  numeral: { fontClassName: 'font-strong', fontSize: 30, lineHeight: 36, maxScale: 1.4 },
  heading: { fontClassName: 'font-strong', fontSize: 20, lineHeight: 28, maxScale: 1.7, headingLevel: 2 },
  label: { fontClassName: 'font-strong', fontSize: 16, lineHeight: 24 },
  body: { fontClassName: 'font-regular', fontSize: 16, lineHeight: 24 },
  captionStrong: { fontClassName: 'font-strong', fontSize: 14, lineHeight: 20 },
  caption: { fontClassName: 'font-regular', fontSize: 14, lineHeight: 20 },
  smallStrong: { fontClassName: 'font-strong', fontSize: 12, lineHeight: 16 },
  small: { fontClassName: 'font-regular', fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextVariant>;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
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
  const { fontClassName, fontSize, lineHeight, maxScale = 2, headingLevel }: TextVariant = VARIANTS[variant];
  const maxMultiplier = textProps.maxFontSizeMultiplier ?? maxScale;
  const variantStyle = {
    color: palette[color],
    fontSize: scaleTextLength(fontSize, maxMultiplier),
    lineHeight: scaleTextLength(lineHeight, maxMultiplier),
  };
  return (
    <Text
      role={headingLevel ? 'heading' : undefined}
      aria-level={headingLevel}
      {...textProps}
      maxFontSizeMultiplier={maxMultiplier}
      className={`min-w-0 ${fontClassName} ${className}`}
      style={[variantStyle, style]}
    />
  );
}
