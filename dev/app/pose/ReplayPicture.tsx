import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import type { Size } from '@glowstep/core/pose/types';
import { FIGURE_PARTS, type FigurePath } from './figurePaths';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function FigurePartPath({ figure, index }: { figure: SharedValue<FigurePath[]>; index: number }) {
  const { color, isFilled } = FIGURE_PARTS[index];
  const animatedProps = useAnimatedProps(() => ({ ...figure.get()[index] }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={isFilled ? color : 'none'}
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** The learner in her room, scaled to cover the parent as a camera's picture is. */
export function ReplayPicture({ frameSize, figure }: { frameSize: Size; figure: SharedValue<FigurePath[]> }) {
  const { width, height } = frameSize;
  const centerX = width / 2;
  const floorY = height * 0.72;
  return (
    <Svg
      testID="replay-picture"
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={width} height={height} fill="#6F7785" />
      <Rect y={floorY} width={width} height={height - floorY} fill="#6B5646" />
      <Rect
        x={centerX - 170}
        y={floorY - 290}
        width={110}
        height={150}
        rx={4}
        fill="#9FB4CC"
        stroke="#D5D9E0"
        strokeWidth={6}
      />
      <Rect x={centerX + 90} y={floorY - 80} width={190} height={70} rx={16} fill="#4D6468" />
      <Rect x={centerX + 76} y={floorY - 38} width={218} height={52} rx={14} fill="#41565A" />
      <Ellipse cx={centerX} cy={height * 0.83} rx={170} ry={height * 0.06} fill="#857061" />
      {FIGURE_PARTS.map(({ color }, index) => (
        <FigurePartPath key={color} figure={figure} index={index} />
      ))}
    </Svg>
  );
}
