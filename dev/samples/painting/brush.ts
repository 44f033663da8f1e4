import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';
import { VIEWPORT } from '../rig/camera';
import type { Vector } from '../rig/vector';
import { darkenColor } from './colors';
import { traceDisc } from './paths';

export function fillPath(context: SKRSContext2D, path: Path2D, style: SKRSContext2D['fillStyle']): void {
  context.fillStyle = style;
  context.fill(path);
}

export function strokePath(context: SKRSContext2D, path: Path2D, color: string, lineWidth: number): void {
  context.lineJoin = 'round';
  context.lineCap = 'round';
  context.strokeStyle = color;
  context.lineWidth = lineWidth;
  context.stroke(path);
}

/** Fills `path` with an outline and a cel shadow, `shadowWidth` pixels wide, on its lower right. */
export function shadePath(context: SKRSContext2D, path: Path2D, color: string, shadowWidth = 6): void {
  strokePath(context, path, darkenColor(color, 0.5), 2.6);
  fillPath(context, path, darkenColor(color, 0.19));
  context.save();
  context.clip(path);
  context.translate(-shadowWidth, -shadowWidth * 0.45);
  fillPath(context, path, color);
  context.restore();
}

export function paintWithGlow(context: SKRSContext2D, color: string, blur: number, paint: () => void): void {
  context.save();
  context.shadowColor = color;
  // `shadowBlur` ignores the current transform.
  context.shadowBlur = blur * context.getTransform().a;
  paint();
  context.restore();
}

/** Masks a disc around a joint, so that the outline of a limb does not cross the part it is attached to. */
export function paintOutsideDisc(
  context: SKRSContext2D,
  center: Vector,
  radius: number,
  paint: () => void,
): void {
  const mask = traceDisc(center, radius);
  mask.rect(0, 0, VIEWPORT.width, VIEWPORT.height);
  context.save();
  context.clip(mask, 'evenodd');
  paint();
  context.restore();
}
