import path from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { getModelFileName, INPUT_WIDTHS } from '@glowstep/core/pose/model';
import { createRgbaFrame } from '@glowstep/core/pose/pixelFrame';
import { createTracker } from '@glowstep/core/pose/tracker';
import { trackFrame } from '@glowstep/core/pose/trackFrame';
import { computeMatchScore, matchJoints } from '@glowstep/core/scoring/matchScore';
import { toSkeleton } from '@glowstep/core/scoring/skeleton';
import { loadPoseModel } from '@glowstep/server/pose/loadPoseModel';
import { paintStage } from '../../samples/painting/stage';
import { paintDancer } from '../../samples/painting/dancer';
import { getSkeletonAtTime } from '../../samples/rendering/scene';
import { projectPose, VIEWPORT } from '../../samples/rig/camera';
import { ORIGIN } from '../../samples/rig/vector';
import { ROUTINE_DEFINITIONS } from '../../samples/routines/catalogue';

export const PORTRAIT = { width: 480, height: 640 };
export const LANDSCAPE = { width: 640, height: 480 };
export const FRAME_INTERVAL_MS = 100;

export function loadLearnerModel(variant = 'full') {
  return loadPoseModel(
    path.join(import.meta.dirname, '../../../client/assets/models', getModelFileName(variant)),
  );
}

/**
 * Paints sample instructors in one room, the last in front, and returns the frame with their exact poses.
 * `x` and `y` place the centre of a person's own picture; at `scale` 1 it is as high as the frame.
 */
export function renderScene({ width, height }, people) {
  const canvas = createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.scale(width / VIEWPORT.width, height / VIEWPORT.height);
  paintStage(context, ROUTINE_DEFINITIONS[0].stage);

  const poses = people.map(({ routineIndex = 0, timeMs = 0, x = 0.5, y = 0.5, scale = 1.2, skeleton }) => {
    const routine = ROUTINE_DEFINITIONS[routineIndex];
    const paintedSkeleton = skeleton ?? getSkeletonAtTime(routine, timeMs);
    const zoom = (scale * height) / VIEWPORT.height;
    context.setTransform(zoom, 0, 0, zoom, x * width, y * height);
    context.translate(-VIEWPORT.width / 2, -VIEWPORT.height / 2);
    paintDancer(context, paintedSkeleton, routine.instructor, ORIGIN);
    return projectPose(paintedSkeleton).map(([jointX, jointY]) => [
      x + ((jointX - 0.5) * VIEWPORT.width * zoom) / width,
      y + (jointY - 0.5) * scale,
      1,
    ]);
  });
  return { frame: createRgbaFrame(context.getImageData(0, 0, width, height).data, { width, height }), poses };
}

/** One tracker's pose for each scene, in order. */
export async function trackScenes(runModel, scenes, { variant = 'full', sampling } = {}) {
  const tracker = createTracker(INPUT_WIDTHS[variant], sampling);
  const poses = [];
  for (const [index, { frame }] of scenes.entries()) {
    poses.push(await trackFrame(tracker, runModel, frame, index * FRAME_INTERVAL_MS));
  }
  return poses;
}

/** The bare match formula over pairs of poses. */
export function scorePoses(poses, expectedPoses, frameSize) {
  return computeMatchScore(
    poses.map((pose, index) =>
      matchJoints(toSkeleton(pose ?? [], frameSize), toSkeleton(expectedPoses[index], frameSize)),
    ),
  );
}
