import type { LoopMarker } from '@glowstep/core/practice/loopTransitions';

export const LOOP_MARKERS: { marker: LoopMarker; letter: string }[] = [
  { marker: 'startMs', letter: 'A' },
  { marker: 'endMs', letter: 'B' },
];
