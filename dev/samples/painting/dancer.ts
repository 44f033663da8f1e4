import type { SKRSContext2D } from '@napi-rs/canvas';
import { projectPoint } from '../rig/camera';
import type { Skeleton } from '../rig/skeleton';
import { addVector, mixVectors, ORIGIN, type Vector } from '../rig/vector';
import { paintArms } from './arms';
import { paintFace } from './face';
import { paintBackHair, paintFrontHair } from './hair';
import type { Instructor } from './instructors';
import { paintLegs } from './legs';
import { paintTop, paintTorso } from './torso';

const SHOULDER_OFFSET: Vector = [0, -0.013, 0];
const LEG_OFFSET: Vector = [0, -0.02, 0];

/** BlazePose reads shoulders, knees and ankles slightly high, so they are painted below the track's joints. */
function compensateModelBias(skeleton: Skeleton): Skeleton {
  return {
    ...skeleton,
    chest: (point) => addVector(skeleton.chest(point), SHOULDER_OFFSET),
    arms: skeleton.arms.map((arm) => ({ ...arm, shoulder: addVector(arm.shoulder, SHOULDER_OFFSET) })),
    legs: skeleton.legs.map((leg) => ({
      ...leg,
      knee: addVector(leg.knee, LEG_OFFSET),
      ankle: addVector(leg.ankle, LEG_OFFSET),
      toe: addVector(leg.toe, LEG_OFFSET),
    })),
  };
}

function paintFloorShadow(context: SKRSContext2D, [x, , z]: Vector, radius: number, opacity: number): void {
  const center = projectPoint([x, 0, z]);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, '#32141eff');
  gradient.addColorStop(1, '#32141e00');
  context.save();
  context.translate(center.x, center.y);
  context.scale(radius * center.scale, radius * center.scale * 0.24);
  context.globalAlpha = opacity;
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

export function paintDancer(
  context: SKRSContext2D,
  trackedSkeleton: Skeleton,
  instructor: Instructor,
  hairSway: Vector,
): void {
  const skeleton = compensateModelBias(trackedSkeleton);
  paintFloorShadow(context, skeleton.pelvis(ORIGIN), 0.55, 0.3);
  for (const { ankle, toe } of skeleton.legs) {
    paintFloorShadow(context, mixVectors(ankle, toe, 0.6), 0.17, Math.max(0, 0.6 - toe[1] * 3));
  }
  paintBackHair(context, skeleton.head, hairSway, instructor);
  paintTorso(context, skeleton, instructor);
  paintLegs(context, skeleton, instructor);
  paintTop(context, skeleton, instructor);
  paintFace(context, skeleton.head, instructor);
  paintFrontHair(context, skeleton.head, instructor);
  paintArms(context, skeleton, instructor);
}
