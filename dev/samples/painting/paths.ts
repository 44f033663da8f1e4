import { Path2D } from '@napi-rs/canvas';
import { projectPoint } from '../rig/camera';
import type { Side } from '../rig/posture';
import type { Vector } from '../rig/vector';

type Sphere = [center: Vector, radius: number];

interface Circle {
  x: number;
  y: number;
  radius: number;
}

function projectSphere([center, radius]: Sphere): Circle {
  const { x, y, scale } = projectPoint(center);
  return { x, y, radius: radius * scale };
}

function getCirclePoint({ x, y, radius }: Circle, angle: number): [x: number, y: number] {
  return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
}

/** Adds the quadrilateral between the outer tangents of two circles. */
function addTangentQuad(path: Path2D, from: Circle, to: Circle): void {
  const distance = Math.hypot(to.x - from.x, to.y - from.y);
  if (distance <= Math.abs(from.radius - to.radius)) return;
  const direction = Math.atan2(to.y - from.y, to.x - from.x);
  const spread = Math.acos((from.radius - to.radius) / distance);
  path.moveTo(...getCirclePoint(from, direction - spread));
  path.lineTo(...getCirclePoint(to, direction - spread));
  path.lineTo(...getCirclePoint(to, direction + spread));
  path.lineTo(...getCirclePoint(from, direction + spread));
  path.closePath();
}

/** Adds a chain of tapered capsules through `spheres` to `path`. */
export function traceTube(spheres: Sphere[], path = new Path2D()): Path2D {
  const circles = spheres.map(projectSphere);
  for (const [index, circle] of circles.entries()) {
    path.moveTo(...getCirclePoint(circle, 0));
    path.arc(circle.x, circle.y, circle.radius, 0, 2 * Math.PI);
    path.closePath();
    if (index > 0) addTangentQuad(path, circles[index - 1], circle);
  }
  return path;
}

export function traceDisc(center: Vector, radius: number, path = new Path2D()): Path2D {
  return traceTube([[center, radius]], path);
}

/** A closed quadratic spline. Repeating a control point makes a sharp corner. */
export function traceOutline(controlPoints: Vector[]): Path2D {
  const points = controlPoints.map(projectPoint);
  const lastPoint = points[points.length - 1];
  const path = new Path2D();
  path.moveTo((lastPoint.x + points[0].x) / 2, (lastPoint.y + points[0].y) / 2);
  for (const [index, { x, y }] of points.entries()) {
    const nextPoint = points[(index + 1) % points.length];
    path.quadraticCurveTo(x, y, (x + nextPoint.x) / 2, (y + nextPoint.y) / 2);
  }
  path.closePath();
  return path;
}

/** `getHalf` returns one side's control points, from top to bottom. */
export function traceSymmetricOutline(getHalf: (side: Side) => Vector[]): Path2D {
  return traceOutline([...getHalf(1), ...getHalf(-1).reverse()]);
}

export function tracePolyline(points: Vector[], path = new Path2D()): Path2D {
  const [start, ...otherPoints] = points.map(projectPoint);
  path.moveTo(start.x, start.y);
  for (const { x, y } of otherPoints) path.lineTo(x, y);
  return path;
}

export function traceCurve(...points: [start: Vector, control: Vector, end: Vector]): Path2D {
  const [start, control, end] = points.map(projectPoint);
  const path = new Path2D();
  path.moveTo(start.x, start.y);
  path.quadraticCurveTo(control.x, control.y, end.x, end.y);
  return path;
}
