import { JOINT } from '../pose/joints';
import type { Size } from '../pose/types';
import { interpolatePoint, type Point } from '../scoring/point';
import { getTorso, type Skeleton } from '../scoring/skeleton';

/** From the hips to the ankles, in torso lengths; used where the guide's feet are out of view. */
const TYPICAL_LEG_LENGTH = 1.6;

/** Where a dancer stands and how large she appears, in pixels. */
interface Anchor {
  /** On the floor, under the hips. */
  position: Point;
  torsoLength: number;
}

/** The phantom is drawn so that the guide's anchor lands on the learner's. */
export interface Placement {
  learner: Anchor;
  guide: Anchor;
}

export function getAnchor(skeleton: Skeleton): Anchor | null {
  const torso = getTorso(skeleton);
  if (!torso) return null;
  const ankleHeights = [skeleton[JOINT.leftAnkle], skeleton[JOINT.rightAnkle]].flatMap(
    (ankle) => ankle?.y ?? [],
  );
  const floorY =
    ankleHeights.length > 0
      ? Math.max(...ankleHeights)
      : torso.hipCenter.y + TYPICAL_LEG_LENGTH * torso.length;
  return { position: { x: torso.hipCenter.x, y: floorY }, torsoLength: torso.length };
}

/** Where the phantom waits until the learner's whole body has been seen. */
export function getDefaultAnchor({ width, height }: Size): Anchor {
  return { position: { x: width / 2, y: 0.88 * height }, torsoLength: 0.2 * height };
}

/** Both anchors trail by the same amount, so a step that both dancers take keeps the phantom on her. */
export function interpolatePlacement(from: Placement, to: Placement, fraction: number): Placement {
  const interpolateAnchor = (dancer: keyof Placement): Anchor => ({
    position: interpolatePoint(from[dancer].position, to[dancer].position, fraction),
    torsoLength: from[dancer].torsoLength + (to[dancer].torsoLength - from[dancer].torsoLength) * fraction,
  });
  return { learner: interpolateAnchor('learner'), guide: interpolateAnchor('guide') };
}

/** Converts `figure` from the guide's pixels to fractions of the mirrored camera image. */
export function placeFigure(figure: Skeleton, { learner, guide }: Placement, frameSize: Size): Skeleton {
  const scale = learner.torsoLength / guide.torsoLength;
  return figure.map(
    (joint) =>
      joint && {
        x: 1 - (learner.position.x + (joint.x - guide.position.x) * scale) / frameSize.width,
        y: (learner.position.y + (joint.y - guide.position.y) * scale) / frameSize.height,
      },
  );
}
