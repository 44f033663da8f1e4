import type { SKRSContext2D } from '@napi-rs/canvas';
import { SIDES, type Side } from '../rig/posture';
import type { Transform } from '../rig/skeleton';
import { fillPath, shadePath, strokePath } from './brush';
import { darkenColor } from './colors';
import type { Instructor } from './instructors';
import { traceCurve, traceDisc, traceOutline, traceSymmetricOutline, traceTube } from './paths';

const EYE_OUTLINE = [
  [-0.019, -0.002],
  [-0.008, 0.01],
  [0.01, 0.01],
  [0.02, 0],
  [0.008, -0.008],
  [-0.008, -0.008],
];

function paintEye(context: SKRSContext2D, head: Transform, side: Side, browColor: string): void {
  const getPoint = (x: number, y: number) => head([side * (0.034 + x), 0.005 + y, 0.065]);
  const white = traceOutline(EYE_OUTLINE.map(([x, y]) => getPoint(x, y)));
  const iris = traceDisc(getPoint(0, 0.001), 0.0088);
  const highlight = traceDisc(getPoint(-side * 0.003, 0.004), 0.0024);
  const lashes = traceCurve(getPoint(-0.016, 0), getPoint(0, 0.018), getPoint(0.019, 0.002));
  const brow = traceCurve(getPoint(-0.016, 0.025), getPoint(0.004, 0.035), getPoint(0.022, 0.024));
  fillPath(context, white, '#ffffff');
  fillPath(context, iris, '#2a1714');
  fillPath(context, highlight, '#ffffff');
  strokePath(context, lashes, '#21141a', 2);
  strokePath(context, brow, browColor, 2.6);
}

function paintMouth(context: SKRSContext2D, head: Transform): void {
  const lips = traceSymmetricOutline((side) => [
    head([side * 0.01, -0.058, 0.072]),
    head([side * 0.034, -0.05, 0.062]),
    head([side * 0.017, -0.083, 0.068]),
  ]);
  const teeth = traceSymmetricOutline((side) => [
    head([side * 0.01, -0.061, 0.072]),
    head([side * 0.026, -0.056, 0.064]),
    head([side * 0.014, -0.071, 0.07]),
  ]);
  fillPath(context, lips, '#9c3040');
  fillPath(context, teeth, '#ffffff');
}

export function paintFace(
  context: SKRSContext2D,
  head: Transform,
  { skinColor, hairColor }: Instructor,
): void {
  for (const side of SIDES) {
    const ear = traceTube([
      [head([side * 0.08, -0.002, 0]), 0.014],
      [head([side * 0.077, -0.022, 0]), 0.011],
    ]);
    shadePath(context, ear, skinColor, 2);
  }
  const face = traceSymmetricOutline((side) => [
    head([side * 0.055, 0.11, 0]),
    head([side * 0.086, 0.04, 0.01]),
    head([side * 0.078, -0.06, 0.02]),
    head([side * 0.028, -0.113, 0.05]),
  ]);
  shadePath(context, face, skinColor, 4);
  for (const side of SIDES) {
    paintEye(context, head, side, hairColor);
    const cheek = traceDisc(head([side * 0.046, -0.032, 0.06]), 0.014);
    fillPath(context, cheek, '#f0506026');
  }
  const nose = traceCurve(
    head([-0.012, -0.032, 0.078]),
    head([0, -0.043, 0.09]),
    head([0.012, -0.032, 0.078]),
  );
  strokePath(context, nose, darkenColor(skinColor, 0.42), 2);
  paintMouth(context, head);
}
