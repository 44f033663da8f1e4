import type { SKRSContext2D } from '@napi-rs/canvas';
import type { Side } from '../rig/posture';
import type { Skeleton } from '../rig/skeleton';
import type { Vector } from '../rig/vector';
import { shadePath, strokePath } from './brush';
import type { Instructor } from './instructors';
import { tracePolyline, traceSymmetricOutline } from './paths';

export function paintTorso(
  context: SKRSContext2D,
  { head, chest, waist, pelvis }: Skeleton,
  { skinColor }: Instructor,
): void {
  const torso = traceSymmetricOutline((side) => [
    head([side * 0.04, -0.04, -0.01]),
    chest([side * 0.04, 0.1, 0]),
    chest([side * 0.05, 0.058, 0]),
    chest([side * 0.17, 0.04, 0]),
    chest([side * 0.165, -0.04, 0]),
    chest([side * 0.135, -0.14, 0]),
    waist([side * 0.105, 0, 0]),
    pelvis([side * 0.14, 0.08, 0]),
    pelvis([side * 0.1, 0.04, 0]),
  ]);
  shadePath(context, torso, skinColor);
}

function getHemPoints(
  { waist, pelvis }: Skeleton,
  { isTopCropped, hasSleeves }: Instructor,
  side: Side,
): Vector[] {
  if (isTopCropped) {
    return [
      waist([side * 0.122, 0.055, 0]),
      waist([side * 0.12, 0.045, 0]),
      waist([side * 0.04, 0.032, 0.06]),
    ];
  }
  return [
    waist([side * (hasSleeves ? 0.135 : 0.114), 0, 0]),
    pelvis([side * 0.158, 0.085, 0]),
    pelvis([side * 0.158, 0.072, 0]),
    pelvis([side * 0.05, 0.055, 0.06]),
  ];
}

export function paintTop(context: SKRSContext2D, skeleton: Skeleton, instructor: Instructor): void {
  const { chest } = skeleton;
  const shoulderX = instructor.hasSleeves ? 0.185 : 0.125;
  const necklineY = instructor.hasSleeves ? 0.005 : -0.05;
  const top = traceSymmetricOutline((side) => [
    chest([side * 0.055, necklineY, 0.06]),
    chest([side * 0.066, 0.066, 0]),
    chest([side * 0.068, 0.066, 0]),
    chest([side * shoulderX, 0.048, 0]),
    chest([side * shoulderX, 0.03, 0]),
    chest([side * (shoulderX + 0.004), -0.05, 0]),
    chest([side * 0.16, -0.1, 0]),
    ...getHemPoints(skeleton, instructor, side),
  ]);
  shadePath(context, top, instructor.topColor, 13);
  const chevron = tracePolyline([
    chest([-0.045, -0.105, 0.08]),
    chest([0, -0.135, 0.09]),
    chest([0.045, -0.105, 0.08]),
  ]);
  strokePath(context, chevron, instructor.trimColor, 6.5);
}
