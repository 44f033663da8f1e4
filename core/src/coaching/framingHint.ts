import { JOINT } from '../pose/joints';
import type { Pose, Size } from '../pose/types';
import { getTorso, toSkeleton, type Skeleton } from '../scoring/skeleton';

/** Left and right are the learner's own, which is also how she sees herself in the mirrored image. */
export type FramingHint = 'nobody' | 'stepBack' | 'moveLeft' | 'moveRight' | 'feetNotVisible' | 'tooFar';

const MIN_VISIBLE_JOINTS = 3;
/** A body is about 3.3 torsos tall, so a larger share of the image height leaves no room to move. */
const MAX_TORSO_SHARE = 0.31;
/** Below this share of the image height, the pose model's error nears the match tolerance. */
const MIN_TORSO_SHARE = 0.08;
/** Room for an arm or a side step, as a share of the image width. */
const SIDE_MARGIN = 0.25;

/** Null when she fits. `slack` widens every limit by that fraction. */
export function getFramingHint(pose: Pose | null, frameSize: Size, slack = 0): FramingHint | null {
  const skeleton = toSkeleton(pose ?? [], frameSize);
  const visibleJoints = skeleton.filter((joint) => joint !== null);
  if (visibleJoints.length < MIN_VISIBLE_JOINTS) return 'nobody';

  const torso = getTorso(skeleton);
  const centerX =
    torso?.hipCenter.x ?? visibleJoints.reduce((sum, { x }) => sum + x, 0) / visibleJoints.length;
  const margin = SIDE_MARGIN * (1 - slack) * frameSize.width;
  // She faces the camera, so the unmirrored image's left edge is on her right.
  if (centerX < margin) return 'moveLeft';
  if (centerX > frameSize.width - margin) return 'moveRight';

  if (!torso || !isHeadVisible(skeleton)) return 'stepBack';
  const torsoShare = torso.length / frameSize.height;
  if (torsoShare > MAX_TORSO_SHARE * (1 + slack)) return 'stepBack';
  if (!skeleton[JOINT.leftKnee] && !skeleton[JOINT.rightKnee]) return 'stepBack';
  if (!skeleton[JOINT.leftAnkle] && !skeleton[JOINT.rightAnkle]) return 'feetNotVisible';
  return torsoShare < MIN_TORSO_SHARE * (1 - slack) ? 'tooFar' : null;
}

function isHeadVisible(skeleton: Skeleton): boolean {
  return Boolean(skeleton[JOINT.nose] ?? skeleton[JOINT.leftEar] ?? skeleton[JOINT.rightEar]);
}
