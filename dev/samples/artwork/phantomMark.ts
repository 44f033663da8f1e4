import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import palette from '../../../client/src/theme/palette.json';
import { fillPath, paintWithGlow, strokePath } from '../painting/brush';
import { lightenColor } from '../painting/colors';

/** The mark and its glow fit in a circle of this diameter around the origin. */
export const MARK_DIAMETER = 1000;

type Point = [x: number, y: number];

const HEAD: Point = [-38, -248];
const NECK: Point = [-12, -112];
const PELVIS: Point = [-22, 72];
const RAISED_HAND: Point = [232, -312];
const SIDE_HAND: Point = [-292, -158];
const LIFTED_FOOT: Point = [128, 246];
const STANDING_FOOT: Point = [-84, 338];

const BONE_CHAINS: Point[][] = [
  [SIDE_HAND, [-172, -66], NECK, [132, -178], RAISED_HAND],
  [NECK, PELVIS, [-66, 204], STANDING_FOOT],
  [PELVIS, [168, 92], LIFTED_FOOT],
];

function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): Path2D {
  const path = new Path2D();
  path.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  return path;
}

/** A dancing phantom with matched hands and feet, whose step lights a red ring on the floor. */
export function paintPhantomMark(context: SKRSContext2D): void {
  const { action, matched, white } = palette.fixed;
  const floorRing = traceEllipse([STANDING_FOOT[0] + 24, STANDING_FOOT[1] + 12], 178, 50);
  paintWithGlow(context, action, 60, () => strokePath(context, floorRing, lightenColor(action, 0.08), 28));

  const figure = new Path2D(BONE_CHAINS.map((chain) => `M${chain.join(' L')}`).join(' '));
  figure.addPath(traceEllipse(HEAD, 66));
  paintWithGlow(context, matched, 100, () => strokePath(context, figure, white, 44));
  paintWithGlow(context, lightenColor(matched, 0.6), 30, () => strokePath(context, figure, white, 44));

  for (const joint of [RAISED_HAND, SIDE_HAND, LIFTED_FOOT, STANDING_FOOT]) {
    paintWithGlow(context, matched, 60, () => fillPath(context, traceEllipse(joint, 47), matched));
  }
}
