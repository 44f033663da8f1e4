import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';
import type { Leg, Skeleton } from '../rig/skeleton';
import { addVector, getScreenNormal, mixVectors } from '../rig/vector';
import { paintOutsideDisc, shadePath, strokePath } from './brush';
import { darkenColor } from './colors';
import type { Instructor } from './instructors';
import { traceCurve, tracePolyline, traceSymmetricOutline, traceTube } from './paths';

/** Positions of the laces, as fractions of the distance from ankle to toe. */
const LACE_POSITIONS = [0.15, 0.35, 0.55];

function paintFoot(
  context: SKRSContext2D,
  { knee, ankle, toe }: Leg,
  { skinColor, topColor }: Instructor,
): void {
  const heel = addVector(ankle, [0, -0.04, 0]);
  const shin = traceTube([
    [mixVectors(knee, ankle, 0.6), 0.034],
    [ankle, 0.027],
  ]);
  const sole = traceTube([
    [addVector(heel, [0, -0.016, 0]), 0.04],
    [addVector(toe, [0, -0.016, 0]), 0.042],
  ]);
  const shoe = traceTube([
    [addVector(ankle, [0, -0.015, 0.02]), 0.033],
    [toe, 0.04],
    [heel, 0.04],
  ]);
  shadePath(context, shin, skinColor, 4);
  shadePath(context, sole, topColor, 2);
  shadePath(context, shoe, '#fbf8f6', 4);
  for (const position of LACE_POSITIONS) {
    const [x, y, z] = mixVectors(ankle, toe, position);
    const lace = traceCurve([x - 0.015, y + 0.005, z], [x, y + 0.011, z], [x + 0.015, y + 0.005, z]);
    strokePath(context, lace, '#8d8598', 2);
  }
}

function traceTrouserLeg({ hip, knee, ankle }: Leg, { trouserLooseness }: Instructor, path?: Path2D): Path2D {
  return traceTube(
    [
      [hip, 0.083],
      [mixVectors(hip, knee, 0.3), 0.079 + trouserLooseness * 0.5],
      [knee, 0.051 + trouserLooseness],
      [mixVectors(knee, ankle, 0.3), 0.053 + trouserLooseness],
      [mixVectors(knee, ankle, 0.72), 0.036 + trouserLooseness * 1.2],
      [mixVectors(knee, ankle, 0.84), 0.033],
    ],
    path,
  );
}

function paintStripe(context: SKRSContext2D, leg: Leg, instructor: Instructor): void {
  const { side, hip, knee, ankle } = leg;
  const normal = getScreenNormal(hip, ankle);
  const stripe = tracePolyline([
    addVector(hip, normal, side * 0.07),
    addVector(knee, normal, side * (0.04 + instructor.trouserLooseness)),
    addVector(ankle, normal, side * (0.018 + instructor.trouserLooseness)),
  ]);
  context.save();
  context.clip(traceTrouserLeg(leg, instructor));
  strokePath(context, stripe, instructor.trimColor, 4);
  context.restore();
}

export function paintLegs(context: SKRSContext2D, { pelvis, legs }: Skeleton, instructor: Instructor): void {
  const { trouserColor } = instructor;
  const getDepth = ({ knee, ankle }: Leg) => knee[2] + ankle[2];
  const [farLeg, nearLeg] = legs.toSorted((first, second) => getDepth(first) - getDepth(second));
  const trousers = traceSymmetricOutline((side) => [
    pelvis([side * 0.05, 0.125, 0.03]),
    pelvis([side * 0.125, 0.14, 0]),
    pelvis([side * 0.128, 0.135, 0]),
    pelvis([side * 0.168, 0.03, 0]),
    pelvis([side * 0.15, -0.06, 0]),
    pelvis([side * 0.02, -0.09, 0]),
  ]);
  for (const leg of legs) traceTrouserLeg(leg, instructor, trousers);

  paintFoot(context, farLeg, instructor);
  shadePath(context, trousers, trouserColor, 9);
  paintStripe(context, farLeg, instructor);
  // The near leg is painted again so that it covers the far one where they cross.
  paintFoot(context, nearLeg, instructor);
  paintOutsideDisc(context, nearLeg.hip, 0.17, () =>
    shadePath(context, traceTrouserLeg(nearLeg, instructor), trouserColor, 9),
  );
  paintStripe(context, nearLeg, instructor);

  const waistband = traceCurve(pelvis([-0.15, 0.125, 0]), pelvis([0, 0.1, 0.06]), pelvis([0.15, 0.125, 0]));
  context.save();
  context.clip(trousers);
  strokePath(context, waistband, darkenColor(trouserColor, 0.35), 15);
  context.restore();
}
