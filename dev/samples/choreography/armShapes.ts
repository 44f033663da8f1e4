import type { ArmPosture } from '../rig/posture';
import { rotateVector, type Vector } from '../rig/vector';

/**
 * In degrees. `swing` is the direction seen from the front: 0 is down, 90 outward, 180 up, and -90 or 270
 * inward. `reach` tilts the bone toward the camera.
 */
type BoneAngles = [swing: number, reach: number];

/** A forearm that swings beyond this angle shows its palm. */
const PALM_TURN_SWING = 80;

const HANDS = {
  open: { indexFingerExtension: 1, otherFingerExtension: 1 },
  point: { indexFingerExtension: 1, otherFingerExtension: 0 },
  fist: { indexFingerExtension: 0, otherFingerExtension: 0 },
};

function getBoneDirection([swing, reach]: BoneAngles): Vector {
  return rotateVector([0, -1, 0], [-reach, 0, swing]);
}

function createArm(
  upperArm: BoneAngles,
  forearm: BoneAngles,
  hand: keyof typeof HANDS,
  wristBend = 0,
): ArmPosture {
  return {
    upperArmDirection: getBoneDirection(upperArm),
    forearmDirection: getBoneDirection(forearm),
    wristBend,
    palmFacing: forearm[0] > PALM_TURN_SWING ? 1 : -1,
    ...HANDS[hand],
  };
}

export const ARM_SHAPES = {
  down: createArm([15, 0], [10, 15], 'open'),
  low: createArm([42, 0], [50, 10], 'open', 12),
  out: createArm([84, 8], [94, 14], 'open'),
  high: createArm([144, 5], [153, 5], 'open'),
  up: createArm([165, 5], [175, 5], 'open'),
  across: createArm([-8, 35], [-50, 25], 'open'),

  pointLow: createArm([46, 5], [50, 10], 'point'),
  pointOut: createArm([88, 8], [92, 10], 'point'),
  pointHigh: createArm([142, 5], [148, 5], 'point'),
  pointUp: createArm([108, 10], [168, 5], 'point'),
  pointAcross: createArm([-8, 35], [-48, 25], 'point'),
  temple: createArm([100, 15], [228, 10], 'point', 30),

  punchLow: createArm([34, 5], [36, 15], 'fist'),
  punchOut: createArm([86, 12], [92, 14], 'fist'),
  punchUp: createArm([158, 8], [170, 5], 'fist'),
  punchAcross: createArm([-4, 32], [-42, 28], 'fist'),
  hip: createArm([43, -10], [-40, 20], 'fist'),
  flex: createArm([88, 10], [180, 5], 'fist', 10),
  scarecrow: createArm([86, 5], [4, 10], 'fist'),
  guard: createArm([28, 20], [190, 35], 'fist'),
  chest: createArm([76, 20], [-88, 25], 'fist'),
  cross: createArm([8, 35], [-128, 25], 'fist'),
  pull: createArm([48, -30], [-15, 45], 'fist'),
  waist: createArm([32, 10], [-75, 40], 'fist'),

  offer: createArm([30, 5], [92, 30], 'open', -10),
  wave: createArm([62, 10], [150, 12], 'open', -15),
  clap: createArm([26, 25], [-112, 20], 'open', -52),
  onHeart: createArm([34, 20], [-112, 25], 'open'),
  crown: createArm([148, 5], [206, 5], 'open', 20),
  heart: createArm([156, 5], [214, 5], 'open', 82),
  comb: createArm([132, 5], [232, 0], 'open', 25),
  ear: createArm([98, 15], [236, 5], 'open', -45),
  bulbIn: { ...createArm([112, 10], [176, 10], 'open', 30), palmFacing: -1 },
  bulbOut: createArm([138, 8], [158, 8], 'open', -28),
  patUp: createArm([44, 0], [72, 25], 'open', 25),
  patDown: createArm([36, 0], [38, 15], 'open', 55),
} satisfies Record<string, ArmPosture>;

export type ArmShape = keyof typeof ARM_SHAPES;
