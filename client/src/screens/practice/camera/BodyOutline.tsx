import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppSelector } from '../../../store/hooks';
import { usePalette } from '../../../theme/ThemeScope';

const HEAD_PATH = 'M0 8 C16 8 26 20 26 38 C26 56 14 70 0 70 C-14 70 -26 56 -26 38 C-26 20 -16 8 0 8 Z';
const BODY_PATH = [
  'M-30 80 L30 80 C48 80 57 90 61 106 L86 214 C90 232 66 238 61 220 L40 136',
  'L38 200 C46 240 48 300 52 388 C53 410 22 412 20 390 L0 256 L-20 390',
  'C-22 412 -53 410 -52 388 C-48 300 -46 240 -38 200 L-40 136',
  'L-61 220 C-66 238 -90 232 -86 214 L-61 106 C-57 90 -48 80 -30 80 Z',
].join(' ');

/** The outline to step into during the framing check. It leaves room overhead for raised arms. */
export function BodyOutline() {
  const palette = usePalette();
  const isShown = useAppSelector(
    ({ practice }) => practice.phase === 'framing' && practice.framing !== 'unknown',
  );
  if (!isShown) return null;
  return (
    <View testID="outline" className="absolute inset-x-0 bottom-[15%] top-[19%]">
      <Svg width="100%" height="100%" viewBox="-100 0 200 416">
        <Path
          d={`${HEAD_PATH} ${BODY_PATH}`}
          fill={palette.black}
          fillOpacity={0.2}
          stroke={palette.unmatched}
          strokeWidth={4}
          strokeDasharray="2 9"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
