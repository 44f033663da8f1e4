import { JOINT } from '../pose/joints';

export const LIMBS = ['left_arm', 'right_arm', 'left_leg', 'right_leg'] as const;
export type Limb = (typeof LIMBS)[number];

export const ARMS: readonly Limb[] = ['left_arm', 'right_arm'];
export const LEGS: readonly Limb[] = ['left_leg', 'right_leg'];

/** Joint indices from the torso outwards. */
export const LIMB_JOINTS: Record<Limb, { root: number; middle: number; end: number }> = {
  left_arm: { root: JOINT.leftShoulder, middle: JOINT.leftElbow, end: JOINT.leftWrist },
  right_arm: { root: JOINT.rightShoulder, middle: JOINT.rightElbow, end: JOINT.rightWrist },
  left_leg: { root: JOINT.leftHip, middle: JOINT.leftKnee, end: JOINT.leftAnkle },
  right_leg: { root: JOINT.rightHip, middle: JOINT.rightKnee, end: JOINT.rightAnkle },
};
