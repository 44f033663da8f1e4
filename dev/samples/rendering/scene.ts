import { createCanvas, type Canvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Size } from '@glowstep/core/pose/types';
import { getPostureAtBeat } from '../choreography/animation';
import { paintDancer } from '../painting/dancer';
import { paintStage } from '../painting/stage';
import { VIEWPORT } from '../rig/camera';
import { solveSkeleton, type Skeleton } from '../rig/skeleton';
import { getOffset, ORIGIN } from '../rig/vector';
import type { RoutineDefinition } from '../routines/definition';

const HAIR_LAG_MS = 80;

/** An image's size in pixels, and the rows of the viewport that it shows, centred horizontally. */
export interface Framing extends Size {
  top: number;
  bottom: number;
}

export function getSkeletonAtTime(routine: RoutineDefinition, timeMs: number): Skeleton {
  const keyframes = routine.chapters.flatMap(({ steps }) => steps.flat());
  const posture = getPostureAtBeat(keyframes, timeMs / routine.beatMs, routine.groove);
  return solveSkeleton(posture, routine.instructor.shoulderScale);
}

function createFramedCanvas({ width, height, top, bottom }: Framing): Canvas {
  const canvas = createCanvas(width, height);
  const scale = height / (bottom - top);
  canvas
    .getContext('2d')
    .setTransform(scale, 0, 0, scale, (width - VIEWPORT.width * scale) / 2, -top * scale);
  return canvas;
}

function paintInstructor(context: SKRSContext2D, routine: RoutineDefinition, timeMs: number): void {
  const skeleton = getSkeletonAtTime(routine, timeMs);
  const earlierSkeleton = getSkeletonAtTime(routine, timeMs - HAIR_LAG_MS);
  const hairSway = getOffset(skeleton.head(ORIGIN), earlierSkeleton.head(ORIGIN));
  paintDancer(context, skeleton, routine.instructor, hairSway);
}

export function renderStill(routine: RoutineDefinition, beat: number, framing: Framing): Canvas {
  const canvas = createFramedCanvas(framing);
  const context = canvas.getContext('2d');
  paintStage(context, routine.stage);
  paintInstructor(context, routine, beat * routine.beatMs);
  return canvas;
}

/** Yields the RGBA pixels of the whole viewport at each of `timesMs`. */
export function* renderFrames(routine: RoutineDefinition, timesMs: number[], size: Size): Generator<Buffer> {
  const canvas = createFramedCanvas({ ...size, top: 0, bottom: VIEWPORT.height });
  const context = canvas.getContext('2d');
  paintStage(context, routine.stage);
  const emptyStage = context.getImageData(0, 0, size.width, size.height);
  for (const timeMs of timesMs) {
    context.clearRect(0, 0, VIEWPORT.width, VIEWPORT.height);
    context.putImageData(emptyStage, 0, 0);
    paintInstructor(context, routine, timeMs);
    yield Buffer.from(canvas.data());
  }
}
