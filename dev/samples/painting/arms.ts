import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';
import type { Arm, Skeleton } from '../rig/skeleton';
import {
  addVector,
  getOffset,
  getScreenNormal,
  mixVectors,
  normalizeVector,
  ORIGIN,
  rotateVector,
} from '../rig/vector';
import { fillPath, paintOutsideDisc, shadePath } from './brush';
import type { Instructor } from './instructors';
import { traceDisc, traceOutline, traceTube } from './paths';

/** Distances from the wrist, in metres; fingertips are ordered from the index finger. */
const FINGERTIP_DISTANCES = [0.142, 0.148, 0.14, 0.12];
const KNUCKLE_DISTANCE = 0.08;

function traceHand(arm: Arm, path: Path2D): Path2D {
  const [x, y, z] = getOffset(arm.elbow, arm.wrist);
  // Halving the depth keeps a hand that points at the camera recognisable.
  const direction = rotateVector(normalizeVector([x, y, z / 2]), [0, 0, arm.side * arm.wristBend]);
  const normal = getScreenNormal(ORIGIN, direction);
  const getPoint = (distance: number, thumbOffset: number) =>
    addVector(addVector(arm.wrist, direction, distance), normal, arm.side * arm.palmFacing * thumbOffset);

  for (const [index, fingertipDistance] of FINGERTIP_DISTANCES.entries()) {
    const extension = index === 0 ? arm.indexFingerExtension : arm.otherFingerExtension;
    const knuckle = getPoint(KNUCKLE_DISTANCE - 0.004 * index, 0.021 - index * 0.014);
    const fingertip = mixVectors(knuckle, getPoint(fingertipDistance, 0.027 - index * 0.018), extension);
    traceTube(
      [
        [knuckle, 0.011],
        [fingertip, 0.0078],
      ],
      path,
    );
  }
  const thumbTip = mixVectors(getPoint(0.062, 0.032), getPoint(0.085, 0.054), arm.otherFingerExtension);
  traceTube(
    [
      [getPoint(0.03, 0.015), 0.014],
      [thumbTip, 0.009],
    ],
    path,
  );
  return traceTube(
    [
      [arm.wrist, 0.021],
      [getPoint(0.055, 0), 0.032],
    ],
    path,
  );
}

function traceForearm(arm: Arm): Path2D {
  const { elbow, wrist } = arm;
  const forearm = traceTube([
    [elbow, 0.033],
    [mixVectors(elbow, wrist, 0.28), 0.035],
    [wrist, 0.021],
  ]);
  return traceHand(arm, forearm);
}

function traceArm(arm: Arm): Path2D {
  const { shoulder, elbow } = arm;
  return traceTube(
    [
      [shoulder, 0.044],
      [mixVectors(shoulder, elbow, 0.45), 0.041],
      [elbow, 0.033],
    ],
    traceForearm(arm),
  );
}

function traceSleeve({ shoulder, elbow }: Arm): Path2D {
  const radius = 0.05;
  const normal = getScreenNormal(shoulder, elbow);
  const cuff = mixVectors(shoulder, elbow, 0.55);
  const corners = [
    addVector(shoulder, normal, radius),
    addVector(cuff, normal, radius),
    addVector(cuff, normal, -radius),
    addVector(shoulder, normal, -radius),
  ];
  return traceDisc(shoulder, radius, traceOutline(corners.flatMap((corner) => [corner, corner])));
}

export function paintArms(context: SKRSContext2D, { arms, chest }: Skeleton, instructor: Instructor): void {
  for (const arm of arms.toSorted((first, second) => first.wrist[2] - second.wrist[2])) {
    const collarbone = chest([arm.side * 0.115, -0.005, 0]);
    const paintFromShoulder = (path: Path2D, color: string) => {
      fillPath(context, path, color);
      paintOutsideDisc(context, collarbone, 0.062, () => shadePath(context, path, color));
    };
    paintFromShoulder(traceArm(arm), instructor.skinColor);
    if (instructor.hasSleeves) paintFromShoulder(traceSleeve(arm), instructor.topColor);
    // The forearm is painted again so that it covers the upper arm and sleeve when the elbow is bent.
    paintOutsideDisc(context, arm.elbow, 0.055, () =>
      shadePath(context, traceForearm(arm), instructor.skinColor),
    );
  }
}
