export interface Point {
  x: number;
  y: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

export function getDistance(from: Point, to: Point): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** `from` at `fraction` 0, `to` at 1. */
export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

/** The vector from `from` to `to`, multiplied by `factor`. */
export function getVector(from: Point, to: Point, factor = 1): Point {
  return { x: (to.x - from.x) * factor, y: (to.y - from.y) * factor };
}
