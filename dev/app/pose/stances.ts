import { JOINT } from '@glowstep/core/pose/joints';
import type { Point } from '@glowstep/core/scoring/point';
import type { Skeleton } from '@glowstep/core/scoring/skeleton';
import type { Stance } from './replayBehavior';

const NOSE = { x: 0, y: -1.38 };
/** Eye, ear, shoulder, elbow, wrist, hip, knee and ankle. */
const STANDING_LEFT_SIDE = [
  { x: 0.07, y: -1.44 },
  { x: 0.15, y: -1.38 },
  { x: 0.33, y: -1 },
  { x: 0.46, y: -0.48 },
  { x: 0.5, y: 0.02 },
  { x: 0.19, y: 0 },
  { x: 0.23, y: 0.78 },
  { x: 0.26, y: 1.54 },
];
const RAISED_LEFT_ELBOW = { x: 0.52, y: -1.5 };
const RAISED_LEFT_WRIST = { x: 0.5, y: -2 };

function reflectPoint({ x, y }: Point): Point {
  return { x: -x, y };
}

/** In torso lengths from the hip centre, facing the camera. */
export function getStanceSkeleton(stance: Stance): Skeleton {
  const skeleton = [NOSE, ...STANDING_LEFT_SIDE.flatMap((joint) => [joint, reflectPoint(joint)])];
  if (stance !== 'stand') {
    skeleton[JOINT.leftElbow] = RAISED_LEFT_ELBOW;
    skeleton[JOINT.leftWrist] = RAISED_LEFT_WRIST;
  }
  if (stance === 'bothHands') {
    skeleton[JOINT.rightElbow] = reflectPoint(RAISED_LEFT_ELBOW);
    skeleton[JOINT.rightWrist] = reflectPoint(RAISED_LEFT_WRIST);
  }
  return skeleton;
}
