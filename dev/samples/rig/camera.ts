import type { Pose, Size } from '@glowstep/core/pose/types';
import type { Skeleton } from './skeleton';
import type { Vector } from './vector';

/** The coordinate space in which a video frame is painted, at any output resolution. */
export const VIEWPORT: Size = { width: 720, height: 1280 };

const PIXELS_PER_METRE = 385;
const CAMERA_DISTANCE = 4.5;
const CAMERA_HEIGHT = 1.1;
const HORIZON_Y = 635;

/** Nose, eyes and ears in head coordinates, in track order. */
const FACE_POINTS: Vector[] = [
  [0, -0.025, 0.1],
  [0.034, 0.005, 0.075],
  [-0.034, 0.005, 0.075],
  [0.08, -0.01, 0],
  [-0.08, -0.01, 0],
];

export interface ProjectedPoint {
  x: number;
  y: number;
  /** Viewport pixels per metre at the point's depth. */
  scale: number;
}

export function projectPoint([x, y, z]: Vector): ProjectedPoint {
  const scale = (PIXELS_PER_METRE * CAMERA_DISTANCE) / (CAMERA_DISTANCE - z);
  return { x: VIEWPORT.width / 2 + x * scale, y: HORIZON_Y - (y - CAMERA_HEIGHT) * scale, scale };
}

export function projectPose({ head, arms, legs }: Skeleton): Pose {
  const joints = [
    ...FACE_POINTS.map(head),
    ...(['shoulder', 'elbow', 'wrist'] as const).flatMap((joint) => arms.map((arm) => arm[joint])),
    ...(['hip', 'knee', 'ankle'] as const).flatMap((joint) => legs.map((leg) => leg[joint])),
  ];
  return joints.map(projectPoint).map(({ x, y }) => [x / VIEWPORT.width, y / VIEWPORT.height, 1]);
}
