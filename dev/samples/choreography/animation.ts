import type { ArmPosture, LegPosture, Posture } from '../rig/posture';
import { addVector, getOffset, mixVectors, normalizeVector, type Vector } from '../rig/vector';
import type { Keyframe } from './steps';

/** How a routine moves between its keyframes. */
export interface Groove {
  /** Depth of the knee bend on every beat, in metres. */
  bounceDepth: number;
  /** Fraction of a keyframe for which its posture is held; higher values look sharper. */
  holdFraction: number;
}

/** A longer keyframe holds its posture, so that a pause does not become slow motion. */
const MAX_TRANSITION_BEATS = 1.5;
const CHEST_LAG_BEATS = 0.05;
const HEAD_LAG_BEATS = 0.12;
const MAX_FOOT_LIFT = 0.08;
const UPPER_ARM_ARC: Vector = [0.7, 0, 0.7];
const FOREARM_ARC: Vector = [0.3, 0, 0.9];

interface Transition {
  from: Posture;
  to: Posture;
  /** Eased, from 0 to 1. */
  progress: number;
}

function findTransition(keyframes: Keyframe[], beat: number, { holdFraction }: Groove): Transition {
  let index = 0;
  let remainingBeats = keyframes[0].beatCount - beat;
  while (remainingBeats <= 0 && index < keyframes.length - 1) {
    index += 1;
    remainingBeats += keyframes[index].beatCount;
  }
  const { posture, beatCount } = keyframes[index];
  // A keyframe shorter than a beat needs all of its time for the movement.
  const transitionBeats =
    beatCount < 1 ? beatCount : Math.min(beatCount, MAX_TRANSITION_BEATS) * (1 - holdFraction);
  const fraction = Math.max(0, 1 - remainingBeats / transitionBeats);
  return {
    from: posture,
    to: keyframes.at(index + 1)?.posture ?? posture,
    progress: fraction ** 2 * (3 - 2 * fraction),
  };
}

function mixNumbers(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** The further apart the directions are, the more the bone swings via `arc` and not through the body. */
function swingBone(from: Vector, to: Vector, progress: number, arc: Vector): Vector {
  const opposition = 1 - Math.hypot(...mixVectors(from, to, 0.5));
  return normalizeVector(
    addVector(mixVectors(from, to, progress), arc, opposition * Math.sin(Math.PI * progress)),
  );
}

function interpolateArm(from: ArmPosture, to: ArmPosture, progress: number): ArmPosture {
  return {
    upperArmDirection: swingBone(from.upperArmDirection, to.upperArmDirection, progress, UPPER_ARM_ARC),
    forearmDirection: swingBone(from.forearmDirection, to.forearmDirection, progress, FOREARM_ARC),
    wristBend: mixNumbers(from.wristBend, to.wristBend, progress),
    palmFacing: mixNumbers(from.palmFacing, to.palmFacing, progress),
    indexFingerExtension: mixNumbers(from.indexFingerExtension, to.indexFingerExtension, progress),
    otherFingerExtension: mixNumbers(from.otherFingerExtension, to.otherFingerExtension, progress),
  };
}

/** A travelling foot leaves the floor, so that it steps and does not slide. */
function getFootLift(from: LegPosture, to: LegPosture, progress: number): number {
  const [x, , z] = getOffset(from.foot, to.foot);
  return Math.min(MAX_FOOT_LIFT, 0.3 * Math.hypot(x, z)) * Math.sin(Math.PI * progress);
}

function interpolateLeg(from: LegPosture, to: LegPosture, progress: number): LegPosture {
  return {
    foot: addVector(mixVectors(from.foot, to.foot, progress), [0, getFootLift(from, to, progress), 0]),
    turnout: mixNumbers(from.turnout, to.turnout, progress),
  };
}

/** The posture at `beat`, counted from 0 at the first keyframe. The last keyframe is held. */
export function getPostureAtBeat(keyframes: Keyframe[], beat: number, groove: Groove): Posture {
  const { from, to, progress } = findTransition(keyframes, beat, groove);
  const chestTransition = findTransition(keyframes, beat - CHEST_LAG_BEATS, groove);
  const headTransition = findTransition(keyframes, beat - HEAD_LAG_BEATS, groove);
  const bounce = groove.bounceDepth * Math.cos(Math.PI * beat) ** 2;
  // Moving both feet at once is a jump, which carries the pelvis with it.
  const jumpHeight = Math.min(
    getFootLift(from.leftLeg, to.leftLeg, progress),
    getFootLift(from.rightLeg, to.rightLeg, progress),
  );
  return {
    hipOffset: addVector(mixVectors(from.hipOffset, to.hipOffset, progress), [0, jumpHeight - bounce, 0]),
    pelvis: mixVectors(from.pelvis, to.pelvis, progress),
    chest: mixVectors(chestTransition.from.chest, chestTransition.to.chest, chestTransition.progress),
    head: mixVectors(headTransition.from.head, headTransition.to.head, headTransition.progress),
    leftLeg: interpolateLeg(from.leftLeg, to.leftLeg, progress),
    rightLeg: interpolateLeg(from.rightLeg, to.rightLeg, progress),
    leftArm: interpolateArm(from.leftArm, to.leftArm, progress),
    rightArm: interpolateArm(from.rightArm, to.rightArm, progress),
  };
}
