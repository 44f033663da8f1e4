import { PaintStyle, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia';
import { JOINT } from '@glowstep/core/pose/joints';
import { LIMB_JOINTS } from '@glowstep/core/scoring/limbs';
import palette from '../../../theme/palette.json';
import type { Figure } from './figure';

const LIMBS = Object.values(LIMB_JOINTS);

const BONES = [
  { from: JOINT.leftShoulder, to: JOINT.rightShoulder },
  { from: JOINT.leftHip, to: JOINT.rightHip },
  { from: JOINT.leftShoulder, to: JOINT.leftHip },
  { from: JOINT.rightShoulder, to: JOINT.rightHip },
  ...LIMBS.flatMap(({ root, middle, end }) => [
    { from: root, to: middle },
    { from: middle, to: end },
  ]),
];

/** Sizes here are in torso lengths. Hands and feet are the largest, since they are what she aims with. */
const MARKERS = LIMBS.flatMap(({ root, middle, end }) => [
  { joint: root, radius: 0.07 },
  { joint: middle, radius: 0.08 },
  { joint: end, radius: 0.12 },
]);
const HEAD_RADIUS = 0.23;
const LINE_WIDTH = 0.04;

function createPaint(color: string, opacity: number, style: PaintStyle): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  paint.setStyle(style);
  return paint;
}

const { white, matched, unmatched } = palette.fixed;

/**
 * Layered strokes give the glow at a fraction of a blur's cost. Their ends are square, and hidden by
 * the joints: round caps triple the time to draw a frame without a GPU.
 */
const BONE_LAYERS = [
  { width: 0.22, paint: createPaint(palette.light.tint, 0.2, PaintStyle.Stroke) },
  { width: 0.12, paint: createPaint(palette.light.tint, 0.4, PaintStyle.Stroke) },
  { width: LINE_WIDTH, paint: createPaint(white, 1, PaintStyle.Stroke) },
];

/** The two states differ in shape too, for those who cannot tell green from amber. */
const MATCHED_PAINTS = {
  marker: createPaint(matched, 1, PaintStyle.Fill),
  halo: createPaint(matched, 0.3, PaintStyle.Fill),
};
const UNMATCHED_PAINTS = {
  marker: createPaint(unmatched, 1, PaintStyle.Stroke),
  halo: createPaint(unmatched, 0.3, PaintStyle.Fill),
};

function drawBones(canvas: SkCanvas, { joints, headCenter, torsoLength }: Figure): void {
  'worklet';
  for (const { width, paint } of BONE_LAYERS) {
    paint.setStrokeWidth(width * torsoLength);
    for (const bone of BONES) {
      const from = joints[bone.from];
      const to = joints[bone.to];
      if (from && to) canvas.drawLine(from.x, from.y, to.x, to.y, paint);
    }
    if (headCenter) canvas.drawCircle(headCenter.x, headCenter.y, HEAD_RADIUS * torsoLength, paint);
  }
}

function drawMarkers(canvas: SkCanvas, { joints, matches, torsoLength }: Figure, haloScale: number): void {
  'worklet';
  UNMATCHED_PAINTS.marker.setStrokeWidth(LINE_WIDTH * torsoLength);
  for (const { joint, radius } of MARKERS) {
    const point = joints[joint];
    if (!point) continue;
    const { marker, halo } = matches[joint] ? MATCHED_PAINTS : UNMATCHED_PAINTS;
    canvas.drawCircle(point.x, point.y, radius * torsoLength * haloScale, halo);
    canvas.drawCircle(point.x, point.y, radius * torsoLength, marker);
  }
}

/** `haloScale` is the radius of a joint's halo, as a multiple of the joint's own. */
export function drawFigure(canvas: SkCanvas, figure: Figure, haloScale: number): void {
  'worklet';
  drawBones(canvas, figure);
  drawMarkers(canvas, figure, haloScale);
}
