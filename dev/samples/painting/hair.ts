import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';
import type { Transform } from '../rig/skeleton';
import { addVector, type Vector } from '../rig/vector';
import { fillPath, shadePath, strokePath } from './brush';
import { lightenColor } from './colors';
import type { Instructor } from './instructors';
import { traceCurve, traceDisc, traceOutline, traceSymmetricOutline, traceTube } from './paths';

const CURL_COUNT = 14;

const SCALP: Vector[] = [
  [-0.082, -0.015, 0],
  [-0.1, 0.06, 0],
  [-0.06, 0.138, 0],
  [0.06, 0.138, 0],
  [0.1, 0.06, 0],
  [0.082, -0.015, 0],
];
const STRAIGHT_HAIRLINE: Vector[] = [
  [0.072, 0.04, 0.03],
  [0.064, 0.078, 0.05],
  [0, 0.078, 0.07],
  [-0.064, 0.078, 0.05],
  [-0.072, 0.04, 0.03],
];
const PARTED_HAIRLINE: Vector[] = [
  [0.07, 0.035, 0.04],
  [0.035, 0.07, 0.06],
  [0.025, 0.098, 0.06],
  [0.005, 0.062, 0.07],
  [-0.068, 0.04, 0.04],
];

/** Like `Transform`, for a point that trails the head's movement in proportion to `inertia`. */
type HairTransform = (localPoint: Vector, inertia: number) => Vector;

interface Hairstyle {
  hairline: Vector[];
  traceVolume: (hair: HairTransform) => Path2D;
}

function tracePuff(hair: HairTransform): Path2D {
  const path = traceDisc(hair([0, 0.055, -0.03], 0.1), 0.11);
  for (let index = 0; index < CURL_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / CURL_COUNT;
    traceDisc(hair([0.105 * Math.cos(angle), 0.055 + 0.098 * Math.sin(angle), -0.03], 0.12), 0.038, path);
  }
  return path;
}

function tracePonytail(hair: HairTransform): Path2D {
  return traceTube([
    [hair([0.03, 0.12, -0.06], 0), 0.03],
    [hair([0.085, 0.115, -0.1], 0.1), 0.04],
    [hair([0.125, 0.04, -0.1], 0.3), 0.045],
    [hair([0.13, -0.07, -0.1], 0.6), 0.036],
    [hair([0.15, -0.2, -0.1], 1), 0.006],
  ]);
}

function traceBob(hair: HairTransform): Path2D {
  return traceSymmetricOutline((side) => [
    hair([side * 0.07, 0.135, 0], 0),
    hair([side * 0.115, 0.04, 0], 0),
    hair([side * 0.125, -0.11, 0], 0.25),
    hair([side * 0.07, -0.13, 0], 0.25),
  ]);
}

const HAIRSTYLES: Record<Instructor['hairstyle'], Hairstyle> = {
  bob: { hairline: PARTED_HAIRLINE, traceVolume: traceBob },
  bun: {
    hairline: STRAIGHT_HAIRLINE,
    traceVolume: (hair) => traceDisc(hair([0, 0.155, -0.03], 0.08), 0.052),
  },
  ponytail: { hairline: PARTED_HAIRLINE, traceVolume: tracePonytail },
  puff: { hairline: STRAIGHT_HAIRLINE, traceVolume: tracePuff },
  short: { hairline: STRAIGHT_HAIRLINE, traceVolume: (hair) => traceDisc(hair([0, 0.062, -0.01], 0), 0.084) },
};

/** `sway` is the offset from the head's position to where it was a moment earlier. */
export function paintBackHair(
  context: SKRSContext2D,
  head: Transform,
  sway: Vector,
  { hairstyle, hairColor }: Instructor,
): void {
  const volume = HAIRSTYLES[hairstyle].traceVolume((point, inertia) => addVector(head(point), sway, inertia));
  shadePath(context, volume, hairColor);
}

export function paintFrontHair(
  context: SKRSContext2D,
  head: Transform,
  { hairstyle, hairColor }: Instructor,
): void {
  fillPath(context, traceOutline([...SCALP, ...HAIRSTYLES[hairstyle].hairline].map(head)), hairColor);
  const highlight = traceCurve(
    head([-0.066, 0.085, 0.02]),
    head([-0.05, 0.118, 0.02]),
    head([-0.01, 0.12, 0.02]),
  );
  strokePath(context, highlight, lightenColor(hairColor, 0.18), 3);
}
