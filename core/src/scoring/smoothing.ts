import { JOINT } from '../pose/joints';
import { addPoints, getVector } from './point';
import { getTorso, type Skeleton } from './skeleton';

/** ±67 ms of video time. */
const SMOOTHING_RADIUS = 2;

/**
 * Averages each joint of `skeleton`, the frame at `frameIndex`, with its neighbours in time, which
 * removes the pose model's jitter. Neighbours count only in pairs, so a gap never shifts a joint in time.
 */
export function smoothSkeleton(
  skeleton: Skeleton,
  frames: (Skeleton | null)[],
  frameIndex: number,
): Skeleton {
  return skeleton.map((joint, jointIndex) => {
    if (!joint) return null;
    let { x, y } = joint;
    let count = 1;
    for (let offset = 1; offset <= SMOOTHING_RADIUS; offset++) {
      const before = frames[frameIndex - offset]?.[jointIndex];
      const after = frames[frameIndex + offset]?.[jointIndex];
      if (!before || !after) continue;
      x += before.x + after.x;
      y += before.y + after.y;
      count += 2;
    }
    return { x: x / count, y: y / count };
  });
}

/**
 * Slides the upper body along the spine until the torso is one unit long. The formula divides by the
 * torso's length, so a bow towards the camera would otherwise inflate the legs.
 */
export function restoreTorsoLength(skeleton: Skeleton): Skeleton {
  const torso = getTorso(skeleton);
  if (!torso) return skeleton;
  const shift = getVector(torso.hipCenter, torso.shoulderCenter, 1 / torso.length - 1);
  return skeleton.map((joint, index) => (joint && index < JOINT.leftHip ? addPoints(joint, shift) : joint));
}
