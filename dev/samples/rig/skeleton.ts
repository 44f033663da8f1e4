import { reflectToSide, SIDES, type ArmPosture, type LegPosture, type Posture, type Side } from './posture';
import {
  addVector,
  getDotProduct,
  getOffset,
  mixVectors,
  normalizeVector,
  ORIGIN,
  rotateVector,
  type Rotation,
  type Vector,
} from './vector';

/** In metres. */
const LENGTH = {
  hipHalfWidth: 0.09,
  shoulderHalfWidth: 0.165,
  lowerSpine: 0.19,
  upperSpine: 0.29,
  neck: 0.11,
  upperArm: 0.27,
  forearm: 0.245,
  thigh: 0.42,
  shin: 0.4,
  ankleHeight: 0.085,
  foot: 0.16,
};
/** Slightly under a straight leg, where the knee's position is singular. */
const MAX_LEG_REACH = LENGTH.thigh + LENGTH.shin - 0.004;

/** Converts a point from a body part's local coordinates to stage coordinates. */
export type Transform = (localPoint: Vector) => Vector;

export interface Arm extends ArmPosture {
  side: Side;
  shoulder: Vector;
  elbow: Vector;
  wrist: Vector;
}

export interface Leg {
  side: Side;
  hip: Vector;
  knee: Vector;
  ankle: Vector;
  toe: Vector;
}

/** `arms` and `legs` are ordered left, right. */
export interface Skeleton {
  pelvis: Transform;
  waist: Transform;
  chest: Transform;
  head: Transform;
  arms: Arm[];
  legs: Leg[];
}

function createTransform(pivot: Vector, rotation: Rotation, center: Vector, widthScale = 1): Transform {
  return ([x, y, z]) => addVector(pivot, rotateVector(addVector(center, [x * widthScale, y, z]), rotation));
}

function getLegPosture(posture: Posture, side: Side): LegPosture {
  return side === 1 ? posture.leftLeg : posture.rightLeg;
}

function getLegEnds(posture: Posture, pelvisCenter: Vector, side: Side) {
  return {
    hip: addVector(pelvisCenter, rotateVector([side * LENGTH.hipHalfWidth, 0, 0], posture.pelvis)),
    ankle: addVector(reflectToSide(getLegPosture(posture, side).foot, side), [0, LENGTH.ankleHeight, 0]),
  };
}

/** Lowers the pelvis as far as needed for both feet to reach their targets. */
function solvePelvisCenter(posture: Posture): Vector {
  const target = addVector([0, LENGTH.thigh + LENGTH.shin + LENGTH.ankleHeight, 0], posture.hipOffset);
  const excessHeights = SIDES.map((side) => {
    const { hip, ankle } = getLegEnds(posture, target, side);
    const [x, y, z] = getOffset(ankle, hip);
    return y - Math.sqrt(MAX_LEG_REACH ** 2 - x ** 2 - z ** 2);
  });
  return addVector(target, [0, -Math.max(0, ...excessHeights), 0]);
}

/** Two-bone inverse kinematics, with the knee bending toward `facing`. */
function solveKnee(hip: Vector, ankle: Vector, facing: Vector): Vector {
  const reach = Math.hypot(...getOffset(hip, ankle));
  const axis = normalizeVector(getOffset(hip, ankle));
  const axialDistance = (LENGTH.thigh ** 2 - LENGTH.shin ** 2 + reach ** 2) / (2 * reach);
  const bendDirection = normalizeVector(addVector(facing, axis, -getDotProduct(facing, axis)));
  const bendDistance = Math.sqrt(LENGTH.thigh ** 2 - axialDistance ** 2);
  return addVector(addVector(hip, axis, axialDistance), bendDirection, bendDistance);
}

function solveLeg(posture: Posture, pelvisCenter: Vector, side: Side): Leg {
  const { hip, ankle } = getLegEnds(posture, pelvisCenter, side);
  const yaw = side * getLegPosture(posture, side).turnout + posture.pelvis[1] * 0.7;
  const facing = rotateVector([0, 0, 1], [0, yaw, 0]);
  // The toes stay on the floor while the heel rises, and hang once the foot has left it.
  const toeDrop = Math.min(0.11, ankle[1] - 0.04);
  const toe = addVector(
    addVector(ankle, [0, -toeDrop, 0]),
    facing,
    Math.sqrt(LENGTH.foot ** 2 - toeDrop ** 2),
  );
  return { side, hip, knee: solveKnee(hip, ankle, facing), ankle, toe };
}

function solveArm(posture: Posture, chest: Transform, side: Side): Arm {
  const arm = side === 1 ? posture.leftArm : posture.rightArm;
  // Pitch is left out so that arms hang vertically from a chest that leans forward.
  const [, yaw, roll] = posture.chest;
  const orientBone = (direction: Vector) => rotateVector(reflectToSide(direction, side), [0, yaw, roll]);
  const shoulder = chest([side * LENGTH.shoulderHalfWidth, 0, 0]);
  const elbow = addVector(shoulder, orientBone(arm.upperArmDirection), LENGTH.upperArm);
  const wrist = addVector(elbow, orientBone(arm.forearmDirection), LENGTH.forearm);
  return { ...arm, side, shoulder, elbow, wrist };
}

export function solveSkeleton(posture: Posture, shoulderScale = 1): Skeleton {
  const pelvisCenter = solvePelvisCenter(posture);
  const waistRotation = mixVectors(posture.pelvis, posture.chest, 0.7);
  const waist = createTransform(pelvisCenter, waistRotation, [0, LENGTH.lowerSpine, 0], shoulderScale);
  const chest = createTransform(waist(ORIGIN), posture.chest, [0, LENGTH.upperSpine, 0], shoulderScale);
  return {
    pelvis: createTransform(pelvisCenter, posture.pelvis, ORIGIN),
    waist,
    chest,
    head: createTransform(chest([0, LENGTH.neck, 0]), posture.head, [0, 0.1, 0.01]),
    arms: SIDES.map((side) => solveArm(posture, chest, side)),
    legs: SIDES.map((side) => solveLeg(posture, pelvisCenter, side)),
  };
}
