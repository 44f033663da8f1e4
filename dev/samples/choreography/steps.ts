import { mirrorPosture, type Posture, type Stance } from '../rig/posture';
import type { Rotation } from '../rig/vector';
import { ARM_SHAPES, type ArmShape } from './armShapes';

export interface Keyframe {
  posture: Posture;
  /** Beats from reaching this posture to reaching the next. */
  beatCount: number;
}

export type Step = Keyframe[];

const GAZES = {
  left: [0, 20, 0],
  right: [0, -20, 0],
  upLeft: [-8, 18, 6],
  downLeft: [10, 18, -5],
  tiltLeft: [0, 0, -12],
  tiltRight: [0, 0, 12],
} satisfies Record<string, Rotation>;

interface KeyframeOptions {
  beatCount?: number;
  gaze?: keyof typeof GAZES;
  chest?: Rotation;
}

type StepRow = [stance: Stance, leftArm: ArmShape, rightArm: ArmShape, options?: KeyframeOptions];

/** Each row lasts `beatsPerRow` unless its options give a `beatCount`. */
export function createStep(rows: StepRow[], beatsPerRow = 1): Step {
  return rows.map(([stance, leftArm, rightArm, { beatCount = beatsPerRow, gaze, chest } = {}]) => ({
    beatCount,
    posture: {
      ...stance,
      chest: chest ?? stance.chest,
      head: gaze ? GAZES[gaze] : stance.head,
      leftArm: ARM_SHAPES[leftArm],
      rightArm: ARM_SHAPES[rightArm],
    },
  }));
}

export function mirrorStep(step: Step): Step {
  return step.map((keyframe) => ({ ...keyframe, posture: mirrorPosture(keyframe.posture) }));
}

/** `step` as written, then on the other side. */
export function alternateSides(step: Step): Step {
  return [...step, ...mirrorStep(step)];
}

export function repeatStep(step: Step, repeatCount: number): Step {
  return Array.from({ length: repeatCount }, () => step).flat();
}

export function countBeats(keyframes: Keyframe[]): number {
  return keyframes.reduce((total, { beatCount }) => total + beatCount, 0);
}
