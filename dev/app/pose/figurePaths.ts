import { JOINT } from '@glowstep/core/pose/joints';
import type { Pose, Size } from '@glowstep/core/pose/types';

interface FigurePart {
  color: string;
  /** In torso lengths. */
  thickness: number;
  isFilled?: boolean;
  /** Each chain lists the joint indices of one line. */
  chains: number[][];
}

export interface FigurePath {
  d: string;
  strokeWidth: number;
}

const { leftShoulder, rightShoulder, leftHip, rightHip, nose } = JOINT;

/** In drawing order: legs, shirt, hair, face, arms. */
export const FIGURE_PARTS: FigurePart[] = [
  {
    color: '#33415C',
    thickness: 0.28,
    chains: [[JOINT.leftAnkle, JOINT.leftKnee, leftHip, rightHip, JOINT.rightKnee, JOINT.rightAnkle]],
  },
  {
    color: '#8E6BBF',
    thickness: 0.22,
    isFilled: true,
    chains: [[leftHip, leftShoulder, rightShoulder, rightHip, leftHip]],
  },
  { color: '#3A2A24', thickness: 0.52, chains: [[nose, nose]] },
  { color: '#C68B67', thickness: 0.4, chains: [[nose, nose]] },
  {
    color: '#BD805C',
    thickness: 0.17,
    chains: [
      [leftShoulder, JOINT.leftElbow, JOINT.leftWrist],
      [rightShoulder, JOINT.rightElbow, JOINT.rightWrist],
    ],
  },
];

/** One SVG path per part, in the pixels of the mirrored frame. */
export function getFigurePaths(pose: Pose | null, { width, height }: Size): FigurePath[] {
  if (!pose) return FIGURE_PARTS.map(() => ({ d: 'M0,0', strokeWidth: 0 }));
  const points = pose.map(([x, y]) => [Math.round((1 - x) * width), Math.round(y * height)]);
  const [[shoulderX, shoulderY], [hipX, hipY]] = [points[leftShoulder], points[leftHip]];
  const torsoLength = Math.hypot(shoulderX - hipX, shoulderY - hipY);
  return FIGURE_PARTS.map(({ chains, thickness }) => ({
    d: chains
      .map((chain) => `M${chain.map((jointIndex) => points[jointIndex].join(',')).join('L')}`)
      .join(''),
    strokeWidth: thickness * torsoLength,
  }));
}
