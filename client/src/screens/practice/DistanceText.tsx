import { AppText, type AppTextProps } from '../../components/text/AppText';
import palette from '../../theme/palette.json';
import { useStageLayout } from './useStageLayout';

/** The shorter side of a phone; on larger screens the text grows in proportion. */
const PHONE_WIDTH = 430;

/** Keeps white text readable over a bright room. The padding gives the shadow room on phones. */
export const TEXT_SHADOW = {
  textShadowColor: palette.fixed.badge,
  textShadowOffset: { width: 0, height: 2 },
  textShadowRadius: 10,
  paddingHorizontal: 12,
};

/** Text that is read from across the room. `size` is its font size on a phone, and at least 64. */
export function DistanceText({ size = 64, style, ...textProps }: AppTextProps & { size?: number }) {
  const { width, height } = useStageLayout();
  const fontSize = Math.round(size * Math.max(1, Math.min(width, height) / PHONE_WIDTH));
  return (
    <AppText
      variant="display"
      {...textProps}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.15), textAlign: 'center' }, style]}
    />
  );
}
