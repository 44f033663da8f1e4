import { useWindowDimensions } from 'react-native';
import { useScreenInsets } from '../../components/layout/useScreenInsets';

const SHORT_SCREEN_HEIGHT = 700;

/** The size of the screen, which practice fills, and the padding of its safe area. */
export function useStageLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isShort: height < SHORT_SCREEN_HEIGHT,
    insets: useScreenInsets(),
  };
}
