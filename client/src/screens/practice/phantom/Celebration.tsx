import { useState } from 'react';
import { PIConfetti } from 'react-native-fast-confetti';
import { useReducedMotion } from 'react-native-reanimated';
import palette from '../../../theme/palette.json';
import { CanvasHost } from './CanvasHost';

const COLORS = [palette.fixed.matched, palette.fixed.unmatched, palette.fixed.white, palette.dark.accent];

/** One burst of confetti over its parent; nothing when the system asks for reduced motion. */
export function Celebration() {
  const isMotionReduced = useReducedMotion();
  const [hasEnded, setHasEnded] = useState(false);
  if (isMotionReduced || hasEnded) return null;
  return (
    <CanvasHost>
      <PIConfetti
        autoplay
        colors={COLORS}
        gravity={1.5}
        fadeOutOnEnd
        onAnimationEnd={() => setHasEnded(true)}
      >
        <PIConfetti.Origin blastPosition="top-center" count={120}>
          <PIConfetti.Flake width={8} height={14} radius={3} />
          <PIConfetti.Flake size={10} radius={5} />
        </PIConfetti.Origin>
      </PIConfetti>
    </CanvasHost>
  );
}
