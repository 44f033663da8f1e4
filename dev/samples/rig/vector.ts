/** In metres: x is screen right (the dancer's left), y is up and z points at the camera. */
export type Vector = readonly [x: number, y: number, z: number];

/** In degrees. Positive values lean forward, turn to the dancer's left and raise the dancer's left side. */
export type Rotation = readonly [pitch: number, yaw: number, roll: number];

export const ORIGIN: Vector = [0, 0, 0];

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns `base + offset × factor`. */
export function addVector(base: Vector, offset: Vector, factor = 1): Vector {
  return [base[0] + offset[0] * factor, base[1] + offset[1] * factor, base[2] + offset[2] * factor];
}

export function getOffset(from: Vector, to: Vector): Vector {
  return addVector(to, from, -1);
}

export function mixVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addVector(from, getOffset(from, to), fraction);
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function normalizeVector(vector: Vector): Vector {
  return addVector(ORIGIN, vector, 1 / Math.hypot(...vector));
}

/** The unit vector in the screen plane that is perpendicular to the segment `from`–`to`. */
export function getScreenNormal(from: Vector, to: Vector): Vector {
  return normalizeVector([from[1] - to[1], to[0] - from[0], 0]);
}

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const sine = Math.sin(convertToRadians(degrees));
  const cosine = Math.cos(convertToRadians(degrees));
  return [first * cosine - second * sine, first * sine + second * cosine];
}

export function rotateVector([x, y, z]: Vector, [pitch, yaw, roll]: Rotation): Vector {
  [y, z] = rotatePair(y, z, pitch);
  [z, x] = rotatePair(z, x, yaw);
  [x, y] = rotatePair(x, y, roll);
  return [x, y, z];
}
