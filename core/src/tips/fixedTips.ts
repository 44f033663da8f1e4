import type { JointName } from '../pose/joints';
import type { RunResult } from '../scoring/types';
import type { BodyPart, TipMessage } from './tipMessage';

export const BODY_PARTS: Record<JointName, BodyPart> = {
  nose: 'head',
  left_eye: 'head',
  right_eye: 'head',
  left_ear: 'head',
  right_ear: 'head',
  left_shoulder: 'shoulders',
  right_shoulder: 'shoulders',
  left_elbow: 'left_arm',
  right_elbow: 'right_arm',
  left_wrist: 'left_arm',
  right_wrist: 'right_arm',
  left_hip: 'hips',
  right_hip: 'hips',
  left_knee: 'left_leg',
  right_knee: 'right_leg',
  left_ankle: 'left_leg',
  right_ankle: 'right_leg',
};

/** The fallback for a failed tip service: it depends on nothing but the worst joint. */
export function selectFixedTips({ score, worstJoint }: RunResult): TipMessage[] {
  if (score === null) return [];
  const praise: TipMessage = { kind: 'praise', headlineKey: 'praise.effort.a' };
  return worstJoint ? [praise, { kind: 'advice', headlineKey: `fixed.${BODY_PARTS[worstJoint]}` }] : [praise];
}
