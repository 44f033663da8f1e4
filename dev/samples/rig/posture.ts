import type { Rotation, Vector } from './vector';

/** Limbs are described as the left one, so x points outward; the skeleton reflects the right one. */
export interface LegPosture {
  /** Position of the sole, from the centre of the floor. */
  foot: Vector;
  /** Outward rotation of knee and toes, in degrees. */
  turnout: number;
}

export interface ArmPosture {
  upperArmDirection: Vector;
  forearmDirection: Vector;
  /** Rotation of the hand from the forearm in the screen plane, in degrees: down, outward, up is positive. */
  wristBend: number;
  /** 1 shows the palm to the camera and -1 the back of the hand. */
  palmFacing: number;
  /** 0 is curled and 1 is straight. */
  indexFingerExtension: number;
  otherFingerExtension: number;
}

/** Everything but the arms. */
export interface Stance {
  /** Displacement of the pelvis from where it is when standing upright at the centre. */
  hipOffset: Vector;
  pelvis: Rotation;
  chest: Rotation;
  head: Rotation;
  leftLeg: LegPosture;
  rightLeg: LegPosture;
}

export interface Posture extends Stance {
  leftArm: ArmPosture;
  rightArm: ArmPosture;
}

/** The sign of x on the dancer's left and right. */
export const SIDES = [1, -1] as const;
export type Side = (typeof SIDES)[number];

export function reflectToSide([x, y, z]: Vector, side: Side): Vector {
  return [x * side, y, z];
}

function mirrorRotation([pitch, yaw, roll]: Rotation): Rotation {
  return [pitch, -yaw, -roll];
}

export function mirrorStance(stance: Stance): Stance {
  return {
    hipOffset: reflectToSide(stance.hipOffset, -1),
    pelvis: mirrorRotation(stance.pelvis),
    chest: mirrorRotation(stance.chest),
    head: mirrorRotation(stance.head),
    leftLeg: stance.rightLeg,
    rightLeg: stance.leftLeg,
  };
}

export function mirrorPosture(posture: Posture): Posture {
  return { ...mirrorStance(posture), leftArm: posture.rightArm, rightArm: posture.leftArm };
}
