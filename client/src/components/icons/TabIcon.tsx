import Svg, { Path } from 'react-native-svg';

// The Material Icons font has no outlined home, compass or chart, so the tabs draw closed paths that work either way.
const PATHS = {
  home: 'M12 3.5 20 10.5V20H14.5V14H9.5V20H4V10.5Z',
  compass: 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18ZM16.5 7.5 14.2 14.2 7.5 16.5 9.8 9.8Z',
  chart: 'M3 13H7V20H3ZM10 9H14V20H10ZM17 4H21V20H17Z',
  person: 'M12 4a3.6 3.6 0 1 0 0 7.2a3.6 3.6 0 1 0 0-7.2ZM4.5 20V18.5C4.5 13.2 19.5 13.2 19.5 18.5V20Z',
};

interface TabIconProps {
  name: keyof typeof PATHS;
  color: string;
  isFilled: boolean;
}

export function TabIcon({ name, color, isFilled }: TabIconProps) {
  return (
    <Svg width={26} height={26} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={PATHS[name]}
        fill={isFilled ? color : 'none'}
        fillRule="evenodd"
        stroke={color}
        strokeWidth={isFilled ? 1.2 : 1.8}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
