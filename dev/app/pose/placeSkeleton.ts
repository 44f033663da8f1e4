import type { Pose, Size } from '@glowstep/core/pose/types';
import type { Skeleton } from '@glowstep/core/scoring/skeleton';
import type { Placement } from './replayBehavior';

/** The hip centre as fractions of the unmirrored frame, and the torso length in frame heights. */
const PLACEMENTS = {
  inFrame: { x: 0.5, y: 0.56, torsoLength: 0.16 },
  upperBody: { x: 0.5, y: 0.85, torsoLength: 0.36 },
  feetCutOff: { x: 0.5, y: 0.78, torsoLength: 0.22 },
  tooFar: { x: 0.5, y: 0.66, torsoLength: 0.05 },
  screenLeft: { x: 0.83, y: 0.56, torsoLength: 0.16 },
  screenRight: { x: 0.17, y: 0.56, torsoLength: 0.16 },
};

/** Converts a skeleton in torso lengths to the pose that the tracker would report. */
export function placeSkeleton(
  skeleton: Skeleton,
  placement: Placement,
  { width, height }: Size,
): Pose | null {
  if (placement === 'absent') return null;
  const origin = PLACEMENTS[placement];
  return skeleton.map((joint) => {
    if (!joint) return [0, 0, 0];
    const x = origin.x + (joint.x * origin.torsoLength * height) / width;
    const y = origin.y + joint.y * origin.torsoLength;
    return [x, y, Math.min(x, y) >= 0 && Math.max(x, y) <= 1 ? 1 : 0];
  });
}
