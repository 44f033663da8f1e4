import { useState } from 'react';
import { Confetti } from 'react-native-fast-confetti';
import { useReducedMotion } from 'react-native-reanimated';
import palette from '../../../theme/palette.json';

const COLORS = [palette.fixed.matched, palette.fixed.unmatched, palette.fixed.white, palette.dark.accent];

/** One fall of confetti over its parent; nothing when the system asks for reduced motion. */
export function Celebration() {
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);
  if (isMotionReduced || hasEnded) return null;
  return (
    <Confetti autoplay count={80} colors={COLORS} fadeOutOnEnd onAnimationEnd={() => setHasEnded(true)}>
      <Confetti.Flake width={8} height={14} radius={3} />
      <Confetti.Flake size={10} radius={5} />
    </Confetti>
  );
}
